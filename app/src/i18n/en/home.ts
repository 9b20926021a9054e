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
    circleOnly: 'Alerts only your circle',
    nobody: 'Alerts nobody without location',
  },
  alarmCard: {
    title: '{{name}} needs help',
    helping: 'You are helping',
    declined: 'You are not on the way',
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
