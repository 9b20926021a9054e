import { randomUUID } from 'node:crypto';
import type { Plan } from '@bavn/protocol';
import type { Database } from '@bavn/server/src/db/database';
import type {
  Clock,
  PurchaseVerifier,
  VerifiedPurchase,
} from '@bavn/server/src/dependencies';
import { RequestError } from '@bavn/server/src/http/RequestError';
import { sql } from 'kysely';
import type { StoreMode } from './storeProtocol';

const MONTH_COUNT_BY_PLAN: Record<Plan, number> = { monthly: 1, yearly: 12 };

interface StoreSubscription {
  accountId: string;
  /** Also the purchase's proof. */
  token: string;
  plan: Plan;
  startedAt: Date;
  cancelledAt: Date | null;
}

/** The end of the billing period that contains `time`. */
function getPeriodEnd(
  { startedAt, plan }: StoreSubscription,
  time: Date,
): Date {
  const periodEnd = new Date(startedAt);
  while (periodEnd <= time) {
    periodEnd.setUTCMonth(periodEnd.getUTCMonth() + MONTH_COUNT_BY_PLAN[plan]);
  }
  return periodEnd;
}

/** An app store with one subscription per account, which renews by `clock` until it is cancelled. */
export class LocalStore implements PurchaseVerifier {
  private readonly subscriptionByAccountId = new Map<
    string,
    StoreSubscription
  >();
  private readonly modeByAccountId = new Map<string, StoreMode>();

  constructor(private readonly clock: Clock) {}

  /** Subscriptions are stored with the data, so that a restart revokes none. */
  async loadSubscriptions(db: Database): Promise<void> {
    await sql`
      CREATE TABLE IF NOT EXISTS dev_store_subscriptions (
        account_id text PRIMARY KEY,
        token text NOT NULL,
        plan text NOT NULL,
        started_at timestamptz NOT NULL,
        cancelled_at timestamptz
      )
    `.execute(db);
    const { rows } = await sql<StoreSubscription>`
      SELECT * FROM dev_store_subscriptions
    `.execute(db);
    rows.forEach(row => this.subscriptionByAccountId.set(row.accountId, row));
  }

  getMode(accountId: string): StoreMode {
    return this.modeByAccountId.get(accountId) ?? 'approve';
  }

  setMode(accountId: string, mode: StoreMode): void {
    this.modeByAccountId.set(accountId, mode);
  }

  assertReachable(accountId: string): void {
    if (this.getMode(accountId) === 'unreachable') {
      throw new RequestError('unavailable', 'The store mode is unreachable');
    }
  }

  findToken(accountId: string): string | undefined {
    return this.subscriptionByAccountId.get(accountId)?.token;
  }

  /** Starts a new period now and returns the token, which an account keeps for good. */
  async startSubscription(
    db: Database,
    accountId: string,
    { plan, willRenew }: Pick<VerifiedPurchase, 'plan' | 'willRenew'>,
  ): Promise<string> {
    const token = this.findToken(accountId) ?? randomUUID();
    const startedAt = this.clock.now();
    const cancelledAt = willRenew ? null : startedAt;
    await sql`
      INSERT INTO dev_store_subscriptions
      VALUES (${accountId}, ${token}, ${plan}, ${startedAt}, ${cancelledAt})
      ON CONFLICT (account_id) DO UPDATE
      SET plan = ${plan}, started_at = ${startedAt}, cancelled_at = ${cancelledAt}
    `.execute(db);
    this.subscriptionByAccountId.set(accountId, {
      accountId,
      token,
      plan,
      startedAt,
      cancelledAt,
    });
    return token;
  }

  /** Invalidates the account's token, as a refund does. */
  async revokeSubscription(db: Database, accountId: string): Promise<void> {
    this.subscriptionByAccountId.delete(accountId);
    await sql`
      DELETE FROM dev_store_subscriptions WHERE account_id = ${accountId}
    `.execute(db);
  }

  verify(proof: string): Promise<VerifiedPurchase | null> {
    const subscription = [...this.subscriptionByAccountId.values()].find(
      ({ token }) => token === proof,
    );
    if (!subscription) {
      return Promise.resolve(null);
    }
    const { accountId, token, plan, cancelledAt } = subscription;
    if (this.getMode(accountId) === 'unreachable') {
      return Promise.reject(new Error('The store mode is unreachable'));
    }
    return Promise.resolve({
      purchaseId: token,
      plan,
      periodEndsAt: getPeriodEnd(subscription, cancelledAt ?? this.clock.now()),
      willRenew: cancelledAt === null,
    });
  }
}
