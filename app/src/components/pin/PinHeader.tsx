import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectAppPhase } from '../../navigation/selectAppPhase';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';

/** PIN screens cover Active Alarm, so their header shows that the alarm is running. */
export function PinHeader({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  const isInAlarm = useAppSelector(selectAppPhase) === 'ownAlarm';
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
      {isInAlarm && (
        <Pill tone="danger" icon="circle" label={t('pin.alarmRunning')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.xs,
    paddingRight: space.lg,
  },
});
