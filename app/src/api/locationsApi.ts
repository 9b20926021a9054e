import type { LocationReceipt, LocationReport } from '@bavn/protocol';
import { bavnApi } from './bavnApi';

export const locationsApi = bavnApi.injectEndpoints({
  endpoints: build => ({
    putLocation: build.mutation<LocationReceipt, LocationReport>({
      query: body => ({ method: 'PUT', url: '/me/location', body }),
    }),
  }),
});
