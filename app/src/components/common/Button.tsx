import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useHasLargeText } from '../../theme/fontScaleLimits';
import { opacities, radii, sizes, space } from '../../theme/metrics';
import { brandColors, type Palette } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getColorsByVariant(palette: Palette) {
  return {
    primary: { tint: palette.action, foreground: palette.onAction },
    outlined: { tint: palette.card, foreground: palette.text },
    tonal: palette.info,
    safe: palette.safe,
    danger: { tint: brandColors.call, foreground: brandColors.white },
    inverse: { tint: palette.text, foreground: palette.page },
    link: { tint: 'transparent', foreground: palette.action },
    quiet: { tint: 'transparent', foreground: palette.quietText },
  };
}

export type ButtonVariant = keyof ReturnType<typeof getColorsByVariant>;

const METRICS_BY_SIZE = {
  small: {
    minHeight: sizes.touchTarget,
    textVariant: 'detailStrong',
    iconSize: 18,
  },
  regular: { minHeight: sizes.button, textVariant: 'label', iconSize: 22 },
  large: { minHeight: 72, textVariant: 'title', iconSize: 28 },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof METRICS_BY_SIZE;
  icon?: IconName;
  /** Overrides `label` for screen readers. Start it with the visible label. */
  accessibilityLabel?: string;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibilityLabel = label,
  disabled = false,
  busy = false,
  style,
}: Props) {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const { tint, foreground } = getColorsByVariant(palette)[variant];
  const { minHeight, textVariant, iconSize } = METRICS_BY_SIZE[size];
  const borderColor = variant === 'outlined' ? palette.line : tint;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        { minHeight, backgroundColor: tint, borderColor },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !busy && !hasLargeText && (
        <Icon name={icon} color={foreground} size={iconSize} />
      )}
      <Text
        variant={textVariant}
        color={foreground}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
});
