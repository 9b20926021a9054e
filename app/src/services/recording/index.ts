import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import { combineUnsubscribes } from '../subscriptions';
import { startAttemptSync } from './attemptSync';
import { startCallPauseTimeout, startCapture } from './capture';
import { startHistoryRefresh } from './historyRefresh';
import { startPurge } from './purge';
import { startDeletionReminders } from './reminders';
import { startUploader } from './uploader';

export function startRecordingServices(runtime: Runtime): Unsubscribe {
  return combineUnsubscribes(
    startPurge(runtime),
    startAttemptSync(runtime),
    startCapture(runtime, 'audio'),
    startCapture(runtime, 'video'),
    startCallPauseTimeout(runtime),
    startUploader(runtime),
    startDeletionReminders(runtime),
    startHistoryRefresh(runtime),
  );
}
