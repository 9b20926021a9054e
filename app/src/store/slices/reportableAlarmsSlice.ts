import type { Alarm } from '@bavn/protocol';
import { createSlice } from '@reduxjs/toolkit';
import { alarmFetched, serverEventReceived } from '../actions';

const MAX_REPORTABLE_ALARM_COUNT = 100;

interface ReportableAlarm extends Pick<Alarm, 'id' | 'sender'> {
  /** The start, or the end if only the end notice arrived. */
  occurredAt: string;
}

const initialState: ReportableAlarm[] = [];

function addAlarm(alarms: ReportableAlarm[], alarm: ReportableAlarm): void {
  if (!alarms.some(({ id }) => id === alarm.id)) {
    alarms.unshift(alarm);
    alarms.splice(MAX_REPORTABLE_ALARM_COUNT);
  }
}

/** Leaves out a stranger's unanswered alarm: that would be a list of people who were in danger. */
function applySnapshot(alarms: ReportableAlarm[], alarm: Alarm): void {
  const { id, sender, startedAt } = alarm;
  if (
    alarm.role === 'circle' ||
    (alarm.role === 'nearby' && alarm.response.state !== 'notified')
  ) {
    addAlarm(alarms, { id, sender, occurredAt: startedAt });
  }
}

/** Newest first. An entry outlasts access to its alarm, so that a withdrawal or a block prevents no report. */
export const reportableAlarmsSlice = createSlice({
  name: 'reportableAlarms',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(alarmFetched, (alarms, { payload }) =>
        applySnapshot(alarms, payload),
      )
      .addCase(serverEventReceived, (alarms, { payload: event }) => {
        if (event.type === 'alarm.new' || event.type === 'response.updated') {
          applySnapshot(alarms, event.alarm);
        } else if (event.type === 'alarm.ended' && event.noticeId) {
          const { alarmId, sender, endedAt } = event;
          addAlarm(alarms, { id: alarmId, sender, occurredAt: endedAt });
        }
      });
  },
});
