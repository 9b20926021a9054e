import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DoneButton } from '../../components/common/DoneButton';
import { StatusMessage } from '../../components/common/StatusMessage';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { ReportButton } from '../../components/safety/ReportButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatShortName } from '../../i18n/formatName';
import { formatClockTime } from '../../i18n/formatTime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type EndedAlarm, endNoticeRead } from '../../store/slices/alarmsSlice';
import { ExpiredAlarmView } from './ExpiredAlarmView';

export function EndedAlarmView({ alarm }: { alarm: EndedAlarm }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(state => state.device.isForeground);
  const isVisible = useIsFocused() && isForeground;
  const message = t(`alarm.end.messages.${alarm.state}`, {
    name: formatShortName(t, alarm.sender.displayName),
    time: formatClockTime(t, alarm.endedAt),
  });
  useAnnouncement(message);

  useEffect(() => {
    if (isVisible && alarm.noticeStatus !== 'read') {
      dispatch(endNoticeRead(alarm.id));
    }
  }, [alarm.id, alarm.noticeStatus, dispatch, isVisible]);

  if (alarm.state === 'expired') {
    return <ExpiredAlarmView alarm={alarm} message={message} />;
  }
  return (
    <Screen header={<TitleBar />} footer={<DoneButton />}>
      <StatusMessage
        icon="check"
        tone="safe"
        title={t('alarm.end.title')}
        message={message}
      />
      <ReportButton alarmId={alarm.id} sender={alarm.sender} />
    </Screen>
  );
}
