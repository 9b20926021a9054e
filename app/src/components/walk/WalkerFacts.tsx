import { getDistanceM } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { useIsPositionStale } from '../../hooks/useIsPositionStale';
import { useNearestPlace } from '../../hooks/useNearestPlace';
import { formatCoordinates, formatDistance } from '../../i18n/formatDistance';
import { formatNearestPlace } from '../../i18n/formatPlace';
import { useAppSelector } from '../../store/hooks';
import {
  selectWalk,
  selectWalkPosition,
  type WalkSummary,
} from '../../store/selectors/walkSelectors';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { PositionAgeText } from '../map/PositionAge';

const LOW_BATTERY_LEVEL = 0.15;

/** The facts of the map as text that can be read to 112, and the battery level. */
export function WalkerFacts({ walk }: { walk: WalkSummary }) {
  const { t } = useTranslation();
  const { destination } = walk;
  const lastLocation = useAppSelector(state =>
    selectWalkPosition(state, walk.id),
  );
  const batteryLevel = useAppSelector(
    state => selectWalk(state, walk.id)?.batteryLevel ?? null,
  );
  const place = useNearestPlace(lastLocation);
  const isStale = useIsPositionStale(lastLocation, 'walk');
  return (
    <ListGroup>
      {lastLocation ? (
        <ListRow
          leading={
            <IconTile icon="place" tone={isStale ? 'caution' : 'info'} />
          }
          title={
            <>
              <Text variant="label" selectable>
                {place
                  ? formatNearestPlace(t, place, 'label')
                  : formatCoordinates(t, lastLocation)}
              </Text>
              {place && (isStale || place.kind === 'town') && (
                <Text variant="detail" selectable>
                  {formatCoordinates(t, lastLocation)}
                </Text>
              )}
              <PositionAgeText position={lastLocation} mode="walk" />
            </>
          }
        />
      ) : (
        <ListRow
          leading={<IconTile icon="location-disabled" tone="caution" />}
          title={t('map.noPosition')}
        />
      )}
      {destination && (
        <ListRow
          leading={<IconTile icon="home" tone="safe" />}
          title={t('walk.follow.destination', {
            place: destination.label ?? formatCoordinates(t, destination),
          })}
          detail={
            lastLocation
              ? t('walk.follow.distanceLeft', {
                  distance: formatDistance(
                    t,
                    getDistanceM(lastLocation, destination),
                  ),
                })
              : undefined
          }
        />
      )}
      {batteryLevel !== null && (
        <ListRow
          leading={
            batteryLevel <= LOW_BATTERY_LEVEL ? (
              <IconTile icon="battery-alert" tone="caution" />
            ) : (
              <IconTile icon="battery-std" />
            )
          }
          title={t(isStale ? 'walk.follow.batteryWas' : 'walk.follow.battery', {
            percent: Math.round(batteryLevel * 100),
          })}
        />
      )}
    </ListGroup>
  );
}
