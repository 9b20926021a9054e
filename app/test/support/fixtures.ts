import type { Member, Walk } from '@bavn/protocol';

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

const startedAt = '2027-01-07T01:14:00.000Z';
export const runningWalk: Walk = {
  id: '00000000-0000-4000-8000-0000000000a1',
  role: 'walker',
  walker: member,
  state: 'active',
  arrivalMethod: null,
  destination: { lat: 55.68, lng: 12.57, label: 'Elmegade 14' },
  path: [],
  isPathEstimated: true,
  startedAt,
  etaAt: '2027-01-07T01:24:00.000Z',
  graceMin: 10,
  overdueAt: '2027-01-07T01:34:00.000Z',
  endedAt: null,
  lastLocation: null,
  batteryLevel: null,
  isContactLost: false,
  followers: [],
  readAt: startedAt,
};
