import type { ReadinessIssue } from '../../services/readiness/assessReadiness';
import type { Tone } from '../../theme/palette';
import type { IconName } from '../common/Icon';

export const APPEARANCE_BY_ISSUE: Record<
  ReadinessIssue,
  { icon: IconName; tone: Tone }
> = {
  location: { icon: 'location-off', tone: 'caution' },
  offline: { icon: 'cloud-off', tone: 'caution' },
  subscriptionExpired: { icon: 'credit-card', tone: 'caution' },
  preciseLocation: { icon: 'not-listed-location', tone: 'caution' },
  notifications: { icon: 'notifications-off', tone: 'caution' },
  subscriptionEnding: { icon: 'credit-card', tone: 'caution' },
  stalePosition: { icon: 'location-disabled', tone: 'caution' },
  backgroundLocation: { icon: 'location-on', tone: 'caution' },
  unrestrictedBattery: { icon: 'battery-alert', tone: 'caution' },
  connecting: { icon: 'sync', tone: 'neutral' },
  locating: { icon: 'location-searching', tone: 'neutral' },
  suspended: { icon: 'block', tone: 'neutral' },
  radiusOff: { icon: 'groups', tone: 'neutral' },
  emptyCircle: { icon: 'person-add', tone: 'info' },
  microphone: { icon: 'mic-off', tone: 'neutral' },
  camera: { icon: 'videocam-off', tone: 'neutral' },
};
