import { MINUTE_MS, SECOND_MS } from '@bavn/protocol';
import { duressApi } from '../api/duressApi';
import { sendRequest } from '../api/sendRequest';
import type { Unsubscribe } from '../ports/common';
import type { AppThunk, Runtime } from '../store/createRuntime';
import { foregroundChanged } from '../store/slices/deviceSlice';
import {
  practiceStepChanged,
  selectPracticeStep,
} from '../store/slices/practiceSlice';
import { playCue } from './alarm/sosFeedback';
import { callPort } from './callPort';
import { combineUnsubscribes, startTimer, watchState } from './subscriptions';

/** Shorter than the other steps, because its button could be mistaken for SOS. */
const HOLD_STEP_TIMEOUT_MS = 30 * SECOND_MS;
const STEP_TIMEOUT_MS = MINUTE_MS;
const NOTIFICATION_ID = 'practice';

/** Shows a notification on the alarm channel, so she hears it with her own sound settings. */
export function playAlarmSound(): AppThunk {
  return (_dispatch, _getState, { ports, i18n: { t } }) => {
    callPort(ports, () =>
      ports.notifier.show({
        id: NOTIFICATION_ID,
        channel: 'urgent',
        channelName: t('notifications.channels.urgent'),
        title: t('practice.sound.title'),
        body: t('practice.sound.body'),
        target: { kind: 'home' },
      }),
    );
  };
}

/** Rejects with a `RequestFailure`. A wrong `pin` counts towards the lockout. */
export function submitPracticePin(pin: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(sendRequest(duressApi.endpoints.checkPracticePin, { pin }));
    dispatch(practiceStepChanged('done'));
  };
}

export function startPracticeService(runtime: Runtime): Unsubscribe {
  const { store, ports, i18n } = runtime;
  const closePractice = () =>
    void store.dispatch(practiceStepChanged('closed'));
  return combineUnsubscribes(
    watchState(runtime, selectPracticeStep, step =>
      step === null || step === 'closed'
        ? undefined
        : startTimer(
            step === 'hold' ? HOLD_STEP_TIMEOUT_MS : STEP_TIMEOUT_MS,
            closePractice,
          ),
    ),
    runtime.startListening({
      predicate: (action, { practice }) =>
        foregroundChanged.match(action) &&
        !action.payload &&
        practice.step !== null,
      effect: closePractice,
    }),
    runtime.startListening({
      actionCreator: practiceStepChanged,
      effect(_action, listener) {
        const previousStep = selectPracticeStep(listener.getOriginalState());
        const step = selectPracticeStep(listener.getState());
        if (previousStep === 'hold' && step === 'alarm') {
          playCue(runtime, {
            haptic: 'sent',
            prompt: i18n.t('practice.prompts.sent', {
              prompt: i18n.t('prompts.sent'),
            }),
          });
        } else if (previousStep === 'pin' && step === 'done') {
          playCue(runtime, {
            haptic: 'ended',
            prompt: i18n.t('practice.prompts.ended'),
          });
        } else if (previousStep === 'alarm') {
          callPort(ports, () => ports.notifier.cancel(NOTIFICATION_ID));
        }
      },
    }),
  );
}
