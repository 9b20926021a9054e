import { useContext } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { useMaxFontScale } from '../../theme/fontScaleLimits';
import { TextRendererContext } from '../../theme/textRenderer';
import { type TextVariant, typeScale } from '../../theme/typeScale';
import { usePalette } from '../../theme/usePalette';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  centered?: boolean;
  /** Fixed-width digits, for timers. */
  tabular?: boolean;
}

const QUIET_VARIANTS: TextVariant[] = ['detail', 'caption', 'overline'];

export function Text({
  variant = 'body',
  color,
  centered,
  tabular,
  style,
  ...textProps
}: Props) {
  const palette = usePalette();
  const renderer = useContext(TextRendererContext);
  const maxFontScale = useMaxFontScale(variant);
  const defaultColor = QUIET_VARIANTS.includes(variant)
    ? palette.quietText
    : palette.text;
  return (
    <renderer.Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        typeScale[variant],
        { color: color ?? defaultColor },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
