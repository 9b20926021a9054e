import type { Helper } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatFacts } from '../../i18n/formatList';
import { formatSubjectName } from '../../i18n/formatName';
import { formatClockTime } from '../../i18n/formatTime';
import { useAppSelector } from '../../store/hooks';
import { usePalette } from '../../theme/usePalette';
import { Text } from '../common/Text';

/** The helper's newest signal on the member's own alarm. */
export function HelperSignalText({ helper }: { helper: Helper }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const signal = useAppSelector(state =>
    state.sos.alarm?.helperSignals?.find(
      ({ member }) => member.id === helper.id,
    ),
  );
  const text = signal && t(`safety.signals.kinds.${signal.kind}`);
  useAnnouncement(
    text ? `${formatSubjectName(t, helper.displayName)}: ${text}` : null,
  );
  if (!signal) {
    return null;
  }
  const tone = signal.kind === 'cannot_find' ? 'caution' : 'info';
  return (
    <Text variant="detailStrong" color={palette[tone].foreground}>
      {formatFacts(
        t('safety.signals.quote', { text }),
        formatClockTime(t, signal.sentAt),
      )}
    </Text>
  );
}
