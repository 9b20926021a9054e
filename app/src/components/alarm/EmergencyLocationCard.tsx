import type { Position } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNearestPlace } from '../../hooks/useNearestPlace';
import { formatCoordinates } from '../../i18n/formatDistance';
import { formatNearestPlace } from '../../i18n/formatPlace';
import { useAppSelector } from '../../store/hooks';
import { selectSenderPosition } from '../../store/selectors/senderSelectors';
import { space } from '../../theme/metrics';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { PositionAgeText } from '../map/PositionAge';

/** The coordinates need no network; the address is added when it is known. */
export function EmergencyLocationCard({
  position,
}: {
  position: Position | null;
}) {
  const { t } = useTranslation();
  const place = useNearestPlace(position);
  return (
    <Card style={styles.card}>
      <Text variant="overline">{t('alarm.location.title')}</Text>
      {place && <Text variant="heading">{formatNearestPlace(t, place)}</Text>}
      {place?.locality ? <Text>{place.locality}</Text> : null}
      {position ? (
        <>
          <Text variant={place ? 'body' : 'heading'} selectable>
            {formatCoordinates(t, position)}
          </Text>
          <PositionAgeText position={position} mode="alarm" />
        </>
      ) : (
        <>
          <Text variant="heading">{t('map.noPosition')}</Text>
          <Text variant="detail">{t('alarm.location.unknown')}</Text>
        </>
      )}
    </Card>
  );
}

export function SenderLocationCard() {
  const position = useAppSelector(selectSenderPosition);
  return <EmergencyLocationCard position={position} />;
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: space.md },
});
