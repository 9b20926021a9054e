import type { Member } from '@bavn/protocol';
import type { PlanOffer, StorePurchase } from '../ports/billing';
import type { ThunkExtra } from '../store/thunkExtra';
import { bavnApi } from './bavnApi';

export const billingApi = bavnApi.injectEndpoints({
  endpoints: build => ({
    getPlanOffers: build.query<PlanOffer[], void>({
      async queryFn(_argument, { extra }) {
        const { billing } = (extra as ThunkExtra).ports;
        const offers = await billing?.getPlans().catch(() => undefined);
        return offers?.length
          ? { data: offers }
          : {
              error: {
                code: 'unavailable',
                message: 'The store returned no plans',
              },
            };
      },
    }),
    submitPurchase: build.mutation<Member, StorePurchase>({
      query: body => ({ method: 'PUT', url: '/me/subscription', body }),
    }),
  }),
});
