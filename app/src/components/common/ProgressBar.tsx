import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: Props) {
  const palette = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: palette.line }]}
    >
      <View
        style={[
          styles.track,
          { width: `${percent}%`, backgroundColor: palette.action },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.round },
});
