export const readiness = {
  title: 'Am I ready?',
  ready: {
    title: 'You are ready',
    detail: 'Alarms within {{radius}} reach you',
    emptyCircleDetail: 'You are ready, but only members nearby get your alarm',
  },
  sections: { issues: 'To look at', passed: 'In order' },
  limits:
    'Bavn cannot tell whether your phone is on silent, or whether any members are near you.',
  issues: {
    location: {
      title: 'Location is not allowed',
      detail: 'Helpers cannot find you, and you miss alarms nearby',
    },
    offline: {
      title: 'No connection to Bavn',
      detail: 'Alarms may not get through. In danger, call 112.',
    },
    subscriptionExpired: {
      title: 'Subscribe to use SOS',
      detail: 'You can still help others. In danger, call 112.',
    },
    preciseLocation: {
      title: 'Location is approximate',
      detail: 'Helpers may be sent kilometres from where you are',
    },
    notifications: {
      title: 'Notifications are off',
      detail: 'You only see alarms when you open Bavn',
    },
    subscriptionEnding: {
      title: 'Subscribe by {{date}}',
      detail: 'After that, SOS and walks need a subscription',
    },
    stalePosition: {
      title: 'Your position is too old',
      detail: 'You miss alarms nearby. Check that location is turned on.',
    },
    backgroundLocation: {
      title: 'Only while Bavn is open',
      detail: 'Allow location “Always” to get alarms nearby at any time',
    },
    unrestrictedBattery: {
      title: 'Battery use is restricted',
      detail: 'The phone may stop Bavn, so alarms come late or not at all',
    },
    connecting: { title: 'Connecting', detail: 'Checking for alarms nearby' },
    locating: {
      title: 'Finding your position',
      detail: 'SOS works in the meantime',
    },
    suspended: {
      title: 'No alarms from strangers',
      detail: 'Bavn has suspended you. Your SOS and circle still work.',
    },
    radiusOff: {
      title: 'Nearby alarms are off',
      detail: 'You only get alarms from people you look out for',
    },
    emptyCircle: {
      title: 'Your circle is empty',
      detail: 'Only members nearby get your alarm',
    },
    microphone: {
      title: 'The microphone is off',
      detail: 'Your alarm works, but records no sound',
    },
    camera: {
      title: 'The camera is off',
      detail: 'Your alarm works, but records no video',
    },
  },
  actions: {
    allow: 'Allow',
    openSettings: 'Settings',
    retry: 'Retry',
    subscribe: 'See plans',
    addContact: 'Add',
    enableRadius: 'Turn on',
    contactOperator: 'Appeal',
  },
  checks: {
    connection: 'Connected to Bavn',
    subscription: 'You have access to SOS',
    position: 'Precise, recent position',
    notifications: 'Notifications are allowed',
    background: 'Allowed to run in your pocket',
    recording: 'Sound and video are allowed',
    circle: '{{contactCount}} in your circle',
    nearby: 'Nearby alarms are on',
  },
};
