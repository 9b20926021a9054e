import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useHasLargeText } from '../../theme/fontScaleLimits';
import { space } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { Avatar } from './Avatar';
import { VerifiedName } from './VerifiedName';

interface Props {
  displayName: string | null;
  tone: Tone;
  /** A `Pill`. */
  status: ReactNode;
  /** Shown below the name. */
  children: ReactNode;
}

/** Heads the sheet of another member's alarm or walk. */
export function MemberHeadline({ displayName, tone, status, children }: Props) {
  const isCompact = useIsCompactScreen();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {!isCompact && <Avatar displayName={displayName} tone={tone} />}
      <View style={hasLargeText ? styles.fullWidth : styles.fill}>
        <VerifiedName displayName={displayName} />
        {children}
      </View>
      {status}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  // A long status wraps below the name, which it would otherwise squeeze.
  fill: { flexGrow: 1, flexBasis: 160 },
  fullWidth: { width: '100%' },
});
