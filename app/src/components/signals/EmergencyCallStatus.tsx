import type { Alarm } from '@bavn/protocol';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatFirstName } from '../../i18n/formatName';
import { Pill } from '../common/Pill';

/** `null` if nobody has signalled a call. */
function formatCallers(t: TFunction, alarm: Alarm): string | null {
  const total = alarm.signals?.find(({ kind }) => kind === 'called_112');
  if (!total) {
    return null;
  }
  const { count } = total;
  if (count === 1 && alarm.sentSignalKinds?.includes('called_112')) {
    return t('safety.signals.emergencyCall.own');
  }
  const helperSignals = alarm.role === 'sender' ? alarm.helperSignals : [];
  const caller = helperSignals?.find(({ kind }) => kind === 'called_112');
  return count === 1 && caller
    ? t('safety.signals.emergencyCall.named', {
        name: formatFirstName(t, caller.member.displayName),
      })
    : t('safety.signals.emergencyCall.counted', { count });
}

export function EmergencyCallStatus({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const callers = formatCallers(t, alarm);
  useAnnouncement(callers);
  return callers === null ? (
    <Pill
      tone="neutral"
      icon="phone-disabled"
      label={t('safety.signals.emergencyCall.none')}
    />
  ) : (
    <Pill tone="safe" icon="phone-in-talk" label={callers} />
  );
}
