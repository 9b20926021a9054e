import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { SignalButton } from './SignalButton';

interface Props {
  alarmId: string | undefined;
  size?: 'small' | 'regular';
  /** The button beside "Signal". */
  children: ReactNode;
}

export function SignalActionRow({ alarmId, size, children }: Props) {
  return (
    <View style={styles.row}>
      {alarmId !== undefined && <SignalButton alarmId={alarmId} size={size} />}
      <View style={styles.otherAction}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  otherAction: { flex: 1 },
});
