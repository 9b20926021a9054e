import {
  getDisplayedNotification,
  nativeNotifee,
} from '../support/nativeNotifee';
import notifee, { EventType } from '@notifee/react-native';
import { createNotifier } from '../../../src/device/notifications/notifier';
import type { LocalNotification } from '../../../src/ports/notifier';
import { flushPromises } from '../support/platform';

const notification: LocalNotification = {
  id: 'alarm-1',
  channel: 'urgent',
  channelName: 'Alarms',
  title: 'Freja needs help',
  body: '300 m away',
  target: { kind: 'alarm', id: '1' },
};
const tapped = {
  id: notification.id,
  data: { target: JSON.stringify(notification.target) },
};
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

function emitEvent(type: EventType) {
  return onBackgroundEvent.mock.lastCall![0]({
    type,
    detail: { notification: tapped },
  });
}

async function launchNotifier() {
  const notifier = createNotifier();
  await flushPromises();
  const handler = jest.fn();
  notifier.onOpen(handler);
  return handler;
}

beforeEach(() => jest.clearAllMocks());

test.each(['urgent', 'update'] as const)(
  "the %s channel plays Bavn's sound",
  async channel => {
    await createNotifier().show({ ...notification, channel });

    expect(nativeNotifee.createChannel.mock.lastCall[0]).toMatchObject({
      id: getDisplayedNotification().android.channelId,
      sound: 'bavn_alarm',
    });
  },
);

test('the silent channel has no sound', async () => {
  await createNotifier().show({ ...notification, channel: 'silent' });

  expect(nativeNotifee.createChannel.mock.lastCall[0].sound).toBeUndefined();
});

test('a notification has the press action that opens the app', async () => {
  await createNotifier().show(notification);

  expect(getDisplayedNotification().android.pressAction.launchActivity).toBe(
    'default',
  );
});

test('markup in a title is escaped on Android', async () => {
  await createNotifier().show({ ...notification, title: '<b>A & B' });

  expect(getDisplayedNotification().title).toBe('&lt;b>A &amp; B');
});

test('a future notification is scheduled', async () => {
  const timestamp = Date.now() + 60_000;
  await createNotifier().schedule(notification, timestamp);

  expect(
    nativeNotifee.createTriggerNotification.mock.lastCall[1],
  ).toMatchObject({ timestamp });
});

test('a notification scheduled in the past is displayed immediately', async () => {
  await createNotifier().schedule(notification, Date.now() - 1);

  expect(getDisplayedNotification().id).toBe(notification.id);
});

test('the launching tap reaches a handler that subscribes later', async () => {
  await createNotifier().show(notification);
  nativeNotifee.getInitialNotification.mockResolvedValueOnce({
    notification: getDisplayedNotification(),
  });

  const handler = await launchNotifier();

  expect(handler.mock.calls).toEqual([[notification.target]]);
});

test('the launching tap is delivered once when it also arrives as an event', async () => {
  nativeNotifee.getInitialNotification.mockResolvedValueOnce({
    notification: tapped,
  });
  const handler = await launchNotifier();

  await emitEvent(EventType.PRESS);

  expect(handler).toHaveBeenCalledTimes(1);
});

test('a later tap on the same notification id is delivered', async () => {
  const handler = await launchNotifier();

  await emitEvent(EventType.PRESS);
  jest.advanceTimersByTime(60_000);
  await emitEvent(EventType.PRESS);

  expect(handler).toHaveBeenCalledTimes(2);
});

test('a dismissal opens nothing', async () => {
  const handler = await launchNotifier();

  await emitEvent(EventType.DISMISSED);

  expect(handler).not.toHaveBeenCalled();
});
