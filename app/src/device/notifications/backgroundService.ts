import notifee, {
  AndroidImportance,
  AndroidForegroundServiceType as ServiceType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { BackgroundService, BackgroundTask } from '../../ports/background';
import type { Permissions, PermissionStatuses } from '../../ports/permissions';
import type { AppLifecycle, CrashReporter } from '../../ports/system';
import { buildNotificationContent } from './notificationContent';

/** Notifee runs one service and ignores a request with another id. */
const NOTIFICATION_ID = 'foreground-service';
const CHANNEL_ID = 'foreground-service-v1';

interface Dependencies {
  lifecycle: AppLifecycle;
  permissions: Pick<Permissions, 'checkAll'>;
  crashReporter: CrashReporter;
}

/** A type whose permission is not granted crashes the process natively. */
function getGrantedTypes(
  task: BackgroundTask,
  statuses: PermissionStatuses,
): ServiceType[] {
  const types: ServiceType[] = [];
  if (statuses.location === 'granted') {
    types.push(ServiceType.FOREGROUND_SERVICE_TYPE_LOCATION);
  }
  if (task.isRecording && statuses.microphone === 'granted') {
    types.push(ServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE);
  }
  if (task.isRecording && statuses.camera === 'granted') {
    types.push(ServiceType.FOREGROUND_SERVICE_TYPE_CAMERA);
  }
  return types;
}

async function displayServiceNotification(
  task: BackgroundTask,
  types: ServiceType[],
): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: task.channelName,
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  });
  const content = buildNotificationContent(task.title, task.body);
  await notifee.displayNotification({
    ...content,
    id: NOTIFICATION_ID,
    android: {
      ...content.android,
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: types,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
  });
}

function createForegroundService({
  lifecycle,
  permissions,
  crashReporter,
}: Dependencies): BackgroundService {
  let requestedTask: BackgroundTask | null = null;
  let runningTypes: ServiceType[] = [];
  let lastUpdate = Promise.resolve();

  async function selectTypes(task: BackgroundTask): Promise<ServiceType[]> {
    const grantedTypes = getGrantedTypes(task, await permissions.checkAll());
    // Android refuses a start or a new type from the background, so both are
    // deferred until the app returns to the foreground.
    return lifecycle.isForeground() ? grantedTypes : runningTypes;
  }

  async function applyRequestedTask(): Promise<void> {
    const task = requestedTask;
    const types = task ? await selectTypes(task) : [];
    if (task && types.length > 0) {
      await displayServiceNotification(task, types);
    } else if (runningTypes.length > 0) {
      await notifee.stopForegroundService();
    }
    runningTypes = types;
  }

  function enqueueUpdate(): Promise<void> {
    lastUpdate = lastUpdate.then(applyRequestedTask, applyRequestedTask);
    return lastUpdate;
  }

  // The pending promise keeps the service, and JS timers, running.
  notifee.registerForegroundService(() => new Promise(() => undefined));
  lifecycle.onChange(isForeground => {
    if (isForeground) {
      enqueueUpdate().catch(error => crashReporter.reportError(error));
    }
  });

  return {
    setTask(task) {
      requestedTask = task;
      return enqueueUpdate();
    },
  };
}

export function createBackgroundService(
  dependencies: Dependencies,
): BackgroundService {
  // iOS has no service: its `location` and `audio` background modes keep the
  // app running for as long as the watch or the recorder is active.
  return Platform.OS === 'android'
    ? createForegroundService(dependencies)
    : { setTask: () => Promise.resolve() };
}
