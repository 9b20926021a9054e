export const home = {
  hold: {
    idle: { title: 'Hold for 3 seconds' },
    touch: { title: 'Keep holding', detail: 'Let go to cancel' },
    assistive: { title: 'Counting down', detail: 'Press SOS again to cancel' },
  },
  recipients: {
    unknownCircle: 'Alerts members nearby and your circle',
    withCircle: 'Alerts members nearby and {{count}} in your circle',
    emptyCircle: 'Alerts members nearby',
  },
  coverage: {
    ready: {
      title: 'You are ready',
      detail: 'Alarms within {{radius}} reach you',
    },
    connecting: {
      title: 'Connecting',
      detail: 'Checking for alarms nearby',
    },
    locating: {
      title: 'Finding your position',
      detail: 'SOS works in the meantime',
    },
    noLocationPermission: {
      title: 'Location is not allowed',
      detail: 'Helpers cannot find you, and alarms nearby miss you',
    },
    offline: {
      title: 'No connection to Bavn',
      detail: 'Alarms may not get through. In danger, call 112.',
    },
    noNotificationPermission: {
      title: 'Notifications are off',
      detail: 'You only see alarms when you open Bavn',
    },
    radiusOff: {
      title: 'Nearby alarms are off',
      detail: 'You only get alarms from people you look out for',
    },
    stalePosition: {
      title: 'Your position is too old',
      detail: 'Alarms nearby miss you until your phone finds a new one',
    },
    noBackgroundPermission: {
      title: 'Only while Bavn is open',
      detail: 'Allow location “always” to get alarms nearby at any time',
    },
  },
  alarmCard: {
    title: '{{name}} needs help',
    declined: 'You answered that you can’t help',
  },
  more: {
    label: 'more',
    accessibilityLabel: '{{count}} more. Show all alarms',
    title: 'Alarms',
  },
  result: {
    endedTitle: 'Your alarm has ended',
    resolved_pin: 'You ended it with your PIN',
    resolved_contact: 'You and a helper confirmed that you are safe',
    safeWith: 'Safe with {{name}}',
    expiredTitle: 'Your alarm has expired',
    expired: 'No contact for 2 hours. Hold SOS if you still need help.',
  },
};
