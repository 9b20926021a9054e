import type { Member } from '@bavn/protocol';
import { member } from './fixtures';

export const expiredMember: Member = {
  ...member,
  subscription: { status: 'expired', plan: null, renewsAt: null },
};

export const subscribedMember: Member = {
  ...member,
  subscription: {
    status: 'active',
    plan: 'yearly',
    renewsAt: '2099-01-07T12:00:00.000Z',
  },
};

/** A store that approves a purchase, and holds none beforehand. */
export function createFakeBilling() {
  return {
    getPlans: jest.fn().mockResolvedValue([
      { plan: 'yearly', localizedPrice: '249 kr.' },
      { plan: 'monthly', localizedPrice: '29 kr.' },
    ]),
    purchase: jest.fn().mockResolvedValue({ proof: 'store-proof' }),
    restore: jest.fn().mockResolvedValue(null),
    status: jest.fn().mockResolvedValue(null),
  };
}
