import type { Plan } from '@bavn/protocol';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { billingApi } from '../../api/billingApi';
import {
  type PurchaseCommand,
  type PurchaseOutcome,
  purchasePlan,
  restorePurchase,
} from '../../services/billing/purchases';
import { useAppDispatch } from '../../store/hooks';
import { space } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { QueryStatus } from '../common/QueryStatus';
import { RadioCard } from '../common/RadioCard';
import { PurchaseTerms } from './PurchaseTerms';

type Action = 'purchase' | 'restore';
type PurchaseFailure = Exclude<PurchaseOutcome, 'subscribed' | 'dismissed'>;

/** The store's plans, with purchase and restore. A success changes the member in the session. */
export function PurchaseForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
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

  return (
    <>
      {renderOffers()}
      <View style={styles.actions}>
        <PurchaseTerms />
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
        <Button
          variant="outlined"
          label={t('billing.restore')}
          busy={pendingAction === 'restore'}
          disabled={pendingAction === 'purchase'}
          onPress={() => void runAction('restore', restorePurchase())}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto', gap: space.md },
});
