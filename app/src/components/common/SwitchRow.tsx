import { StyleSheet, View } from 'react-native';
import { radii, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ label, isOn, onChange }: Props) {
  const { action, onAction, line, quietText } = usePalette();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? action : line },
        ]}
      >
        <View
          style={[
            styles.thumb,
            { backgroundColor: isOn ? onAction : quietText },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radii.round },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radii.round },
});
