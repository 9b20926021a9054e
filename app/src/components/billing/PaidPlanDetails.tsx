import { useTranslation } from 'react-i18next';
import { FactList } from '../settings/FactList';

export function PaidPlanDetails() {
  const { t } = useTranslation();
  return (
    <FactList
      facts={[
        { icon: 'campaign', text: t('billing.included.alarm') },
        { icon: 'videocam', text: t('billing.included.recording') },
        { icon: 'directions-walk', text: t('billing.included.walk') },
      ]}
    />
  );
}
