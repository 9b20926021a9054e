import { useContext } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMaxFontScale } from '../../theme/fontScaleLimits';
import { radii, sizes, space } from '../../theme/metrics';
import { TextRendererContext } from '../../theme/textRenderer';
import { fontFamilies, typeScale } from '../../theme/typeScale';
import { usePalette } from '../../theme/usePalette';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  errorMessage?: string;
}

export function TextField({
  label,
  errorMessage,
  style,
  ...inputProps
}: Props) {
  const palette = usePalette();
  const { TextInput } = useContext(TextRendererContext);
  const maxFontScale = useMaxFontScale('label');
  const errorColor = palette.caution.foreground;
  useAnnouncement(errorMessage ?? null);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="detailStrong">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={palette.quietText}
        {...inputProps}
        style={[
          styles.input,
          {
            color: palette.text,
            backgroundColor: palette.card,
            borderColor: errorMessage ? errorColor : palette.quietText,
          },
          style,
        ]}
      />
      {errorMessage !== undefined && (
        <Text variant="detail" color={errorColor}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    minHeight: sizes.button,
    padding: space.md,
    borderRadius: radii.control,
    borderWidth: 1,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.label.fontSize,
  },
});
