import { StyleSheet, View } from 'react-native';
import { radii, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  trailing?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioCard({
  title,
  detail,
  trailing,
  isSelected,
  onSelect,
}: Props) {
  const { card, action, line, quietText } = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.card,
        { backgroundColor: card, borderColor: isSelected ? action : line },
      ]}
    >
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        color={isSelected ? action : quietText}
      />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          {detail !== undefined && <Text variant="detail">{detail}</Text>}
        </View>
        {trailing !== undefined && <Text variant="heading">{trailing}</Text>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.card,
    borderWidth: 2,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
