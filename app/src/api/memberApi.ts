import type {
  Member,
  MemberUpdate,
  PinGrant,
  PinGrantRequest,
} from '@bavn/protocol';
import type { Dispatch } from '@reduxjs/toolkit';
import { memberReceived } from '../store/slices/sessionSlice';
import { bavnApi } from './bavnApi';

interface MemberRequest {
  dispatch: Dispatch;
  queryFulfilled: Promise<{ data: Member }>;
}

/** Screens read the member from the persisted session slice. The caller handles a failure. */
async function storeMember(
  _argument: unknown,
  { dispatch, queryFulfilled }: MemberRequest,
) {
  const response = await queryFulfilled.catch(() => null);
  if (response) {
    dispatch(memberReceived(response.data));
  }
}

export const memberApi = bavnApi.injectEndpoints({
  endpoints: build => ({
    getMember: build.query<Member, void>({
      query: () => '/me',
      onQueryStarted: storeMember,
    }),
    updateMember: build.mutation<Member, MemberUpdate>({
      query: body => ({ method: 'PATCH', url: '/me', body }),
      onQueryStarted: storeMember,
    }),
    createPinGrant: build.mutation<PinGrant, PinGrantRequest>({
      query: body => ({ method: 'POST', url: '/me/pin/grant', body }),
    }),
    setPin: build.mutation<Member, { pin: string }>({
      query: body => ({ method: 'PUT', url: '/me/pin', body }),
      onQueryStarted: storeMember,
    }),
  }),
});
