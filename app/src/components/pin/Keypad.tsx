import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { opacities, radii, sizes, space } from '../../theme/metrics';
import { fontFamilies } from '../../theme/typeScale';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export interface KeypadAction {
  label: string;
  onPress: () => void;
}

interface Props {
  keyHeight: number;
  disabled: boolean;
  /** Shown to the left of 0. `disabled` does not apply to it. */
  action?: KeypadAction;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({
  keyHeight,
  disabled,
  action,
  onDigit,
  onDelete,
}: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const rowStyle = [styles.row, { height: keyHeight }];

  const renderDigit = (digit: string) => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[
        styles.key,
        { backgroundColor: palette.card, borderColor: palette.line },
        disabled && styles.disabled,
      ]}
    >
      <Text variant="title" style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        {action ? (
          <Touchable onPress={action.onPress} style={styles.key}>
            <Text
              variant="detailStrong"
              color={palette.action}
              centered
              // Two unscaled lines fill the smallest key.
              maxFontSizeMultiplier={keyHeight / sizes.touchTarget}
            >
              {action.label}
            </Text>
          </Touchable>
        ) : (
          <View style={styles.key} />
        )}
        {renderDigit('0')}
        <Touchable
          aria-label={t('pin.deleteDigit')}
          disabled={disabled}
          onPress={onDelete}
          style={[styles.key, disabled && styles.disabled]}
        >
          <Icon name="backspace" color={palette.quietText} size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  digit: { fontFamily: fontFamilies.semiBold },
  disabled: { opacity: opacities.disabled },
});
