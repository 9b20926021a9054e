import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencyCallCard } from '../../components/billing/EmergencyCallCard';
import { PurchaseForm } from '../../components/billing/PurchaseForm';
import { Text } from '../../components/common/Text';
import { TitleBar } from '../../components/layout/TitleBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRefreshedMember } from '../../hooks/useRefreshedMember';
import type { ScreenProps } from '../../navigation/routes';

/** Closes itself when the server reports access again. */
export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const member = useRefreshedMember();
  // The stored member may predate the refusal that opened this screen.
  const [memberAtMount] = useState(member);
  const hasAccess =
    member !== null &&
    member !== memberAtMount &&
    member.subscription.status !== 'expired';
  const plan = member?.subscription.plan;
  useAnnouncement(hasAccess ? t('billing.paywall.subscribed') : null);

  useEffect(() => {
    if (isFocused && hasAccess) {
      navigation.goBack();
    }
  }, [hasAccess, isFocused, navigation]);

  return (
    <PurchaseForm header={<TitleBar dismissal="close" />}>
      <EmergencyCallCard isAfterSos={route.params?.isAfterSos ?? false} />
      <Text role="heading" variant="title">
        {t(plan ? 'billing.paywall.planEnded' : 'billing.paywall.trialEnded')}
      </Text>
      <Text variant="detail">{t('billing.status.expired')}</Text>
    </PurchaseForm>
  );
}
