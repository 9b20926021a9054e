import type { TrackingMode } from '@bavn/protocol';
import type { RootState } from '../../store/rootReducer';
import { selectIsHelping } from '../../store/selectors/alarmSelectors';
import { selectOwnRunningWalkId } from '../../store/selectors/walkSelectors';

export interface TrackingPlan {
  /** Selects the text of Android's foreground-service notification. */
  purpose: 'alarm' | 'helping' | 'walk' | 'presence';
  mode: TrackingMode;
  /** The alarm or walk whose trail the points belong to. */
  parentId?: string;
}

export function selectIsRadiusOn({ session }: RootState): boolean {
  return typeof session.member?.alertRadiusKm === 'number';
}

/** The first matching case wins. */
function selectVisiblePlan(state: RootState): TrackingPlan | null {
  const { attempt } = state.sos;
  if (attempt && attempt.phase !== 'needsConfirmation') {
    const parentId = attempt.alarmId ?? attempt.localId;
    return { purpose: 'alarm', mode: 'alarm', parentId };
  }
  const walkId = selectOwnRunningWalkId(state);
  if (selectIsHelping(state)) {
    return { purpose: 'helping', mode: 'alarm', parentId: walkId };
  }
  if (walkId) {
    return { purpose: 'walk', mode: 'walk', parentId: walkId };
  }
  if (selectIsRadiusOn(state)) {
    return { purpose: 'presence', mode: 'idle' };
  }
  return null;
}

/**
 * Decides what the device reports; `null` is nothing. The location watch, the point queue
 * and the background task all follow this selector. A concealed alarm never sets `purpose`.
 */
export function selectTrackingPlan(state: RootState): TrackingPlan | null {
  const plan = selectVisiblePlan(state);
  const { concealedAlarm } = state.sos;
  if (!concealedAlarm || plan?.purpose === 'alarm') {
    return plan;
  }
  return {
    purpose: plan?.purpose ?? 'presence',
    mode: 'alarm',
    parentId: concealedAlarm.id,
  };
}
