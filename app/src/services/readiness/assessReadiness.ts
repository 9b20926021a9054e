import type {
  PermissionName,
  PermissionStatuses,
} from '../../ports/permissions';
import type { Entitlement } from '../billing/entitlement';

/** `undefined` means not yet known. Its check is then neither passed nor failed. */
export interface ReadinessFacts {
  permissions: PermissionStatuses | undefined;
  entitlement: Entitlement | undefined;
  contactCount: number | undefined;
  isSuspended: boolean | undefined;
  connectionStatus: 'connecting' | 'connected' | 'disconnected';
  hasRecentFix: boolean;
  isPresenceStale: boolean;
  isRadiusOn: boolean;
}

/** One `[issue, check, isPresent]` per possible issue, most serious first. */
function evaluateIssues(facts: ReadinessFacts) {
  const { permissions, entitlement, contactCount, connectionStatus } = facts;
  const isMissing = (name: PermissionName) =>
    permissions && permissions[name] !== 'granted';
  const isExpired = entitlement?.status === 'expired';
  const isCircleEmpty =
    contactCount === undefined ? undefined : contactCount === 0;
  return [
    ['location', 'position', isMissing('location')],
    ['offline', 'connection', connectionStatus === 'disconnected'],
    ['subscriptionExpired', 'subscription', isExpired],
    ['preciseLocation', 'position', isMissing('preciseLocation')],
    ['notifications', 'notifications', isMissing('notifications')],
    [
      'subscriptionEnding',
      'subscription',
      entitlement?.needsAttention && !isExpired,
    ],
    ['stalePosition', 'position', facts.isPresenceStale],
    ['backgroundLocation', 'background', isMissing('backgroundLocation')],
    ['unrestrictedBattery', 'background', isMissing('unrestrictedBattery')],
    ['connecting', 'connection', connectionStatus === 'connecting'],
    ['locating', 'position', !facts.hasRecentFix && !facts.isPresenceStale],
    ['suspended', 'nearby', facts.isSuspended],
    ['radiusOff', 'nearby', !facts.isRadiusOn],
    ['emptyCircle', 'circle', isCircleEmpty],
    ['microphone', 'recording', isMissing('microphone')],
    ['camera', 'recording', isMissing('camera')],
  ] as const;
}

type Evaluation = ReturnType<typeof evaluateIssues>[number];
export type ReadinessIssue = Evaluation[0];
export type ReadinessCheck = Evaluation[1];

/** These cannot be fixed until location is allowed, so they are not listed before then. */
const LOCATION_DEPENDENT_ISSUES: ReadinessIssue[] = [
  'preciseLocation',
  'stalePosition',
  'backgroundLocation',
  'locating',
];

export function assessReadiness(facts: ReadinessFacts): {
  issues: ReadinessIssue[];
  passedChecks: ReadinessCheck[];
} {
  const evaluations = evaluateIssues(facts);
  const issues: ReadinessIssue[] = [];
  const passedChecks = new Set(evaluations.map(([, check]) => check));
  for (const [issue, check, isPresent] of evaluations) {
    const isDeferred =
      issues.includes('location') && LOCATION_DEPENDENT_ISSUES.includes(issue);
    if (isPresent && !isDeferred) {
      issues.push(issue);
    }
    if (isPresent !== false) {
      passedChecks.delete(check);
    }
  }
  return { issues, passedChecks: [...passedChecks] };
}
