import type { Trail } from '@bavn/protocol';
import { bavnApi } from './bavnApi';

export const { useGetAlarmTrailQuery } = bavnApi.injectEndpoints({
  endpoints: build => ({
    getAlarmTrail: build.query<Trail, string>({
      query: alarmId => `/alarms/${alarmId}/trail`,
    }),
  }),
});
