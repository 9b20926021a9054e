import type { Coordinates } from '@bavn/protocol';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  formatCoordinates,
  formatDistanceAndDirection,
} from '../../i18n/formatDistance';
import { formatShortName } from '../../i18n/formatName';
import type { MapViewProps } from '../../ports/map';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import type { MarkerAppearance } from './MarkerView';
import { OpenInMapsButton } from './OpenInMapsButton';

interface Props {
  origin: Coordinates | undefined;
  target: (MarkerAppearance & { position: Coordinates }) | undefined;
  emptyMessage: string;
  insets: MapViewProps['insets'];
}

function formatCaption(t: TFunction, target: Props['target']): string {
  if (!target) {
    return t('map.ownPosition');
  }
  if (target.kind === 'destination') {
    return t('map.destination');
  }
  const name = formatShortName(t, target.displayName ?? null);
  return t('map.memberPosition', { name });
}

/** Replaces the map when the device has none or there is no position to show. */
export function MapFallback({ origin, target, emptyMessage, insets }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const position = target?.position ?? origin;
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
          <View accessible>
            <Text variant="detail" centered>
              {formatCaption(t, target)}
            </Text>
            <Text variant="heading" centered>
              {origin && target
                ? formatDistanceAndDirection(t, origin, position)
                : formatCoordinates(t, position)}
            </Text>
          </View>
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
