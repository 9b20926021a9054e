import { DAY_MS } from '@bavn/protocol';
import { getEntitlement } from '../../../src/services/billing/entitlement';
import {
  purchasePlan,
  restorePurchase,
} from '../../../src/services/billing/purchases';
import { createTimestamp, launchScenario } from '../../support/alarmScenario';
import {
  createFakeBilling,
  expiredMember,
  subscribedMember,
} from '../../support/billing';
import { createErrorResponse } from '../../support/fakeHttpServer';
import { member } from '../../support/fixtures';

const ROUTE = 'PUT /me/subscription';

async function launchExpired() {
  const billing = createFakeBilling();
  const scenario = await launchScenario({
    member: expiredMember,
    ports: { billing },
  });
  const getStatus = () =>
    scenario.getState().session.member.subscription.status;
  return { ...scenario, billing, getStatus };
}

test.each([
  ['purchase_invalid', 'invalid'],
  ['purchase_in_use', 'inUse'],
  ['unavailable', 'unconfirmed'],
])(
  'the server error %s is the outcome %s, and keeps the status',
  async (code, expectedOutcome) => {
    const app = await launchExpired();
    app.http.setHandler(ROUTE, () => createErrorResponse(code));
    expect(await app.dispatch(purchasePlan('yearly'))).toBe(expectedOutcome);
    expect(app.getStatus()).toBe('expired');
  },
);

test('a dismissed store dialog sends nothing', async () => {
  const app = await launchExpired();
  app.billing.purchase.mockResolvedValue(null);
  expect(await app.dispatch(purchasePlan('yearly'))).toBe('dismissed');
  expect(app.http.getRequestBodies(ROUTE)).toEqual([]);
});

test('restoring a lapsed purchase is not a success', async () => {
  const app = await launchExpired();
  app.billing.restore.mockResolvedValue({ proof: 'lapsed-proof' });
  app.http.setHandler(ROUTE, () => expiredMember);
  expect(await app.dispatch(restorePurchase())).toBe('notFound');
});

test('a proof that did not reach the server is sent on reconnect', async () => {
  const app = await launchExpired();
  expect(await app.dispatch(purchasePlan('yearly'))).toBe('unconfirmed');
  app.billing.status.mockResolvedValue({ proof: 'store-proof' });
  app.http.setHandler(ROUTE, () => subscribedMember);
  await app.openSocket();
  expect(app.getStatus()).toBe('active');
});

test.each([
  ['trial', 8, null, { status: 'trial', needsAttention: false }],
  ['trial', 7, null, { status: 'trial', needsAttention: true }],
  ['trial', 0, null, { status: 'expired', needsAttention: true }],
  ['active', -90, -1, { status: 'active', needsAttention: false }],
  ['cancelled', -90, 3, { status: 'cancelled', needsAttention: true }],
  ['cancelled', 60, 3, { remainingDayCount: 60, needsAttention: false }],
])(
  '%s, with %s trial days and %s paid days left, is %j',
  (status, trialDays, paidDays, expected) => {
    const renewsAt =
      paidDays === null ? null : createTimestamp(paidDays * DAY_MS);
    const storedMember = {
      ...member,
      trialEndsAt: createTimestamp(trialDays * DAY_MS),
      subscription: { status, plan: null, renewsAt },
    };
    expect(getEntitlement(storedMember, Date.now())).toMatchObject(expected);
  },
);
