import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../theme/fontScaleLimits';
import { radii, sizes } from '../../theme/metrics';
import { palettes, type Tone } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  /** The large round form that heads a screen. */
  hero?: boolean;
  /** A white tile, for use on a filled card. */
  inverse?: boolean;
}

/** Decorative, so large text takes its room. */
export function IconTile({
  icon,
  tone = 'info',
  hero = false,
  inverse = false,
}: Props) {
  const palette = usePalette();
  const { tint, foreground } = inverse
    ? { ...palettes.light[tone], tint: palettes.light.card }
    : palette[tone];
  if (useHasLargeText()) {
    return null;
  }
  return (
    <View style={[styles.tile, hero && styles.hero, { backgroundColor: tint }]}>
      <Icon name={icon} color={foreground} size={hero ? 36 : 22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hero: {
    width: 72,
    height: 72,
    borderRadius: radii.round,
    alignSelf: 'center',
  },
});
