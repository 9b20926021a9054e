import type { DuressPinRequest } from '@bavn/protocol';
import { bavnApi } from './bavnApi';

export const duressApi = bavnApi
  .enhanceEndpoints({ addTagTypes: ['History'] })
  .injectEndpoints({
    endpoints: build => ({
      setDuressPin: build.mutation<unknown, DuressPinRequest>({
        query: body => ({ method: 'PUT', url: '/me/duress-pin', body }),
      }),
      testPin: build.mutation<unknown, { pin: string }>({
        query: body => ({ method: 'POST', url: '/me/pin/test', body }),
        invalidatesTags: ['History'],
      }),
      checkPracticePin: build.mutation<unknown, { pin: string }>({
        query: body => ({ method: 'POST', url: '/me/pin/practice', body }),
      }),
    }),
  });
