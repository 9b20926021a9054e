export const permissions = {
  title: 'Permissions',
  setupTitle: 'Let Bavn do its job',
  recordingNote:
    'Only you can open your recordings.\nThey are deleted after 48 hours.',
  checkFailed: 'Bavn could not read its permissions.',
  allow: 'Allow',
  openSettings: 'Open phone settings',
  granted: 'Allowed',
  limited: 'Limited',
  denied: 'Off',
  titles: {
    location: 'Location',
    notifications: 'Notifications',
    microphone: 'Microphone',
    camera: 'Camera',
    unrestrictedBattery: 'Battery',
  },
  details: {
    location: 'Find help, and be found',
    preciseLocation: 'Approximate only',
    backgroundLocation: 'Only while using the app',
    notifications: 'Hear when you’re needed',
    microphone: 'Record sound in your alarm',
    camera: 'Record video in your alarm',
    unrestrictedBattery: 'Keep running in your pocket',
  },
  limits: {
    location:
      'SOS still tells your circle, but nobody can see where you are, and you miss alarms nearby.',
    preciseLocation:
      'Without your precise location, helpers may be sent kilometres from where you are.',
    backgroundLocation:
      'With “Always”, Bavn collects your location even when the app is closed or not in use: to tell you about alarms nearby, and to show where you are in an alarm, on a walk or on your way to help.',
    notifications:
      'You only find out about an alarm or an overdue walk when you open Bavn.',
    microphone: 'Your alarm still works, but no sound is recorded.',
    camera: 'Your alarm still works, but no video is recorded.',
    unrestrictedBattery:
      'The phone may stop Bavn to save power, so alarms can reach you late or not at all.',
  },
};
