import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatFacts } from '../../i18n/formatList';
import { useAppSelector } from '../../store/hooks';
import { selectSenderPosition } from '../../store/selectors/senderSelectors';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../common/Text';

function useAlarmCount(name: 'alertedCount' | 'reachedCount' | 'goingCount') {
  return useAppSelector(state => state.sos.alarm?.[name] ?? 0);
}

/** Who is coming, how many were alerted, and how many devices confirmed receipt. */
export function ResponseSummary({ isCallAdvised }: { isCallAdvised: boolean }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const alertedCount = useAlarmCount('alertedCount');
  const reachedCount = useAlarmCount('reachedCount');
  const goingCount = useAlarmCount('goingCount');
  const hasPosition = useAppSelector(
    state => selectSenderPosition(state) !== null,
  );

  function getTitle() {
    if (goingCount > 0) {
      return t('alarm.active.going', { count: goingCount });
    }
    if (alertedCount === 0) {
      return t('alarm.active.nobodyAlerted');
    }
    return t(`alarm.active.${isCallAdvised ? 'nobodyComing' : 'waiting'}`);
  }

  const title = getTitle();
  useAnnouncement(title);
  return (
    <View>
      <Text
        role="heading"
        variant="heading"
        color={isCallAdvised ? palette.danger.foreground : undefined}
      >
        {title}
      </Text>
      <Text variant="detail">
        {alertedCount === 0
          ? t(`alarm.active.${hasPosition ? 'stillLooking' : 'needsPosition'}`)
          : formatFacts(
              t('alarm.active.alerted', { count: alertedCount }),
              t('alarm.active.reached', { count: reachedCount }),
            )}
      </Text>
    </View>
  );
}
