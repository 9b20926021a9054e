import type { TFunction } from 'i18next';
import { shallowEqual } from 'react-redux';
import type { BackgroundTask } from '../../ports/background';
import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import { callPort } from '../callPort';
import {
  combineUnsubscribes,
  watchForegroundReturn,
  watchState,
} from '../subscriptions';
import { selectTrackingPlan } from './selectTrackingPlan';

/** The service's types follow the permissions, and its text follows the language. */
function selectTaskInputs(state: RootState) {
  const purpose = selectTrackingPlan(state)?.purpose;
  return {
    purpose,
    isRecording:
      Boolean(state.sos.concealedAlarm) ||
      (purpose === 'alarm' && state.sos.attempt?.isRaisedHere === true),
    language: state.preferences.language,
    ...state.permissions.statuses,
  };
}

function createTask(t: TFunction, state: RootState): BackgroundTask | null {
  const { purpose, isRecording } = selectTaskInputs(state);
  if (!purpose) {
    return null;
  }
  return {
    isRecording,
    channelName: t('notifications.channels.background'),
    title: t(`notifications.background.${purpose}.title`),
    body: t(`notifications.background.${purpose}.body`),
  };
}

function selectIsInVisibleAlarm(state: RootState): boolean {
  const purpose = selectTrackingPlan(state)?.purpose;
  return purpose === 'alarm' || purpose === 'helping';
}

/** The only caller of `setTask` and `setKeepAwake`: Android allows one foreground service. */
export function startBackgroundTask(runtime: Runtime): Unsubscribe {
  const { ports, store, i18n } = runtime;
  const applyTask = () =>
    callPort(ports, () =>
      ports.backgroundService.setTask(createTask(i18n.t, store.getState())),
    );
  return combineUnsubscribes(
    watchState(runtime, selectTaskInputs, applyTask, shallowEqual),
    // Android refuses to start the service from the background.
    watchForegroundReturn(runtime, applyTask),
    watchState(runtime, selectIsInVisibleAlarm, isInAlarm =>
      callPort(ports, () => ports.display.setKeepAwake(isInAlarm)),
    ),
  );
}
