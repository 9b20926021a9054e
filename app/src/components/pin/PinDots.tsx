import { MIN_PIN_LENGTH } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

export function PinDots({ digitCount }: { digitCount: number }) {
  const { t } = useTranslation();
  const { action, quietText } = usePalette();
  const dotCount = Math.max(digitCount, MIN_PIN_LENGTH);
  return (
    <View
      accessible
      role="img"
      aria-label={t('pin.digitCount', { count: digitCount })}
      style={styles.row}
    >
      {Array.from({ length: dotCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index < digitCount
              ? { backgroundColor: action, borderColor: action }
              : { borderColor: quietText },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.lg },
  dot: { width: 16, height: 16, borderRadius: radii.round, borderWidth: 1.5 },
});
