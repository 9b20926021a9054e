import type { Alarm } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { formatFirstName } from '../../i18n/formatName';
import { Callout } from '../common/Callout';

interface Props {
  alarm: Pick<Alarm, 'sender' | 'duressAt'>;
}

export function DuressWarning({ alarm: { sender, duressAt } }: Props) {
  const { t } = useTranslation();
  if (duressAt === undefined) {
    return null;
  }
  return (
    <Callout
      announced
      tone="danger"
      icon="warning"
      title={t('duress.warning.title', {
        name: formatFirstName(t, sender.displayName),
      })}
      message={t('duress.warning.message')}
    />
  );
}
