import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Text } from '../common/Text';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  primaryAction?: 'confirm' | 'cancel';
  onConfirm: () => void;
  onClose: () => void;
  busy?: boolean;
  errorMessage?: string;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  primaryAction = 'confirm',
  onConfirm,
  onClose,
  busy,
  errorMessage,
  children,
}: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {errorMessage !== undefined && (
            <Callout announced message={errorMessage} />
          )}
          <Button
            variant={primaryAction === 'confirm' ? 'primary' : 'outlined'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
          <Button
            variant={primaryAction === 'cancel' ? 'primary' : 'outlined'}
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
          />
        </>
      }
    >
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}
