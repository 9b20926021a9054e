import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Text } from '../common/Text';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  busy?: boolean;
  errorMessage?: string;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  busy,
  errorMessage,
}: Props) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{message}</Text>
      {errorMessage !== undefined && (
        <Callout announced message={errorMessage} />
      )}
      <Button label={confirmLabel} busy={busy} onPress={onConfirm} />
      <Button variant="outlined" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
