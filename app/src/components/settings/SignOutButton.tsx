import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { formatAccountFailure } from '../../i18n/formatAccountFailure';
import { signOut } from '../../services/session/signOut';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../layout/ConfirmSheet';

function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { runCommand, isPending, failure } = useCommand();
  return (
    <ConfirmSheet
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t('settings.signOut.action')}
      busy={isPending}
      errorMessage={failure ? formatAccountFailure(t, failure) : undefined}
      onConfirm={() => runCommand(signOut())}
      onClose={onClose}
    />
  );
}

export function SignOutButton() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        icon="logout"
        label={t('settings.signOut.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
