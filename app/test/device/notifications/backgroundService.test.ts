import {
  getDisplayedNotification,
  nativeNotifee,
} from '../support/nativeNotifee';
import { AndroidForegroundServiceType } from '@notifee/react-native';
import { createPermissions } from '../../../../dev/web/device/deviceState';
import { createBackgroundService } from '../../../src/device/notifications/backgroundService';
import type { PermissionStatuses } from '../../../src/ports/permissions';
import { createTestLifecycle } from '../support/platform';

const {
  FOREGROUND_SERVICE_TYPE_LOCATION: LOCATION,
  FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE,
  FOREGROUND_SERVICE_TYPE_CAMERA: CAMERA,
} = AndroidForegroundServiceType;
const idleTask = {
  isRecording: false,
  channelName: 'Status',
  title: 'Ready to help',
  body: 'Sharing location',
};
const alarmTask = { ...idleTask, isRecording: true, title: 'Alarm is active' };

function createService(overrides: Partial<PermissionStatuses> = {}) {
  const lifecycle = createTestLifecycle();
  const service = createBackgroundService({
    lifecycle,
    crashReporter: { reportError: jest.fn() },
    permissions: {
      checkAll: async () => ({
        ...createPermissions('granted'),
        ...overrides,
      }),
    },
  });
  return { service, lifecycle };
}

function getServiceTypes() {
  return getDisplayedNotification().android.foregroundServiceTypes;
}

beforeEach(() => jest.clearAllMocks());

test.each<[Partial<PermissionStatuses>, number[]]>([
  [{}, [LOCATION, MICROPHONE, CAMERA]],
  [{ camera: 'blocked' }, [LOCATION, MICROPHONE]],
  [{ microphone: 'requestable' }, [LOCATION, CAMERA]],
  [{ location: 'blocked' }, [MICROPHONE, CAMERA]],
])(
  'an alarm with %j declares only granted types',
  async (statuses, expected) => {
    await createService(statuses).service.setTask(alarmTask);

    expect(getServiceTypes()).toEqual(expected);
  },
);

test('no service starts without a granted type', async () => {
  await createService({ location: 'blocked' }).service.setTask(idleTask);

  expect(nativeNotifee.displayNotification).not.toHaveBeenCalled();
});

test('every task uses the same notification id', async () => {
  const { service } = createService();
  await service.setTask(idleTask);
  const { id } = getDisplayedNotification();

  await service.setTask(alarmTask);

  expect(getDisplayedNotification()).toMatchObject({
    id,
    title: alarmTask.title,
  });
});

test('a service that never started is not stopped', async () => {
  await createService().service.setTask(null);

  expect(nativeNotifee.stopForegroundService).not.toHaveBeenCalled();
});

test('a running service is stopped', async () => {
  const { service } = createService();
  await service.setTask(idleTask);

  await service.setTask(null);

  expect(nativeNotifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('a start in the background is deferred until the foreground', async () => {
  const { service, lifecycle } = createService();
  await lifecycle.setForeground(false);
  await service.setTask(idleTask);
  expect(nativeNotifee.displayNotification).not.toHaveBeenCalled();

  await lifecycle.setForeground(true);

  expect(getServiceTypes()).toEqual([LOCATION]);
});

test('an update in the background adds no type', async () => {
  const { service, lifecycle } = createService();
  await service.setTask(idleTask);
  await lifecycle.setForeground(false);

  await service.setTask(alarmTask);

  expect(getServiceTypes()).toEqual([LOCATION]);
});

test('a failed start does not block the next task', async () => {
  const { service } = createService();
  nativeNotifee.displayNotification.mockRejectedValueOnce(new Error('refused'));
  await expect(service.setTask(idleTask)).rejects.toThrow('refused');

  await service.setTask(alarmTask);

  expect(getDisplayedNotification().title).toBe(alarmTask.title);
});
