import type { WalkSummary } from '../../store/walkSelectors';
import { ActiveWalkView } from './ActiveWalkView';
import { FinishedWalkView } from './FinishedWalkView';
import { FollowedWalkView } from './FollowedWalkView';

export function WalkView({ walk }: { walk: WalkSummary }) {
  // A follower keeps the destination, and the full view, until the walker is confirmed safe.
  if (walk.role === 'follower' && walk.destination) {
    return <FollowedWalkView walk={walk} />;
  }
  return walk.endedAt ? (
    <FinishedWalkView walk={walk} endedAt={walk.endedAt} />
  ) : (
    <ActiveWalkView walk={walk} />
  );
}
