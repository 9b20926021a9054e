import { StyleSheet } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
}

export function IconButton({ icon, label, onPress, color }: Props) {
  const palette = usePalette();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color ?? palette.text} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
