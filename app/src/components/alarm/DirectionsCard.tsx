import { getDistanceM } from '@bavn/protocol';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useNearestPlace } from '../../hooks/useNearestPlace';
import { useRouteToSender } from '../../hooks/useRouteToSender';
import {
  formatCoordinates,
  formatDistanceAndDirection,
} from '../../i18n/formatDistance';
import { formatNearestPlace } from '../../i18n/formatPlace';
import { formatTravelTime } from '../../i18n/formatTime';
import type { AlarmSummary } from '../../store/selectors/alarmSelectors';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Card } from '../common/Card';
import { EmergencyCallButton } from '../common/EmergencyCallButton';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Sheet } from '../layout/Sheet';
import { OpenInMapsButton } from '../map/OpenInMapsButton';
import { PositionAgeText } from '../map/PositionAge';
import { EmergencyLocationCard } from './EmergencyLocationCard';

/** The map's facts as text. Pressing it shows the position to read to 112. */
export function DirectionsCard({ alarm }: { alarm: AlarmSummary }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isCompact = useIsCompactScreen();
  const { ownPosition, senderPosition, route } = useRouteToSender(alarm);
  const place = useNearestPlace(senderPosition);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!senderPosition) {
    return null;
  }

  const location = place
    ? formatNearestPlace(t, place)
    : formatCoordinates(t, senderPosition);
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)}>
        <Card style={styles.card}>
          {!isCompact && <IconTile icon="near-me" />}
          <View style={styles.texts}>
            {ownPosition && (
              <View style={styles.headline}>
                <Text variant="label">
                  {formatDistanceAndDirection(t, ownPosition, senderPosition)}
                </Text>
                <Text variant="detail">
                  {formatTravelTime(
                    t,
                    getDistanceM(ownPosition, senderPosition),
                    route?.durationS,
                  )}
                </Text>
              </View>
            )}
            <Text variant={ownPosition ? 'body' : 'label'}>{location}</Text>
            <PositionAgeText position={senderPosition} mode="alarm" />
          </View>
          <Icon name="chevron-right" color={palette.quietText} />
        </Card>
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={t('alarm.detail.position')}
          footer={<EmergencyCallButton />}
          onClose={() => setIsSheetOpen(false)}
        >
          <EmergencyLocationCard position={senderPosition} />
          <OpenInMapsButton position={senderPosition} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    paddingRight: space.xs,
  },
  texts: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
});
