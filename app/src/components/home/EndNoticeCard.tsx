import { useTranslation } from 'react-i18next';
import { formatShortName } from '../../i18n/formatName';
import { formatClockTime } from '../../i18n/formatTime';
import { useAppDispatch } from '../../store/hooks';
import { type EndedAlarm, endNoticeRead } from '../../store/slices/alarmsSlice';
import { SlotCard, type SlotCardLayout } from './SlotCard';

interface Props extends SlotCardLayout {
  alarm: EndedAlarm;
  onPress: () => void;
}

/** An expired alarm's card clears only by opening it, since the sender may be missing. */
export function EndNoticeCard({ alarm, isNarrow, onPress }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isExpired = alarm.state === 'expired';
  const titleKey = isExpired ? 'expiredCardTitle' : 'cardTitle';
  return (
    <SlotCard
      icon={isExpired ? 'timer-off' : 'check'}
      tone={isExpired ? 'caution' : 'safe'}
      title={t(`alarm.end.${titleKey}`, {
        name: formatShortName(t, alarm.sender.displayName),
      })}
      detail={t(`alarm.end.reasons.${alarm.state}`, {
        time: formatClockTime(t, alarm.endedAt),
      })}
      wrappingText="title"
      isNarrow={isNarrow}
      onPress={onPress}
      onDismiss={
        isExpired ? undefined : () => dispatch(endNoticeRead(alarm.id))
      }
    />
  );
}
