import type { ServerEvent } from '@bavn/protocol';
import { noticesApi } from '../../api/noticesApi';
import { sendRequest, trySendRequest } from '../../api/sendRequest';
import type { Unsubscribe } from '../../ports/common';
import { serverEventReceived } from '../../store/actions';
import type { AppThunk, Runtime } from '../../store/createRuntime';
import { selectIsEventSilenced } from '../../store/selectors/discreetSelectors';
import {
  notificationAnnounced,
  notificationFailed,
} from '../../store/slices/noticesSlice';
import { callPort } from '../callPort';
import { fetchOnResync } from '../realtime/fetchOnResync';
import { combineUnsubscribes } from '../subscriptions';
import { checkShouldRing } from './alarmNotifications';
import { describeEvent } from './describeEvent';

const { acknowledgeNotice, listNotices } = noticesApi.endpoints;

function announceEvent(event: ServerEvent): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports, i18n: { t } }) => {
    if (
      event.type === 'alarm.new' &&
      !(await dispatch(checkShouldRing(event.alarm)))
    ) {
      return;
    }
    const state = getState();
    const description = describeEvent(event, { t, state });
    if (!description || state.notices.announcedIds.includes(description.id)) {
      return;
    }
    dispatch(notificationAnnounced(description.id));
    const channel = selectIsEventSilenced(state, event)
      ? 'silent'
      : description.channel;
    const channelName = t(`notifications.channels.${channel}`);
    callPort(ports, () =>
      ports.notifier
        .show({ ...description, channel, channelName })
        .catch((error: unknown) => {
          dispatch(notificationFailed(description.id));
          throw error;
        }),
    );
  };
}

function fetchNotices(): AppThunk<Promise<void>> {
  return async dispatch => {
    const { notices } = await dispatch(sendRequest(listNotices, undefined));
    notices.forEach(event => dispatch(serverEventReceived(event)));
  };
}

/** Announces each event once, whether it came by socket, push or fetch. */
export function startAnnouncer(runtime: Runtime): Unsubscribe {
  return combineUnsubscribes(
    runtime.startListening({
      actionCreator: serverEventReceived,
      async effect({ payload: event }, { dispatch }) {
        await dispatch(announceEvent(event));
        if ('noticeId' in event && event.noticeId) {
          // The server deletes an acknowledged notice, and repeats it after a failed request.
          await runtime.flushState();
          await dispatch(trySendRequest(acknowledgeNotice, event.noticeId));
        }
      },
    }),
    fetchOnResync(runtime, fetchNotices()),
  );
}
