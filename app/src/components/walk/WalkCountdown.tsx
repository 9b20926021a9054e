import { useTranslation } from 'react-i18next';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { useServerTime } from '../../hooks/useServerTime';
import { formatFacts } from '../../i18n/formatList';
import { formatClockTime, formatEstimate } from '../../i18n/formatTime';
import type { WalkSummary } from '../../store/selectors/walkSelectors';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../common/Text';

/** The time left, the arrival time and the deadline. */
export function WalkCountdown({ walk }: { walk: WalkSummary }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isCompact = useIsCompactScreen();
  // The clock offset is approximate, so the start bounds the time left.
  const remainingMs =
    Date.parse(walk.etaAt) -
    Math.max(useServerTime(), Date.parse(walk.startedAt));
  const isLate = remainingMs < 0;
  const duration = formatEstimate(t, Math.abs(remainingMs));
  const willTellCircle = walk.state === 'active' && walk.followers.length > 0;
  return (
    <>
      <Text
        role="heading"
        variant={isLate || isCompact ? 'title' : 'display'}
        color={isLate ? palette.caution.foreground : undefined}
      >
        {t(isLate ? 'walk.active.late' : 'walk.active.remaining', { duration })}
      </Text>
      <Text variant="detailStrong" numberOfLines={1}>
        {walk.destination?.label ?? t('walk.mapPin')}
      </Text>
      <Text variant="detail">
        {formatFacts(
          t('walk.expectedAt', { time: formatClockTime(t, walk.etaAt) }),
          willTellCircle &&
            t('walk.times.circleTold', {
              time: formatClockTime(t, walk.overdueAt),
            }),
        )}
      </Text>
    </>
  );
}
