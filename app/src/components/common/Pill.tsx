import { StyleSheet, View } from 'react-native';
import { useLimitedFontScale } from '../../theme/fontScaleLimits';
import { radii, space } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICON_SIZE = 12;

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'info', icon }: Props) {
  const { tint, foreground } = usePalette()[tone];
  const iconSize = ICON_SIZE * useLimitedFontScale();
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} color={foreground} size={iconSize} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
