export const notifications = {
  channels: {
    urgent: 'Alarms',
    update: 'Updates',
    silent: 'Discreet mode',
    background: 'Bavn in the background',
  },
  alarm: {
    title: '{{name}} needs help',
    circleBody: 'You are in their circle. Open Bavn to see the alarm.',
    nearbyBody: 'An alarm near you. Open Bavn to see where.',
    distanceBody: 'About {{distance}} from you. Open Bavn to see where.',
  },
  alarmEnded: {
    resolved_pin: {
      title: '{{name}} has ended the alarm',
      body: 'It was ended with their PIN.',
    },
    resolved_contact: {
      title: '{{name}} is with a helper',
      body: 'Both have confirmed safe contact. The alarm has ended.',
    },
    expired: {
      title: '{{name}} is not confirmed safe',
      body: 'No contact for 2 hours, not confirmed safe. Call 112 if you are worried.',
    },
  },
  background: {
    alarm: {
      title: 'SOS is on',
      body: 'Open Bavn to see the status of your alarm.',
    },
    helping: {
      title: 'You are on your way to help',
      body: 'Bavn shares your position with the person who raised the alarm.',
    },
    walk: {
      title: 'Your walk is running',
      body: 'Bavn uses your position until the walk ends.',
    },
    presence: {
      title: 'Available to help',
      body: 'Bavn uses your position to find alarms near you.',
    },
  },
};
