import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../theme/fontScaleLimits';
import { radii, space } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Announces `message` to screen readers, for the result of an action. */
  announced?: boolean;
  /** Actions shown below the message. */
  children?: ReactNode;
}

export function Callout({
  message,
  title,
  tone = 'caution',
  icon = 'error',
  announced = false,
  children,
}: Props) {
  const { tint, foreground } = usePalette()[tone];
  const hasLargeText = useHasLargeText();
  useAnnouncement(announced ? message : null);
  return (
    <View style={[styles.callout, { backgroundColor: tint }]}>
      <View style={styles.row}>
        {!hasLargeText && <Icon name={icon} color={foreground} size={20} />}
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="detailStrong" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="detail" color={foreground}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
});
