import { useTranslation } from 'react-i18next';
import { PinEntry } from '../../components/pin/PinEntry';
import { cancelAlarm } from '../../services/alarm/sosCommands';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function CancelAlarmScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const alarmId = useAppSelector(state => state.sos.attempt?.alarmId);
  if (!alarmId) {
    return null;
  }
  return (
    <PinEntry
      title={t('alarm.cancel.title')}
      message={t('alarm.cancel.message')}
      submitLabel={t('alarm.cancel.submit')}
      offlineMessage={t('alarm.cancel.offline')}
      onSubmit={pin => dispatch(cancelAlarm(alarmId, pin))}
    />
  );
}
