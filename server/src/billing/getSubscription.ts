import type { Subscription } from '@bavn/protocol';
import type { MemberRow } from '../members/tables';

function getStatus(member: MemberRow, now: Date): Subscription['status'] {
  if (member.accessEndsAt <= now) {
    return 'expired';
  }
  if (member.subscriptionPlan === null) {
    return 'trial';
  }
  return member.subscriptionWillRenew ? 'active' : 'cancelled';
}

export function getSubscription(member: MemberRow, now: Date): Subscription {
  return {
    status: getStatus(member, now),
    plan: member.subscriptionPlan,
    renewsAt: member.subscriptionRenewsAt?.toISOString() ?? null,
  };
}
