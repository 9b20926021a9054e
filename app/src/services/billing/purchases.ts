import type { Plan } from '@bavn/protocol';
import { billingApi } from '../../api/billingApi';
import { toRequestFailure } from '../../api/requestFailure';
import { sendRequest } from '../../api/sendRequest';
import type { Billing, StorePurchase } from '../../ports/billing';
import type { AppThunk } from '../../store/createRuntime';
import { memberReceived } from '../../store/slices/sessionSlice';

export type PurchaseOutcome =
  | 'subscribed'
  | 'dismissed'
  | 'notFound'
  | 'storeFailed'
  | 'invalid'
  | 'inUse'
  | 'unconfirmed';

export type PurchaseCommand = AppThunk<Promise<PurchaseOutcome>>;

function submitProof({ proof }: StorePurchase): PurchaseCommand {
  return async dispatch => {
    try {
      const member = await dispatch(
        sendRequest(billingApi.endpoints.submitPurchase, { proof }),
      );
      dispatch(memberReceived(member));
      const { status } = member.subscription;
      return status === 'active' || status === 'cancelled'
        ? 'subscribed'
        : 'notFound';
    } catch (error) {
      switch (toRequestFailure(error).code) {
        case 'purchase_invalid':
          return 'invalid';
        case 'purchase_in_use':
          return 'inUse';
        default:
          return 'unconfirmed';
      }
    }
  };
}

/** Sends the proof that `callStore` returns to the server, which alone sets the status. */
function redeemStorePurchase(
  callStore: (billing: Billing) => Promise<StorePurchase | null>,
  emptyOutcome: PurchaseOutcome,
): PurchaseCommand {
  return async (dispatch, _getState, { ports: { billing } }) => {
    if (!billing) {
      return 'storeFailed';
    }
    try {
      const purchase = await callStore(billing);
      return purchase ? await dispatch(submitProof(purchase)) : emptyOutcome;
    } catch {
      return 'storeFailed';
    }
  };
}

export function purchasePlan(plan: Plan): PurchaseCommand {
  return redeemStorePurchase(billing => billing.purchase(plan), 'dismissed');
}

export function restorePurchase(): PurchaseCommand {
  return redeemStorePurchase(billing => billing.restore(), 'notFound');
}

export function syncPurchase(): PurchaseCommand {
  return redeemStorePurchase(billing => billing.status(), 'notFound');
}
