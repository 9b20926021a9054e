import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmergencyCallCard } from '../../components/billing/EmergencyCallCard';
import { PurchaseForm } from '../../components/billing/PurchaseForm';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectIsExpiryConfirmed } from '../../store/slices/sosSlice';

/** Closes itself when the server reports access again. */
export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isExpired = useAppSelector(selectIsExpiryConfirmed);
  const plan = useAppSelector(state => state.session.member?.subscription.plan);
  useAnnouncement(isExpired ? null : t('billing.paywall.subscribed'));

  useEffect(() => {
    if (isFocused && !isExpired) {
      navigation.goBack();
    }
  }, [isExpired, isFocused, navigation]);

  return (
    <Screen header={<TitleBar dismissal="close" />}>
      <EmergencyCallCard isAfterSos={route.params?.isAfterSos ?? false} />
      <Text role="heading" variant="title">
        {t(plan ? 'billing.paywall.planEnded' : 'billing.paywall.trialEnded')}
      </Text>
      <Text variant="detail">{t('billing.status.expired')}</Text>
      <PurchaseForm />
    </Screen>
  );
}
