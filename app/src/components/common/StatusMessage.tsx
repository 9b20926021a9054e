import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../theme/fontScaleLimits';
import { space } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Actions shown below the message. */
  children?: ReactNode;
}

/** A centered empty, error or result state that fills the free space. */
export function StatusMessage({ icon, tone, title, message, children }: Props) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.container, hasLargeText && styles.fullWidth]}>
      <IconTile hero icon={icon} tone={tone} />
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      <Text variant="detail" centered>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  fullWidth: { paddingHorizontal: 0 },
});
