import { splitPath } from '../../services/walk/routeProgress';
import { useAppSelector } from '../../store/hooks';
import type { WalkSummary } from '../../store/selectors/walkSelectors';
import { selectLatestFix } from '../../store/slices/ownPositionSlice';
import { LiveMap } from '../map/LiveMap';
import { getDestinationMarkers, getOwnMarkers } from './walkMarkers';

export function WalkerMap({ walk }: { walk: WalkSummary }) {
  const position = useAppSelector(selectLatestFix);
  const { passedPath, remainingPath } = splitPath(walk.path, position);
  return (
    <LiveMap
      markers={[
        ...getDestinationMarkers(walk.destination),
        ...getOwnMarkers(position),
      ]}
      lines={[
        { id: 'passed', path: passedPath, isDotted: true, isMuted: true },
        {
          id: 'remaining',
          path: remainingPath,
          isDotted: walk.isPathEstimated,
        },
      ]}
    />
  );
}
