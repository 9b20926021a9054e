import { HOUR_MS } from '@bavn/protocol';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { subDays } from 'date-fns/subDays';
import { historyApi } from '../../api/historyApi';
import { formatDate } from '../../i18n/formatTime';
import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import { discreetModeChanged } from '../../store/slices/safetySlice';
import { selectServerOffsetMs } from '../../store/slices/serverClockSlice';
import { selectMemberId } from '../../store/slices/sessionSlice';
import { chunkStored } from '../../store/slices/uploadsSlice';
import { callPort } from '../callPort';
import { combineUnsubscribes, watchState } from '../subscriptions';
import { refetchHistory } from './historyRefresh';

const MIN_NOTICE_MS = 6 * HOUR_MS;
const DAYTIME_START_HOUR = 9;
const DAYTIME_END_HOUR = 21;

/** A reminder plays a sound, so one that falls at night moves to the evening before. */
export function getReminderTimeMs(deleteAtMs: number): number {
  const latest = new Date(deleteAtMs - MIN_NOTICE_MS);
  const hour = latest.getHours();
  if (hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR) {
    return latest.getTime();
  }
  const day = hour < DAYTIME_START_HOUR ? subDays(latest, 1) : latest;
  return startOfHour(setHours(day, DAYTIME_END_HOUR)).getTime();
}

/** Schedules one reminder per stored recording: from its receipts, or from the history on another device. */
export function startDeletionReminders(runtime: Runtime): Unsubscribe {
  const { store, ports, i18n, startListening } = runtime;
  const scheduledAlarmIds = new Set<string>();

  function scheduleReminder(alarmId: string, deleteAt: string): void {
    const deviceTimeMs = getReminderTimeMs(
      Date.parse(deleteAt) - selectServerOffsetMs(store.getState()),
    );
    if (scheduledAlarmIds.has(alarmId) || deviceTimeMs <= ports.clock.now()) {
      return;
    }
    scheduledAlarmIds.add(alarmId);
    // The reminder may become due during a later alarm.
    const channel = store.getState().safety.isDiscreet ? 'silent' : 'update';
    callPort(ports, () =>
      ports.notifier.schedule(
        {
          id: `recording-${alarmId}`,
          channel,
          channelName: i18n.t(`notifications.channels.${channel}`),
          title: i18n.t('recording.reminder.title'),
          body: i18n.t('recording.reminder.body', {
            time: formatDate(i18n.t, deleteAt, 'dateTime'),
          }),
          target: { kind: 'alarmHistory', id: alarmId },
        },
        deviceTimeMs,
      ),
    );
  }

  return combineUnsubscribes(
    // The end of a session cancels every notification.
    watchState(runtime, selectMemberId, () => scheduledAlarmIds.clear()),
    // A scheduled reminder keeps its channel, so each is replaced from the history.
    startListening({
      actionCreator: discreetModeChanged,
      effect(_action, { dispatch }) {
        scheduledAlarmIds.clear();
        dispatch(refetchHistory());
      },
    }),
    startListening({
      actionCreator: chunkStored,
      effect({ payload: { localId, receipt } }) {
        const { uploads, session } = store.getState();
        const recording = uploads.recordings[localId];
        if (
          recording?.target &&
          !recording.isConcealed &&
          recording.memberId === session.member?.id
        ) {
          scheduleReminder(recording.target.alarmId, receipt.deleteAt);
        }
      },
    }),
    startListening({
      matcher: historyApi.endpoints.getHistory.matchFulfilled,
      effect({ payload }) {
        for (const entry of payload.pages.flatMap(page => page.entries)) {
          if (entry.kind === 'alarm' && entry.recordingDeleteAt) {
            scheduleReminder(entry.id, entry.recordingDeleteAt);
          }
        }
      },
    }),
  );
}
