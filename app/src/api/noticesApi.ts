import type { NoticeList } from '@bavn/protocol';
import { bavnApi } from './bavnApi';

export const noticesApi = bavnApi.injectEndpoints({
  endpoints: build => ({
    listNotices: build.mutation<NoticeList, void>({
      query: () => '/notices',
    }),
    acknowledgeNotice: build.mutation<unknown, string>({
      query: noticeId => ({ method: 'DELETE', url: `/notices/${noticeId}` }),
    }),
    putPushToken: build.mutation<unknown, string>({
      query: pushToken => ({
        method: 'PUT',
        url: '/me/push-token',
        body: { pushToken },
      }),
    }),
  }),
});
