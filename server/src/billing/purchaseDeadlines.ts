import { DAY_MS, MINUTE_MS } from '@bavn/protocol';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { VerifiedPurchase } from '../dependencies';

const OPEN_ENDED = new Date('9999-01-01T00:00:00Z');
const PAYMENT_GRACE_MS = 7 * DAY_MS;
/** How long after the paid period a store may still collect a failed payment. */
const PAYMENT_RETRY_WINDOW_MS = 60 * DAY_MS;
const MIN_REVERIFY_DELAY_MS = MINUTE_MS;
const MAX_REVERIFY_DELAY_MS = DAY_MS;

type PaidPeriod = Pick<VerifiedPurchase, 'periodEndsAt' | 'willRenew'>;

/**
 * A renewing plan has no deadline until the store reports a cancellation or an unpaid
 * renewal, so neither a late sweep nor an unreachable store can lock a paying member out.
 */
export function getAccessEnd(
  { periodEndsAt, willRenew }: PaidPeriod,
  verifiedAt: Date,
): Date {
  if (!willRenew) {
    return periodEndsAt;
  }
  return periodEndsAt > verifiedAt
    ? OPEN_ENDED
    : addMilliseconds(periodEndsAt, PAYMENT_GRACE_MS);
}

/** Daily, and more often the nearer `verifiedAt` is to `periodEndsAt`, on either side. */
export function getReverifyTime(
  { periodEndsAt }: PaidPeriod,
  verifiedAt: Date,
): Date | null {
  const elapsedMs = verifiedAt.getTime() - periodEndsAt.getTime();
  if (elapsedMs > PAYMENT_RETRY_WINDOW_MS) {
    return null;
  }
  const delayMs = Math.min(
    Math.max(Math.abs(elapsedMs) / 2, MIN_REVERIFY_DELAY_MS),
    MAX_REVERIFY_DELAY_MS,
  );
  return addMilliseconds(verifiedAt, delayMs);
}
