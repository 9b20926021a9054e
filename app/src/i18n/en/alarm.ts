export const alarm = {
  sos: {
    label: 'SOS',
    hint: 'Raises an alarm after 3 seconds',
    stop: 'Stop the SOS countdown',
    countdownStarted: 'Alarm in 3 seconds. Activate again to stop.',
  },
  distanceAway: '{{distance}} away',
  travelTime: 'about {{duration}}',
  goingCount: '{{count}} going',
  location: {
    title: 'Read this to 112',
    unknown: 'Look for a street sign or a shop name.',
  },
  header: {
    sending: 'Sending alarm',
    active: 'Alarm active',
    mute: 'Mute spoken prompts',
    unmute: 'Turn spoken prompts on',
  },
  sending: {
    title: 'Contacting Bavn',
    detail: 'The alarm is not confirmed yet.',
  },
  notSent: {
    title: 'Alarm not sent — call the emergency number',
    warning: 'Do not count on anyone being alerted.',
    retrying: 'Bavn keeps trying.',
    retryingAndRecording: 'Bavn keeps trying and keeps recording.',
    stop: 'Stop trying',
    stopTitle: 'Stop trying to send?',
    stopMessage:
      'Bavn will not send this alarm when the connection returns. If it has already got through, you will see it again.',
    stopConfirm: 'Yes, stop trying',
    keepTrying: 'Keep trying',
  },
  oldAttempt: {
    title: 'Do you still need help?',
    message:
      'You held SOS on {{time}}, and the alarm was never confirmed as sent.',
    send: 'Send the alarm now',
    discard: 'No, do not send it',
  },
  active: {
    waiting: 'Waiting for someone to answer',
    nobodyAlerted: 'Call 112. Nobody has been alerted.',
    nobodyComing: 'Call 112. Nobody is on the way yet.',
    stillLooking: 'Bavn keeps looking for members nearby.',
    needsPosition: 'Bavn needs your position to alert members nearby.',
    going_one: '{{count}} person is on the way',
    going_other: '{{count}} people are on their way',
    alerted: '{{count}} alerted',
    reached_one: 'reached {{count}} phone',
    reached_other: 'reached {{count}} phones',
    unlistedHelpers: '{{count}} more on the way from further off',
    offline:
      'No connection. The alarm is still active, but your position and this list may be out of date.',
    wasStopped:
      'The alarm got through before you stopped. Cancel it with your PIN if you are safe.',
    cancel: 'Cancel with PIN',
    sessionReplaced:
      'You have logged on with another phone. See your helpers and end the alarm there. This phone keeps sending its position.',
  },
  helper: {
    noPosition: 'On the way · distance unknown',
    arrived: 'Says they are with you',
    code: 'Ask for the code {{code}}',
    confirm: 'Confirm safe with helper',
    unnamed: 'This helper',
    confirmTitle: 'Are you safe with this helper?',
    confirmMessage:
      '{{name}} must confirm too, and then the alarm ends. Confirm only when you are together.',
    confirmEndsMessage:
      '{{name}} has confirmed, so this ends the alarm. Confirm only when you are together.',
    confirmAnswer: 'Yes, I am safe',
    notYet: 'Not yet',
    waiting: 'You have confirmed. The alarm ends when your helper does too.',
  },
  cancel: {
    title: 'Enter your PIN',
    message: 'The alarm stays active until the PIN is right.',
    submit: 'End the alarm',
    stillActive: 'The alarm is still active.',
    offline: 'No connection. The alarm is still active. Try again shortly.',
  },
  detail: {
    title: 'Alarm',
    titles: { nearby: 'Alarm nearby', circle: 'Alarm in your circle' },
    raised: 'Raised {{age}}',
    position: 'Position',
    nobodyGoing: 'nobody going',
    awaitingPosition:
      'No position yet. It appears as soon as the phone finds it.',
    positionHidden: 'The position is hidden until you set off.',
    safetyAdvice:
      'Your safety comes first. Keep your distance, and call 112 if you see violence.',
    offline: 'No connection. What you see may be out of date.',
    go: 'I’m going',
    decline: 'Can’t help',
    withdraw: 'Can’t help after all',
    confirm: 'Confirm safe contact',
    confirmTitle: 'Are you together and safe?',
    confirmMessage: 'The alarm ends when you have both confirmed.',
    confirmAnswer: 'Yes, we are safe',
    codeTitle: 'Your code is {{code}}',
    codeMessage: 'Your name is protected, so say the code when you arrive.',
    response: {
      going: 'You are on the way. {{name}} can see where you are.',
      goingWithoutPosition:
        'You are on the way. {{name}} cannot see where you are until your phone has a position.',
      confirmedBySender:
        '{{name}} has confirmed being safe with you. If you are together, confirm to end the alarm.',
      arrived:
        'You have confirmed. {{name}} must confirm too before the alarm ends.',
      declined: 'You are not on the way. You can still set off.',
    },
    unavailableTitle: 'This alarm is no longer available',
    unavailableMessage: 'Active alarms near you are shown on Home.',
  },
  end: {
    title: 'The alarm has ended',
    cardTitle: '{{name}} ended the alarm',
    expiredTitle: 'No contact for 2 hours, not confirmed safe',
    expiredCardTitle: '{{name}} is not confirmed safe',
    reasons: {
      resolved_pin: 'With PIN at {{time}}',
      resolved_contact: 'Safe with a helper at {{time}}',
      expired: 'No contact for 2 hours',
    },
    messages: {
      resolved_pin:
        '{{name}} ended the alarm with the PIN at {{time}}. You do not need to go.',
      resolved_contact:
        '{{name}} and a helper both confirmed safe contact at {{time}}. Thank you for being there.',
      expired:
        '{{name}} never ended the alarm, and it expired at {{time}}. If you are worried, call 112.',
    },
    trailFailed: 'The last known position could not be loaded.',
  },
};
