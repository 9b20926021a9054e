import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatShortName } from '../../i18n/formatName';
import { useAppDispatch } from '../../store/hooks';
import { sosResultDismissed } from '../../store/slices/sosSlice';
import type { SosResult } from '../../store/slices/sosState';
import { SlotCard, type SlotCardLayout } from './SlotCard';

interface Props extends SlotCardLayout {
  result: SosResult;
  onPress: () => void;
}

/** States how the member's own alarm ended. */
export function OwnResultCard({ result, isNarrow, onPress }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isExpired = result.state === 'expired';
  const title = t(`home.result.${isExpired ? 'expiredTitle' : 'endedTitle'}`);
  const helperName = result.helper?.displayName;
  useAnnouncement(title);
  return (
    <SlotCard
      icon={isExpired ? 'timer-off' : 'check'}
      tone={isExpired ? 'caution' : 'safe'}
      title={title}
      detail={
        helperName
          ? t('home.result.safeWith', { name: formatShortName(t, helperName) })
          : t(`home.result.${result.state}`)
      }
      wrappingText="detail"
      isNarrow={isNarrow}
      onPress={onPress}
      onDismiss={() => dispatch(sosResultDismissed())}
    />
  );
}
