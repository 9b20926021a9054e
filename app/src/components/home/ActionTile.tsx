import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { radii, space } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  /** Colors the border and the detail, for something that is running. */
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A tile of Home's bottom slot. */
export function ActionTile({
  icon,
  tone,
  title,
  detail,
  isHighlighted,
  onPress,
}: Props) {
  const palette = usePalette();
  const isCompact = useIsCompactScreen();
  const highlightColor = isHighlighted ? palette[tone].foreground : undefined;
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.tile,
        isCompact && styles.compact,
        {
          backgroundColor: palette.card,
          borderColor: highlightColor ?? palette.line,
        },
      ]}
    >
      {!isCompact && <IconTile icon={icon} tone={tone} />}
      <View>
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Text
          variant={isCompact ? 'caption' : 'detail'}
          color={highlightColor}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  compact: { paddingLeft: space.md },
});
