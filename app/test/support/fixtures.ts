import type { Member } from '@bavn/protocol';

export const member: Member = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'Freja Lund',
  alertRadiusKm: 2,
  language: 'en',
  hasPin: true,
  trialEndsAt: '2027-03-22T12:00:00.000Z',
  subscription: { status: 'trial', plan: null, renewsAt: null },
  createdAt: '2026-12-22T12:00:00.000Z',
};
