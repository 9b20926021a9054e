import type { Subscription } from '@bavn/protocol';
import type { MemberRow } from '../members/tables';

function getStatus(member: MemberRow, now: Date): Subscription['status'] {
  if (member.accessEndsAt <= now) {
    return 'expired';
  }
  if (member.subscriptionWillRenew) {
    return 'active';
  }
  const paidUntil = member.subscriptionRenewsAt;
  return paidUntil && paidUntil > now ? 'cancelled' : 'trial';
}

export function getSubscription(member: MemberRow, now: Date): Subscription {
  return {
    status: getStatus(member, now),
    plan: member.subscriptionPlan,
    renewsAt: member.subscriptionRenewsAt?.toISOString() ?? null,
  };
}
