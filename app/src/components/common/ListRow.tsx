import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../theme/fontScaleLimits';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** An `IconTile` or an `Avatar`. */
  leading?: ReactElement;
  title: string | ReactElement;
  detail?: string;
  /** Replaces the chevron of a pressable row, which must not nest a control. */
  trailing?: string | ReactElement;
  /** A control or `Pill` at the end of the row. Large text moves it below the texts. */
  accessory?: ReactElement;
  onPress?: () => void;
}

export function ListRow({
  leading,
  title,
  detail,
  trailing,
  accessory,
  onPress,
}: Props) {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          {typeof title === 'string' ? (
            <Text variant="label">{title}</Text>
          ) : (
            title
          )}
          {detail !== undefined && <Text variant="detail">{detail}</Text>}
          {hasLargeText && accessory && (
            <View style={styles.stackedAccessory}>{accessory}</View>
          )}
        </View>
        {typeof trailing === 'string' && (
          <Text variant="detail">{trailing}</Text>
        )}
      </View>
      {!hasLargeText && accessory}
      {typeof trailing === 'object' && trailing}
      {onPress && trailing === undefined && (
        <Icon name="chevron-right" color={palette.quietText} />
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  // A trailing text wraps below the title when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  stackedAccessory: { alignItems: 'flex-start', marginTop: space.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
});
