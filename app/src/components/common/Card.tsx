import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

export function Card({ style, ...viewProps }: ViewProps) {
  const palette = usePalette();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: palette.card, borderColor: palette.line },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    padding: space.lg,
    gap: space.md,
  },
});
