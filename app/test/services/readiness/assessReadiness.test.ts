import { createPermissions } from '../../../../dev/web/device/deviceState';
import { assessReadiness } from '../../../src/services/readiness/assessReadiness';

const GRANTED_PERMISSIONS = createPermissions('granted');

function assessWith(overrides) {
  return assessReadiness({
    permissions: GRANTED_PERMISSIONS,
    entitlement: { status: 'trial', needsAttention: false },
    contactCount: 2,
    isSuspended: false,
    connectionStatus: 'connected',
    hasRecentFix: true,
    isPresenceStale: false,
    isRadiusOn: true,
    ...overrides,
  });
}

test.each(Object.keys(GRANTED_PERMISSIONS))(
  'a missing %s permission is an issue',
  name => {
    const permissions = { ...GRANTED_PERMISSIONS, [name]: 'blocked' };
    expect(assessWith({ permissions }).issues).toEqual([name]);
  },
);

test.each([
  ['offline', { connectionStatus: 'disconnected' }],
  ['stalePosition', { isPresenceStale: true, hasRecentFix: false }],
  ['locating', { hasRecentFix: false }],
  ['emptyCircle', { contactCount: 0 }],
  ['radiusOff', { isRadiusOn: false }],
  ['suspended', { isSuspended: true }],
  [
    'subscriptionEnding',
    { entitlement: { status: 'trial', needsAttention: true } },
  ],
  [
    'subscriptionExpired',
    { entitlement: { status: 'expired', needsAttention: true } },
  ],
])('the only issue is %s for %j', (expectedIssue, overrides) => {
  expect(assessWith(overrides).issues).toEqual([expectedIssue]);
});

test('an issue that stops SOS precedes one that limits it', () => {
  const { issues } = assessWith({
    contactCount: 0,
    connectionStatus: 'disconnected',
  });
  expect(issues).toEqual(['offline', 'emptyCircle']);
});

test('without location access, its dependent checks are neither listed nor passed', () => {
  const { issues, passedChecks } = assessWith({
    permissions: {
      ...GRANTED_PERMISSIONS,
      location: 'blocked',
      backgroundLocation: 'blocked',
    },
    hasRecentFix: false,
  });
  expect(issues).toEqual(['location']);
  expect(passedChecks).not.toContain('background');
});

test('the circle check passes only once the circle is loaded', () => {
  expect(assessWith({ contactCount: undefined }).passedChecks).not.toContain(
    'circle',
  );
  expect(assessWith({ contactCount: 1 }).passedChecks).toContain('circle');
});
