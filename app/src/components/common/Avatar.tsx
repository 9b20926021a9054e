import { StyleSheet, View } from 'react-native';
import { formatMonogram } from '../../i18n/formatName';
import { useHasLargeText } from '../../theme/fontScaleLimits';
import { radii, sizes } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  displayName: string | null;
  tone?: Tone;
}

/** Decorative, so large text takes its room. */
export function Avatar({ displayName, tone = 'info' }: Props) {
  const { tint, foreground } = usePalette()[tone];
  if (useHasLargeText()) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: tint }]}>
      {displayName === null ? (
        <Icon name="person" color={foreground} />
      ) : (
        <Text
          variant="detailStrong"
          color={foreground}
          allowFontScaling={false}
        >
          {formatMonogram(displayName)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
