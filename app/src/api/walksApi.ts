import type {
  Position,
  Trail,
  Walk,
  WalkList,
  WalkRequest,
} from '@bavn/protocol';
import { bavnApi } from './bavnApi';

export type WalkPinAction = 'arrive' | 'extend';

/** As with alarms, the slice holds walks, so their reads are mutations. */
export const walksApi = bavnApi.injectEndpoints({
  endpoints: build => ({
    createWalk: build.mutation<Walk, WalkRequest>({
      query: body => ({ method: 'POST', url: '/walks', body }),
    }),
    listOpenWalks: build.mutation<WalkList, void>({ query: () => '/walks' }),
    readWalk: build.mutation<Walk, string>({
      query: walkId => `/walks/${walkId}`,
    }),
    postWalkPinAction: build.mutation<
      Walk,
      { walkId: string; action: WalkPinAction; pin: string }
    >({
      query: ({ walkId, action, pin }) => ({
        method: 'POST',
        url: `/walks/${walkId}/${action}`,
        body: { pin },
      }),
    }),
    getWalkTrail: build.query<Position[], string>({
      query: walkId => `/walks/${walkId}/trail`,
      transformResponse: ({ points }: Trail) => points,
    }),
  }),
});

export const { useGetWalkTrailQuery } = walksApi;
