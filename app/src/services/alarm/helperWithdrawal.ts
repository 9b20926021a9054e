import { SECOND_MS } from '@bavn/protocol';
import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import { selectSosPhase } from '../../store/slices/sosSlice';
import { retryUntilResolved } from '../retry';
import { watchState } from '../subscriptions';
import { respondToAlarm } from './alarmCommands';

const WITHDRAWAL_BACKOFF = {
  initialDelayMs: 2 * SECOND_MS,
  maxDelayMs: 15 * SECOND_MS,
  isLowPriority: true,
};

function selectAlarmIdToWithdrawFrom(state: RootState): string | undefined {
  if (selectSosPhase(state) !== 'active') {
    return undefined;
  }
  return Object.values(state.alarms.activeById).find(
    ({ response }) => response.state === 'going',
  )?.id;
}

/** A helper cannot open another alarm during her own, so its sender would go on expecting her. */
export function startHelperWithdrawal(runtime: Runtime): Unsubscribe {
  return watchState(runtime, selectAlarmIdToWithdrawFrom, alarmId =>
    alarmId
      ? retryUntilResolved(runtime, WITHDRAWAL_BACKOFF, () =>
          runtime.store.dispatch(respondToAlarm(alarmId, 'declined')),
        )
      : undefined,
  );
}
