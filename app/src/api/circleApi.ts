import type {
  Circle,
  CircleLink,
  InviteCode,
  MemberSummary,
} from '@bavn/protocol';
import { bavnApi } from './bavnApi';

export const circleApi = bavnApi
  .enhanceEndpoints({ addTagTypes: ['Circle'] })
  .injectEndpoints({
    endpoints: build => ({
      getCircleLinks: build.query<CircleLink[], void>({
        query: () => '/circle',
        transformResponse: ({ links }: Circle) => links,
        providesTags: ['Circle'],
      }),
      getInviteCode: build.query<InviteCode, void>({
        query: () => ({ method: 'POST', url: '/circle/code' }),
        // A code that was used or has expired must not be shown from the cache.
        keepUnusedDataFor: 0,
        providesTags: ['Circle'],
      }),
      lookUpInviteCode: build.mutation<MemberSummary, string>({
        query: code => ({
          method: 'POST',
          url: '/circle/lookup',
          body: { code },
        }),
      }),
      requestLink: build.mutation<Circle, string>({
        query: code => ({
          method: 'POST',
          url: '/circle/links',
          body: { code },
        }),
        invalidatesTags: ['Circle'],
      }),
      acceptLink: build.mutation<Circle, string>({
        query: linkId => ({
          method: 'POST',
          url: `/circle/links/${linkId}/accept`,
        }),
        invalidatesTags: ['Circle'],
      }),
      requestReverseLink: build.mutation<Circle, string>({
        query: linkId => ({
          method: 'POST',
          url: `/circle/links/${linkId}/reverse`,
        }),
        invalidatesTags: ['Circle'],
      }),
      removeLink: build.mutation<Circle, string>({
        query: linkId => ({ method: 'DELETE', url: `/circle/links/${linkId}` }),
        invalidatesTags: ['Circle'],
      }),
    }),
  });

export const {
  useGetCircleLinksQuery,
  useGetInviteCodeQuery,
  useLookUpInviteCodeMutation,
  useRequestLinkMutation,
  useAcceptLinkMutation,
  useRequestReverseLinkMutation,
  useRemoveLinkMutation,
} = circleApi;
