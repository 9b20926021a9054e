import type { Plan } from '@bavn/protocol';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { billingApi } from '../../api/billingApi';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import {
  type PurchaseCommand,
  type PurchaseOutcome,
  purchasePlan,
  restorePurchase,
} from '../../services/billing/purchases';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { QueryStatus } from '../common/QueryStatus';
import { RadioCard } from '../common/RadioCard';
import { Screen } from '../layout/Screen';
import { PurchaseTerms } from './PurchaseTerms';

type Action = 'purchase' | 'restore';
type PurchaseFailure = Exclude<PurchaseOutcome, 'subscribed' | 'dismissed'>;

interface Props {
  header: ReactNode;
  /** Shown above the plans. */
  children: ReactNode;
}

/** A whole screen: the store's plans, with purchase and restore. A success changes the member in the session. */
export function PurchaseForm({ header, children }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactScreen();
  const offersQuery = billingApi.useGetPlanOffersQuery();
  const [chosenPlan, setChosenPlan] = useState<Plan>();
  const [pendingAction, setPendingAction] = useState<Action | null>(null);
  const [failure, setFailure] = useState<PurchaseFailure | null>(null);
  const selectedPlan = chosenPlan ?? offersQuery.data?.[0]?.plan;

  async function runAction(action: Action, command: PurchaseCommand) {
    setFailure(null);
    setPendingAction(action);
    const outcome = await dispatch(command);
    setPendingAction(null);
    if (outcome !== 'subscribed' && outcome !== 'dismissed') {
      setFailure(outcome);
    }
  }

  function renderOffers(): ReactNode {
    if (offersQuery.data) {
      return offersQuery.data.map(({ plan, localizedPrice }) => (
        <RadioCard
          key={plan}
          title={t(`billing.plans.${plan}.title`)}
          detail={t(`billing.plans.${plan}.detail`)}
          trailing={localizedPrice}
          isSelected={plan === selectedPlan}
          onSelect={() => setChosenPlan(plan)}
        />
      ));
    }
    if (!offersQuery.error) {
      return <QueryStatus query={offersQuery} />;
    }
    return (
      <Callout
        announced
        icon="cloud-off"
        message={t('billing.storeUnreachable')}
      >
        <Button
          variant="outlined"
          size="small"
          label={t('common.retry')}
          busy={offersQuery.isFetching}
          onPress={() => void offersQuery.refetch()}
        />
      </Callout>
    );
  }

  const restoreButton = (
    <Button
      variant="outlined"
      label={t('billing.restore')}
      busy={pendingAction === 'restore'}
      disabled={pendingAction === 'purchase'}
      onPress={() => void runAction('restore', restorePurchase())}
    />
  );
  // A short screen pins only one button.
  const isRestorePinned = !isCompact || !selectedPlan;
  return (
    <Screen
      header={header}
      footer={
        <>
          {failure && (
            <Callout announced message={t(`billing.failure.${failure}`)} />
          )}
          {selectedPlan && (
            <Button
              label={t('billing.subscribe')}
              busy={pendingAction === 'purchase'}
              disabled={pendingAction === 'restore'}
              onPress={() =>
                void runAction('purchase', purchasePlan(selectedPlan))
              }
            />
          )}
          {isRestorePinned && restoreButton}
        </>
      }
    >
      {children}
      {renderOffers()}
      <View style={styles.terms}>
        <PurchaseTerms />
      </View>
      {!isRestorePinned && restoreButton}
    </Screen>
  );
}

const styles = StyleSheet.create({ terms: { marginTop: 'auto' } });
