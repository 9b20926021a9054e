import type {
  Alarm,
  AlarmList,
  AlarmRequest,
  OwnAlarm,
  ResponseRequest,
} from '@bavn/protocol';
import { bavnApi } from './bavnApi';

/**
 * The slices hold alarms, so reads are mutations too: a query would be deduplicated
 * against a request that stalled before a reconnect.
 */
export const alarmsApi = bavnApi.injectEndpoints({
  endpoints: build => ({
    createAlarm: build.mutation<OwnAlarm, AlarmRequest>({
      query: body => ({ method: 'POST', url: '/alarms', body }),
    }),
    listOpenAlarms: build.mutation<AlarmList, void>({
      query: () => '/alarms',
    }),
    readAlarm: build.mutation<Alarm, string>({
      query: alarmId => `/alarms/${alarmId}`,
    }),
    putAlarmReceipt: build.mutation<unknown, string>({
      query: alarmId => ({ method: 'PUT', url: `/alarms/${alarmId}/receipt` }),
    }),
    putAlarmResponse: build.mutation<
      Alarm,
      { alarmId: string } & ResponseRequest
    >({
      query: ({ alarmId, ...body }) => ({
        method: 'PUT',
        url: `/alarms/${alarmId}/response`,
        body,
      }),
    }),
    confirmAlarmContact: build.mutation<
      Alarm,
      { alarmId: string; helperId: string }
    >({
      query: ({ alarmId, ...body }) => ({
        method: 'POST',
        url: `/alarms/${alarmId}/contact`,
        body,
      }),
    }),
    cancelAlarm: build.mutation<OwnAlarm, { alarmId: string; pin: string }>({
      query: ({ alarmId, ...body }) => ({
        method: 'POST',
        url: `/alarms/${alarmId}/cancel`,
        body,
      }),
    }),
  }),
});
