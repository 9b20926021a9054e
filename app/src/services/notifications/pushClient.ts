import { MINUTE_MS, SECOND_MS, type ServerEvent } from '@bavn/protocol';
import { noticesApi } from '../../api/noticesApi';
import { sendRequest } from '../../api/sendRequest';
import type { Unsubscribe } from '../../ports/common';
import type { PushChannel } from '../../ports/pushChannel';
import { serverEventReceived } from '../../store/actions';
import type { AppThunk, Runtime } from '../../store/createRuntime';
import {
  notificationAnnounced,
  notificationOpened,
} from '../../store/slices/noticesSlice';
import { selectReadToken } from '../realtime/selectReadToken';
import { retryUntilResolved } from '../retry';
import { combineUnsubscribes, watchState } from '../subscriptions';
import { describeEvent } from './describeEvent';

const REGISTRATION_BACKOFF = {
  initialDelayMs: 2 * SECOND_MS,
  maxDelayMs: 5 * MINUTE_MS,
  isLowPriority: true,
};

function registerPushToken(
  runtime: Runtime,
  channel: PushChannel,
): Unsubscribe {
  return retryUntilResolved(runtime, REGISTRATION_BACKOFF, async () => {
    const pushToken = await channel.register();
    await runtime.store.dispatch(
      sendRequest(noticesApi.endpoints.putPushToken, pushToken),
    );
  });
}

/** The member has seen the push that she tapped, so it is not announced again. */
function openPushedEvent(event: ServerEvent): AppThunk {
  return (dispatch, getState, { i18n }) => {
    const description = describeEvent(event, { t: i18n.t, state: getState() });
    if (description) {
      dispatch(notificationAnnounced(description.id));
    }
    dispatch(serverEventReceived(event));
    dispatch(notificationOpened(description?.target ?? { kind: 'home' }));
  };
}

function receivePushes({ store }: Runtime, channel: PushChannel): Unsubscribe {
  return combineUnsubscribes(
    channel.onMessage(event => store.dispatch(serverEventReceived(event))),
    channel.onOpen(event => store.dispatch(openPushedEvent(event))),
  );
}

export function startPushClient(runtime: Runtime): Unsubscribe {
  const channel = runtime.ports.pushChannel;
  return combineUnsubscribes(
    watchState(runtime, selectReadToken, token =>
      channel && token ? registerPushToken(runtime, channel) : undefined,
    ),
    // Follows the member, not the token: a push must ring while the keychain is unreadable.
    watchState(
      runtime,
      state => state.session.member !== null,
      isSignedIn =>
        channel && isSignedIn ? receivePushes(runtime, channel) : undefined,
    ),
  );
}
