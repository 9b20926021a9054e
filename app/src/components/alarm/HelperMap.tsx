import { MAX_ROUTED_DISTANCE_M, getDistanceM } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { useIsPositionStale } from '../../hooks/useIsPositionStale';
import { useRouteToSender } from '../../hooks/useRouteToSender';
import type { AlarmSummary } from '../../store/selectors/alarmSelectors';
import { LiveMap, type LiveMarker } from '../map/LiveMap';

export function HelperMap({ alarm }: { alarm: AlarmSummary }) {
  const { t } = useTranslation();
  const { ownPosition, senderPosition, route } = useRouteToSender(alarm);
  const isStale = useIsPositionStale(senderPosition, 'alarm');
  if (!senderPosition) {
    const isHidden =
      alarm.role === 'nearby' && alarm.response.state === 'declined';
    return (
      <LiveMap
        markers={[]}
        emptyMessage={t(
          `alarm.detail.${isHidden ? 'positionHidden' : 'awaitingPosition'}`,
        )}
      />
    );
  }
  const senderMarker: LiveMarker = {
    id: 'sender',
    kind: 'sender',
    position: senderPosition,
    displayName: alarm.sender.displayName,
    isStale,
  };
  if (!ownPosition) {
    return <LiveMap markers={[senderMarker]} />;
  }
  const markers: LiveMarker[] = [
    { id: 'self', kind: 'self', position: ownPosition },
    senderMarker,
  ];
  // A circle contact far away needs the sender's street, not the country between them.
  if (getDistanceM(ownPosition, senderPosition) > MAX_ROUTED_DISTANCE_M) {
    return <LiveMap markers={markers} focusPoints={[senderPosition]} />;
  }
  const path = route?.path ?? [ownPosition, senderPosition];
  return (
    <LiveMap
      markers={markers}
      lines={[{ id: 'route', path, isDotted: route?.estimated ?? true }]}
    />
  );
}
