import { getDistanceM, isPositionStale, SECOND_MS } from '@bavn/protocol';
import { useServerTime } from '../../hooks/useServerTime';
import { useAppSelector } from '../../store/hooks';
import { selectSenderPosition } from '../../store/selectors/senderSelectors';
import { LiveMap, type LiveMarker } from '../map/LiveMap';

const STALENESS_CHECK_INTERVAL_MS = 5 * SECOND_MS;
/** Framing more helpers, or distant ones, would hide the sender's own street. */
const MAX_FRAMED_HELPER_COUNT = 3;
const MAX_FRAMED_DISTANCE_M = 3000;

export function SenderMap() {
  const position = useAppSelector(selectSenderPosition);
  const helpers = useAppSelector(state => state.sos.alarm?.helpers) ?? [];
  const nowMs = useServerTime(STALENESS_CHECK_INTERVAL_MS);
  const helperMarkers = helpers.flatMap<LiveMarker>(
    ({ id, displayName, location }) =>
      location
        ? {
            id,
            kind: 'helper',
            displayName,
            position: location,
            isStale: isPositionStale(nowMs - Date.parse(location.at), 'alarm'),
          }
        : [],
  );
  if (!position) {
    return <LiveMap markers={helperMarkers} />;
  }
  const framedMarkers = helperMarkers
    .filter(
      marker => getDistanceM(position, marker.position) < MAX_FRAMED_DISTANCE_M,
    )
    .slice(0, MAX_FRAMED_HELPER_COUNT);
  return (
    <LiveMap
      markers={[
        ...helperMarkers,
        { id: 'self', kind: 'selfInAlarm', position },
      ]}
      lines={framedMarkers.map(marker => ({
        id: marker.id,
        path: [position, marker.position],
        isDotted: true,
        isMuted: marker.isStale,
      }))}
      focusPoints={[position, ...framedMarkers.map(marker => marker.position)]}
    />
  );
}
