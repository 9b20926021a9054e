import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, space } from '../../theme/metrics';
import { brandColors, type Tone } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Fits three lines of text. */
export const SLOT_CARD_HEIGHT = 76;

export interface SlotCardLayout {
  /** Leaves out the icons, so that the text fits a narrow card. */
  isNarrow: boolean;
}

interface Props extends SlotCardLayout {
  icon: IconName;
  /** `danger` fills the card. */
  tone: Tone;
  title: string;
  detail?: string;
  /** The text that may take two lines. */
  wrappingText: 'title' | 'detail';
  onPress?: () => void;
  onDismiss?: () => void;
  /** A button that replaces the icons. */
  action?: ReactElement;
}

export function SlotCard({
  icon,
  tone,
  title,
  detail,
  wrappingText,
  isNarrow,
  onPress,
  onDismiss,
  action,
}: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isFilled = tone === 'danger';
  const textColor = isFilled ? brandColors.white : undefined;
  const hasIcons = !isNarrow && !action;
  const content = (
    <>
      {hasIcons && <IconTile icon={icon} tone={tone} inverse={isFilled} />}
      <View style={styles.texts}>
        <Text
          variant="label"
          color={
            !hasIcons && tone === 'caution'
              ? palette.caution.foreground
              : textColor
          }
          numberOfLines={wrappingText === 'title' ? 2 : 1}
        >
          {title}
        </Text>
        {detail !== undefined && (
          <Text
            variant="detail"
            color={textColor}
            numberOfLines={wrappingText === 'detail' ? 2 : 1}
          >
            {detail}
          </Text>
        )}
      </View>
      {onPress && !onDismiss && hasIcons && (
        <Icon name="chevron-right" color={textColor ?? palette.quietText} />
      )}
    </>
  );
  const contentStyle = [styles.content, onDismiss && styles.besideDismiss];
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: palette.card, borderColor: palette.line },
        isFilled && styles.filled,
      ]}
    >
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.close')}
          color={palette.quietText}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    minHeight: SLOT_CARD_HEIGHT,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  filled: { backgroundColor: brandColors.sos, borderColor: brandColors.sos },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  action: { justifyContent: 'center', paddingRight: space.md },
  besideDismiss: { paddingRight: 0 },
  texts: { flex: 1, paddingVertical: space.xs },
});
