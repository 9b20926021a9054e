import type {
  Alarm,
  BlockList,
  BlockRequest,
  HelperList,
  MisuseReportRequest,
  SignalKind,
  Suspension,
} from '@bavn/protocol';
import { bavnApi } from './bavnApi';

export interface SignalChange {
  alarmId: string;
  kind: SignalKind;
  isRetraction: boolean;
}

export const safetyApi = bavnApi
  .enhanceEndpoints({ addTagTypes: ['Blocks', 'Circle', 'History'] })
  .injectEndpoints({
    endpoints: build => ({
      getBlockList: build.query<BlockList, void>({
        query: () => '/blocks',
        providesTags: ['Blocks', 'Circle'],
      }),
      createBlock: build.mutation<BlockList, BlockRequest>({
        query: body => ({ method: 'POST', url: '/blocks', body }),
        invalidatesTags: ['Blocks', 'Circle', 'History'],
      }),
      removeBlock: build.mutation<BlockList, { blockId: string; pin: string }>({
        query: ({ blockId, ...body }) => ({
          method: 'DELETE',
          url: `/blocks/${blockId}`,
          body,
        }),
        invalidatesTags: ['Blocks'],
      }),
      changeSignal: build.mutation<Alarm, SignalChange>({
        query: ({ alarmId, kind, isRetraction }) => ({
          method: isRetraction ? 'DELETE' : 'PUT',
          url: `/alarms/${alarmId}/signals/${kind}`,
        }),
      }),
      getAlarmHelpers: build.query<HelperList, string>({
        query: alarmId => `/alarms/${alarmId}/helpers`,
      }),
      reportMisuse: build.mutation<
        unknown,
        { alarmId: string } & MisuseReportRequest
      >({
        query: ({ alarmId, ...body }) => ({
          method: 'POST',
          url: `/alarms/${alarmId}/misuse-reports`,
          body,
        }),
      }),
      getSuspension: build.query<Suspension, void>({
        query: () => '/me/suspension',
      }),
    }),
  });

export const {
  useGetBlockListQuery,
  useGetAlarmHelpersQuery,
  useReportMisuseMutation,
  useGetSuspensionQuery,
} = safetyApi;
