import type { AlarmHistory, HistoryPage } from '@bavn/protocol';
import { bavnApi } from './bavnApi';

export const historyApi = bavnApi
  .enhanceEndpoints({ addTagTypes: ['History'] })
  .injectEndpoints({
    endpoints: build => ({
      getHistory: build.infiniteQuery<HistoryPage, void, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: lastPage => lastPage.nextCursor,
        },
        query: ({ pageParam }) =>
          pageParam ? `/history?cursor=${pageParam}` : '/history',
        providesTags: ['History'],
      }),
      getAlarmHistory: build.query<AlarmHistory, string>({
        query: alarmId => `/history/alarms/${alarmId}`,
        providesTags: ['History'],
      }),
    }),
  });

export const { useGetHistoryInfiniteQuery, useGetAlarmHistoryQuery } =
  historyApi;
