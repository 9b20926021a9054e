import { DAY_MS, type Member, type Subscription } from '@bavn/protocol';

const WARNING_DAY_COUNT = 7;

/** The stored subscription, evaluated at a time. For display only: the server decides on access. */
export interface Entitlement extends Pick<Subscription, 'status' | 'plan'> {
  /** When an active plan renews, or else when access ends. */
  periodEndMs: number;
  remainingDayCount: number;
  /** Access ends within `WARNING_DAY_COUNT` days, or has ended. */
  needsAttention: boolean;
}

export function getEntitlement(member: Member, nowMs: number): Entitlement {
  const { status, plan, renewsAt } = member.subscription;
  const isRenewing = status === 'active';
  const paidUntilMs = renewsAt === null ? 0 : Date.parse(renewsAt);
  const periodEndMs = isRenewing
    ? paidUntilMs
    : Math.max(paidUntilMs, Date.parse(member.trialEndsAt));
  const remainingDayCount = Math.ceil((periodEndMs - nowMs) / DAY_MS);
  const isExpired =
    status === 'expired' || (!isRenewing && remainingDayCount <= 0);
  return {
    status: isExpired ? 'expired' : status,
    plan,
    periodEndMs,
    remainingDayCount,
    needsAttention:
      isExpired || (!isRenewing && remainingDayCount <= WARNING_DAY_COUNT),
  };
}
