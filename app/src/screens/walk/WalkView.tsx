import { useState } from 'react';
import type { HoldSource } from '../../hooks/useSosHold';
import type { WalkSummary } from '../../store/selectors/walkSelectors';
import { ActiveWalkView } from './ActiveWalkView';
import { FinishedWalkView } from './FinishedWalkView';
import { FollowedWalkView } from './FollowedWalkView';

export function WalkView({ walk }: { walk: WalkSummary }) {
  const [holdSource, setHoldSource] = useState<HoldSource | null>(null);

  // A follower keeps the destination, and the full view, until the walker is confirmed safe.
  if (walk.role === 'follower' && walk.destination) {
    return <FollowedWalkView walk={walk} />;
  }
  // An automatic arrival must not unmount SOS during a hold.
  return walk.endedAt && holdSource === null ? (
    <FinishedWalkView walk={walk} endedAt={walk.endedAt} />
  ) : (
    <ActiveWalkView walk={walk} onHoldChange={setHoldSource} />
  );
}
