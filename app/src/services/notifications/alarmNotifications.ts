import {
  getDistanceM,
  type ReceivedAlarm,
  SECOND_MS,
  type SignalKind,
} from '@bavn/protocol';
import { formatDistance } from '../../i18n/formatDistance';
import { formatSubjectName } from '../../i18n/formatName';
import type { Unsubscribe } from '../../ports/common';
import type { AppThunk, Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import {
  selectActiveAlarmIdOfSender,
  selectEndedAlarm,
  selectReceivedAlarm,
} from '../../store/selectors/alarmSelectors';
import { selectLatestFix } from '../../store/slices/ownPositionSlice';
import { selectServerOffsetMs } from '../../store/slices/serverClockSlice';
import { selectMemberId } from '../../store/slices/sessionSlice';
import { fetchAlarm } from '../alarm/alarmCommands';
import { callPort } from '../callPort';
import { waitUntilSettled } from '../waitUntilSettled';
import type { DescriptionContext, EventDescribers } from './eventDescription';

const MAX_UNVERIFIED_EVENT_AGE_MS = 30 * SECOND_MS;
const VERIFICATION_TIMEOUT_MS = 3 * SECOND_MS;

function getNotificationId(alarmId: string): string {
  return `alarm.new/${alarmId}`;
}

function getEndNotificationId(alarmId: string): string {
  return `alarm.ended/${alarmId}`;
}

/** The notice's id follows it, since a topic can be announced several times. Without `topic`, it matches all. */
function getTopicIdPrefix(
  alarmId: string,
  topic?: 'duress' | SignalKind,
): string {
  return topic ? `alarm/${alarmId}/${topic}/` : `alarm/${alarmId}/`;
}

/** Gives a distance at most: the text shows on the lock screen. */
function formatAlarmBody(
  alarm: ReceivedAlarm,
  { t, state }: DescriptionContext,
): string {
  if (alarm.role === 'circle') {
    return t('notifications.alarm.circleBody');
  }
  const fix = selectLatestFix(state);
  if (!fix || !alarm.lastLocation) {
    return t('notifications.alarm.nearbyBody');
  }
  return t('notifications.alarm.distanceBody', {
    distance: formatDistance(t, getDistanceM(fix, alarm.lastLocation)),
  });
}

export const alarmDescribers: EventDescribers = {
  'alarm.new': ({ alarm }, context) => ({
    id: getNotificationId(alarm.id),
    channel: 'urgent',
    title: context.t('notifications.alarm.title', {
      name: formatSubjectName(context.t, alarm.sender.displayName),
    }),
    body: formatAlarmBody(alarm, context),
    target: { kind: 'alarm', id: alarm.id },
  }),
  'alarm.duress': ({ noticeId, alarmId, sender }, { t, state }) =>
    selectEndedAlarm(state, alarmId)
      ? null
      : {
          id: getTopicIdPrefix(alarmId, 'duress') + noticeId,
          channel: 'urgent',
          title: t('duress.warning.title', {
            name: formatSubjectName(t, sender.displayName),
          }),
          body: t('duress.warning.notification'),
          target: { kind: 'alarm', id: alarmId },
        },
  'alarm.signal': ({ noticeId, alarmId, sender, kind }, { t, state }) => {
    if (selectEndedAlarm(state, alarmId)) {
      return null;
    }
    const name = formatSubjectName(t, sender.displayName);
    return {
      id: getTopicIdPrefix(alarmId, kind) + noticeId,
      channel: kind === 'call_112' ? 'urgent' : 'update',
      title: `${name}: ${t(`safety.signals.kinds.${kind}`)}`,
      body: t('safety.signals.notificationBody'),
      target: { kind: 'alarm', id: alarmId },
    };
  },
  'alarm.ended': (event, { t, state }) => {
    if (!event.noticeId || event.sender.id === selectMemberId(state)) {
      return null;
    }
    // A late notice would read as the end of the sender's new alarm.
    if (selectActiveAlarmIdOfSender(state, event.sender.id)) {
      return null;
    }
    const name = formatSubjectName(t, event.sender.displayName);
    return {
      id: getEndNotificationId(event.alarmId),
      channel: event.state === 'expired' ? 'urgent' : 'update',
      title: t(`notifications.alarmEnded.${event.state}.title`, { name }),
      body: t(`notifications.alarmEnded.${event.state}.body`),
      target: { kind: 'alarm', id: event.alarmId },
    };
  },
};

function selectIsUnanswered(state: RootState, alarmId: string): boolean {
  return selectReceivedAlarm(state, alarmId)?.response.state === 'notified';
}

/** A delayed push may describe an ended alarm, so the server is asked. Without an answer it rings. */
export function checkShouldRing(
  alarm: ReceivedAlarm,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { ports }) => {
    const serverTimeMs = ports.clock.now() + selectServerOffsetMs(getState());
    if (serverTimeMs - Date.parse(alarm.readAt) > MAX_UNVERIFIED_EVENT_AGE_MS) {
      await waitUntilSettled(
        dispatch(fetchAlarm(alarm.id)),
        VERIFICATION_TIMEOUT_MS,
      );
    }
    return selectIsUnanswered(getState(), alarm.id);
  };
}

function listCurrentTopicIdPrefixes({ alarms }: RootState): string[] {
  return Object.values(alarms.activeById).flatMap(({ id, signals = [] }) => [
    getTopicIdPrefix(id),
    ...signals.map(({ kind }) => getTopicIdPrefix(id, kind)),
  ]);
}

/** A duress warning or a signal is outdated when its alarm is gone; a signal also by its retraction. */
function listOutdatedTopicIds(
  previousState: RootState,
  state: RootState,
): string[] {
  const currentPrefixes = listCurrentTopicIdPrefixes(state);
  return listCurrentTopicIdPrefixes(previousState)
    .filter(prefix => !currentPrefixes.includes(prefix))
    .flatMap(prefix =>
      previousState.notices.announcedIds.filter(id => id.startsWith(prefix)),
    );
}

/** An alarm's notification is outdated by its end or an answer; an end notice by the sender's next alarm. */
function listOutdatedNotificationIds(
  previousState: RootState,
  state: RootState,
): string[] {
  const settledAlarmIds = Object.keys(previousState.alarms.activeById).filter(
    alarmId =>
      selectIsUnanswered(previousState, alarmId) &&
      !selectIsUnanswered(state, alarmId),
  );
  const supersededAlarms = state.alarms.ended.filter(
    ({ sender }) =>
      !selectActiveAlarmIdOfSender(previousState, sender.id) &&
      selectActiveAlarmIdOfSender(state, sender.id),
  );
  return [
    ...settledAlarmIds.map(getNotificationId),
    ...supersededAlarms.map(({ id }) => getEndNotificationId(id)),
    ...listOutdatedTopicIds(previousState, state),
  ];
}

export function startAlarmNotificationCleanup({
  ports,
  startListening,
}: Runtime): Unsubscribe {
  return startListening({
    predicate: (_action, state, previousState) =>
      state.alarms.activeById !== previousState.alarms.activeById,
    effect(_action, listener) {
      const notificationIds = listOutdatedNotificationIds(
        listener.getOriginalState(),
        listener.getState(),
      );
      for (const notificationId of notificationIds) {
        callPort(ports, () => ports.notifier.cancel(notificationId));
      }
    },
  });
}

function isAboutEndedAlarm(state: RootState, notificationId: string): boolean {
  return state.alarms.ended.some(
    ({ id }) =>
      notificationId === getNotificationId(id) ||
      notificationId.startsWith(getTopicIdPrefix(id)),
  );
}

/** Queries the system: the store has no record of a push that was displayed while the app was closed. */
export function startEndedAlarmCleanup({
  ports,
  store,
  startListening,
}: Runtime): Unsubscribe {
  async function cancelNotifications(): Promise<void> {
    const displayedIds = await ports.notifier.listDisplayedIds();
    await Promise.all(
      displayedIds
        .filter(id => isAboutEndedAlarm(store.getState(), id))
        .map(id => ports.notifier.cancel(id)),
    );
  }

  return startListening({
    predicate: (_action, state, previousState) =>
      state.alarms.ended !== previousState.alarms.ended,
    effect: () => callPort(ports, cancelNotifications),
  });
}
