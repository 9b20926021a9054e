import type { Coordinates } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  formatCoordinates,
  formatDistanceAndDirection,
} from '../../i18n/formatDistance';
import type { MapViewProps } from '../../ports/map';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { OpenInMapsButton } from './OpenInMapsButton';

interface Props {
  origin: Coordinates | undefined;
  target: Coordinates | undefined;
  emptyMessage: string;
  insets: MapViewProps['insets'];
}

/** Replaces the map when the device has none or there is no position to show. */
export function MapFallback({ origin, target, emptyMessage, insets }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const position = target ?? origin;
  return (
    <ScrollView
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: palette.neutral.tint },
      ]}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {position ? (
        <>
          <Text variant="heading" centered>
            {origin && target
              ? formatDistanceAndDirection(t, origin, target)
              : formatCoordinates(t, position)}
          </Text>
          <OpenInMapsButton position={position} />
        </>
      ) : (
        <>
          <Icon name="location-searching" color={palette.quietText} size={32} />
          <Text variant="detail" centered>
            {emptyMessage}
          </Text>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
});
