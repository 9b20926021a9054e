import type { Helper } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { formatFailure } from '../../i18n/formatFailure';
import { confirmContact } from '../../services/alarm/alarmCommands';
import { Callout } from '../common/Callout';
import { ConfirmSheet } from '../layout/ConfirmSheet';

interface Props {
  alarmId: string;
  helper: Helper;
  onClose: () => void;
}

/** A confirmation cannot be undone and the list reorders as helpers move, so it names the helper first. */
export function ConfirmHelperSheet({ alarmId, helper, onClose }: Props) {
  const { t } = useTranslation();
  const { runCommand, isPending, failure } = useCommand();
  const messageKey =
    helper.state === 'arrived' ? 'confirmEndsMessage' : 'confirmMessage';
  return (
    <ConfirmSheet
      title={t('alarm.helper.confirmTitle')}
      message={t(`alarm.helper.${messageKey}`, {
        name: helper.displayName ?? t('alarm.helper.unnamed'),
      })}
      confirmLabel={t('alarm.helper.confirmAnswer')}
      cancelLabel={t('alarm.helper.notYet')}
      busy={isPending}
      errorMessage={
        failure
          ? `${t('alarm.cancel.stillActive')} ${formatFailure(t, failure)}`
          : undefined
      }
      onConfirm={() => runCommand(confirmContact(alarmId, helper.id), onClose)}
      onClose={onClose}
    >
      {helper.helperCode !== null && (
        <Callout
          tone="info"
          icon="password"
          message={t('alarm.helper.code', { code: helper.helperCode })}
        />
      )}
    </ConfirmSheet>
  );
}
