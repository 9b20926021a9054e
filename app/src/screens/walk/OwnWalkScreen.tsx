import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import {
  selectOwnRunningWalkId,
  selectWalkSummary,
} from '../../store/selectors/walkSelectors';
import { WalkSetupView } from './WalkSetupView';
import { WalkView } from './WalkView';

/** Walk Setup, then the running walk, then its result. */
export function OwnWalkScreen() {
  const runningWalkId = useAppSelector(selectOwnRunningWalkId);
  const [shownWalkId, setShownWalkId] = useState(runningWalkId);
  if (runningWalkId && runningWalkId !== shownWalkId) {
    setShownWalkId(runningWalkId);
  }
  const walk = useAppSelector(
    state => selectWalkSummary(state, shownWalkId),
    shallowEqual,
  );
  return walk ? <WalkView walk={walk} /> : <WalkSetupView />;
}
