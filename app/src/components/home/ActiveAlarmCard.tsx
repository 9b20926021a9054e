import { getDistanceM, type ReceivedAlarm } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDistance } from '../../i18n/formatDistance';
import { formatFacts } from '../../i18n/formatList';
import { formatShortName } from '../../i18n/formatName';
import { formatShortAge } from '../../i18n/formatTime';
import { useAppSelector } from '../../store/hooks';
import { isHelpingState } from '../../store/selectors/alarmSelectors';
import { selectLatestFix } from '../../store/slices/ownPositionSlice';
import { SlotCard, type SlotCardLayout } from './SlotCard';

interface Props extends SlotCardLayout {
  alarm: ReceivedAlarm;
  /** Announces the title to screen readers if notifications, which otherwise do, are off. */
  announced?: boolean;
  onPress: () => void;
}

export function ActiveAlarmCard({
  alarm,
  announced,
  isNarrow,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const fix = useAppSelector(selectLatestFix);
  const ageMs = useServerTime() - Date.parse(alarm.startedAt);
  const { lastLocation, goingCount } = alarm;
  const isDeclined = alarm.response.state === 'declined';
  const isHelping = isHelpingState(alarm.response.state);
  const distance =
    fix && lastLocation && formatDistance(t, getDistanceM(fix, lastLocation));
  const facts = formatFacts(
    isHelping && t('home.alarmCard.helping'),
    distance && t('alarm.distanceAway', { distance }),
    !isHelping && formatShortAge(t, ageMs),
    !isHelping &&
      goingCount > 0 &&
      t('alarm.goingCount', { count: goingCount }),
  );
  const title = t(
    alarm.duressAt ? 'duress.warning.title' : 'home.alarmCard.title',
    { name: formatShortName(t, alarm.sender.displayName) },
  );
  const areNotificationsOff = useAppSelector(
    ({ permissions: { statuses } }) =>
      statuses !== null && statuses.notifications !== 'granted',
  );
  useAnnouncement(announced && areNotificationsOff ? title : null);
  return (
    <SlotCard
      icon="campaign"
      tone={isDeclined ? 'neutral' : 'danger'}
      title={title}
      detail={isDeclined ? t('home.alarmCard.declined') : facts}
      wrappingText="title"
      isNarrow={isNarrow}
      onPress={onPress}
    />
  );
}
