import {
  isPositionStale,
  type Position,
  type TrackingMode,
} from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDistance } from '../../i18n/formatDistance';
import { formatAge, formatDuration } from '../../i18n/formatTime';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { usePalette } from '../../theme/usePalette';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';

interface Props {
  /** `at` is server time. */
  position: Position;
  mode: TrackingMode;
}

/** "Within 12 m · 3 seconds ago", in the caution color once stale. */
export function PositionAgeText({ position, mode }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const ageMs = useServerTime() - Date.parse(position.at);
  const isStale = isPositionStale(ageMs, mode);
  return (
    <Text
      variant="detail"
      color={isStale ? palette.caution.foreground : undefined}
    >
      {t(isStale ? 'map.stalePosition' : 'map.accuracyAndAge', {
        accuracy: formatDistance(t, position.accuracyM),
        age: formatAge(t, ageMs),
      })}
    </Text>
  );
}

/** "Live", or the position's age once stale or offline. */
export function PositionAgePill({ position, mode }: Props) {
  const { t } = useTranslation();
  const ageMs = useServerTime() - Date.parse(position.at);
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline || isPositionStale(ageMs, mode) ? (
    <Pill tone="caution" icon="schedule" label={formatDuration(t, ageMs)} />
  ) : (
    <Pill tone="safe" icon="circle" label={t('map.live')} />
  );
}
