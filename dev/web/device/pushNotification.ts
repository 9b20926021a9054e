import { createI18n } from '@bavn/app/src/i18n/createI18n';
import { describeEvent } from '@bavn/app/src/services/notifications/describeEvent';
import { rootReducer } from '@bavn/app/src/store/rootReducer';
import type { RelayedPush } from '../../push/localPushChannel';
import type { DisplayedNotification } from './deviceState';
import { readStoredSession } from './installation';
import type { SimulatedDevice } from './SimulatedDevice';

/** The notification that a push shows while the app is closed, in the app's own wording. */
export function createPushNotification(
  device: SimulatedDevice,
  { event, language }: RelayedPush,
): DisplayedNotification | null {
  const session = readStoredSession(device);
  if (!session?.member) {
    return null;
  }
  const { t } = createI18n(language);
  const state = { ...rootReducer(undefined, { type: 'init' }), session };
  const description = describeEvent(event, { t, state });
  return (
    description && {
      ...description,
      channelName: t(`notifications.channels.${description.channel}`),
      pushEvent: event,
    }
  );
}
