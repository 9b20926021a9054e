import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectOwnAlarm } from '../../store/slices/sosSlice';
import { space } from '../../theme/metrics';
import { Pill } from '../common/Pill';
import { EmergencyCallStatus } from './EmergencyCallStatus';

/** Counts her own signals rather than listing them, so that the helpers stay in view. */
export function OwnAlarmSignals() {
  const { t } = useTranslation();
  const alarm = useAppSelector(selectOwnAlarm);
  const count = alarm?.sentSignalKinds?.length ?? 0;
  return (
    alarm && (
      <View style={styles.pills}>
        <EmergencyCallStatus alarm={alarm} />
        {count > 0 && (
          <Pill icon="check" label={t('safety.signals.sentCount', { count })} />
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
