export const history = {
  empty: {
    title: 'Nothing here yet',
    message:
      'When one of your alarms has ended, you can see here what happened. Its recording is kept for 48 hours, and only you can play it.',
  },
  showOlder: 'Show older',
  alarmTitle: 'Alarm, {{time}}',
  alarm: 'Alarm',
  notSent: 'Not sent',
  onlyOnPhone: 'Only on this phone',
  recordingLeft: 'Recording deleted in {{duration}}',
  unavailable: {
    title: 'This alarm is not in your history',
    message:
      'An alarm shows here when it has ended, and only to the member who raised it.',
  },
  whatHappened: 'What happened',
  events: {
    raised: 'Alarm raised',
    alerted: '{{count}} alerted',
    nobodyAlerted: 'nobody alerted',
    going: '{{name}} set off',
    distance: '{{distance}} away',
    arrived: '{{name}} confirmed contact',
  },
  outcomes: {
    resolved_pin: { title: 'Ended with PIN', detail: 'after {{duration}}' },
    resolved_contact: {
      title: 'Safe with a helper',
      detail: 'confirmed by both',
    },
    expired: { title: 'Not confirmed safe', detail: 'no contact for 2 hours' },
  },
  safeWith: 'Safe with {{name}}',
  trail: {
    title: 'Where you were',
    summary: 'Your last position, at {{time}}, was {{coordinates}}.',
  },
};
