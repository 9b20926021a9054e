import { useTranslation } from 'react-i18next';
import { Text } from '../common/Text';
import { useStorefront } from './useStorefront';

export function PurchaseTerms() {
  const { t } = useTranslation();
  const { storeName } = useStorefront();
  return (
    <Text variant="caption" centered>
      {t('billing.renewalTerms', { storeName })}
    </Text>
  );
}
