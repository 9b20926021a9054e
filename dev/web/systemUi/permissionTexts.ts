import type { PermissionName } from '@bavn/app/src/ports/permissions';

export const PERMISSION_TEXTS: Record<
  PermissionName,
  { icon: string; label: string; action: string }
> = {
  location: {
    icon: 'location_on',
    label: 'Location',
    action: 'use your location',
  },
  backgroundLocation: {
    icon: 'share_location',
    label: 'Background location',
    action: 'use your location all the time',
  },
  preciseLocation: {
    icon: 'my_location',
    label: 'Precise location',
    action: 'use your precise location',
  },
  notifications: {
    icon: 'notifications',
    label: 'Notifications',
    action: 'send you notifications',
  },
  microphone: { icon: 'mic', label: 'Microphone', action: 'record audio' },
  camera: { icon: 'videocam', label: 'Camera', action: 'record video' },
  unrestrictedBattery: {
    icon: 'battery_full',
    label: 'Unrestricted battery',
    action: 'always run in the background',
  },
};
