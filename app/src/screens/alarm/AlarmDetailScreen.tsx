import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { DoneButton } from '../../components/common/DoneButton';
import { QueryStatus } from '../../components/common/QueryStatus';
import { StatusMessage } from '../../components/common/StatusMessage';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { useFetchOnMount } from '../../hooks/useFetchOnMount';
import type { ScreenProps } from '../../navigation/routes';
import { fetchAlarm } from '../../services/alarm/alarmCommands';
import { useAppSelector } from '../../store/hooks';
import {
  selectActiveAlarmIdOfSender,
  selectAlarmSummary,
  selectEndedAlarm,
} from '../../store/selectors/alarmSelectors';
import { EndedAlarmView } from './EndedAlarmView';
import { ReceivedAlarmView } from './ReceivedAlarmView';

export function AlarmDetailScreen({
  navigation,
  route,
}: ScreenProps<'AlarmDetail'>) {
  const { alarmId } = route.params;
  const { t } = useTranslation();
  const alarm = useAppSelector(
    state => selectAlarmSummary(state, alarmId),
    shallowEqual,
  );
  const endedAlarm = useAppSelector(state => selectEndedAlarm(state, alarmId));
  const query = useFetchOnMount(fetchAlarm, alarmId);
  const newerAlarmId = useAppSelector(
    state =>
      endedAlarm && selectActiveAlarmIdOfSender(state, endedAlarm.sender.id),
  );

  // "You do not need to go" is false once the sender has raised a new alarm.
  useEffect(() => {
    if (newerAlarmId) {
      navigation.setParams({ alarmId: newerAlarmId });
    }
  }, [navigation, newerAlarmId]);

  if (endedAlarm) {
    return <EndedAlarmView alarm={endedAlarm} />;
  }
  if (alarm) {
    return <ReceivedAlarmView alarm={alarm} />;
  }
  const isUnavailable = query.error?.code === 'not_found' || query.isSuccess;
  return (
    <Screen
      header={<TitleBar title={t('alarm.detail.title')} />}
      footer={isUnavailable && <DoneButton />}
    >
      {isUnavailable ? (
        <StatusMessage
          icon="notifications-off"
          tone="neutral"
          title={t('alarm.detail.unavailableTitle')}
          message={t('alarm.detail.unavailableMessage')}
        />
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}
