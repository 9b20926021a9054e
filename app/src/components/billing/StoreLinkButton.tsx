import { useTranslation } from 'react-i18next';
import { useExternalLink } from '../../hooks/useExternalLink';
import { useStorefront } from '../../hooks/useStorefront';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

/** Only the store can cancel, change or resume a subscription. */
export function StoreLinkButton({ action }: { action: 'cancel' | 'resume' }) {
  const { t } = useTranslation();
  const { storeName, subscriptionsUrl } = useStorefront();
  const { openUrl, errorMessage } = useExternalLink();
  return (
    <>
      <Button
        variant="outlined"
        icon="open-in-new"
        label={t(`billing.storeLink.${action}`, { storeName })}
        onPress={() => openUrl(subscriptionsUrl)}
      />
      {errorMessage !== null && <Callout announced message={errorMessage} />}
    </>
  );
}
