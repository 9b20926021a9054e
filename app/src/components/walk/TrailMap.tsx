import { MINUTE_MS } from '@bavn/protocol';
import { useGetWalkTrailQuery } from '../../api/walksApi';
import { useIsPositionStale } from '../../hooks/useIsPositionStale';
import { splitPath } from '../../services/walk/routeProgress';
import { useAppSelector } from '../../store/hooks';
import {
  selectWalkPosition,
  type WalkSummary,
} from '../../store/selectors/walkSelectors';
import { LiveMap } from '../map/LiveMap';
import { getDestinationMarkers } from './walkMarkers';

/** Where the walker has really been, and the rest of the planned route. */
export function TrailMap({ walk }: { walk: WalkSummary }) {
  const lastLocation = useAppSelector(state =>
    selectWalkPosition(state, walk.id),
  );
  const { data: trail = [] } = useGetWalkTrailQuery(walk.id, {
    pollingInterval: walk.endedAt ? 0 : MINUTE_MS / 2,
    refetchOnMountOrArgChange: true,
  });
  const isStale = useIsPositionStale(lastLocation, 'walk');
  const markers = getDestinationMarkers(walk.destination);
  if (lastLocation && walk.state !== 'arrived') {
    markers.push({
      id: 'walker',
      kind: walk.state === 'active' ? 'walker' : 'overdueWalker',
      position: lastLocation,
      displayName: walk.walker.displayName,
      isStale: isStale && walk.state === 'active',
    });
  }
  return (
    <LiveMap
      // Without a map, the first marker is the one described.
      markers={markers.reverse()}
      lines={[
        {
          id: 'planned',
          path: splitPath(walk.path, lastLocation).remainingPath,
          isDotted: true,
          isMuted: true,
        },
        {
          id: 'trail',
          path: lastLocation
            ? [...trail.filter(({ at }) => at < lastLocation.at), lastLocation]
            : [],
        },
      ]}
    />
  );
}
