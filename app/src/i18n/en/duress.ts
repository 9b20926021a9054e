export const duress = {
  title: 'Duress PIN',
  pinMessage:
    'A duress PIN is a second PIN for when you are under threat. Enter your usual PIN to set it up.',
  intro:
    'If you are forced to end an alarm or a walk, enter your duress PIN. Your phone shows the usual ending, but an alarm runs hidden: it keeps sending position and sound, and your circle and helpers are told that you may be under threat.',
  ending: {
    title: 'How the hidden alarm ends',
    testPin: 'Enter your usual PIN under “Test my PIN” in Settings.',
    hold: 'Or hold SOS to see it again, and end it as usual. If the PIN was changed meanwhile, this is the only way.',
  },
  limits: {
    title: 'What can still show',
    indicators:
      'The phone’s own marks for microphone and location, and Bavn’s background notification on Android.',
    otherActions:
      'Everywhere else, also in practice and under “Test my PIN”, the duress PIN gets “Try again later” and changes nothing.',
    members:
      'Everyone in your circle, and members nearby, can see the alarm on their own phones.',
  },
  note: 'Bavn never shows whether you have a duress PIN. A new one replaces the old one.',
  choose: 'Choose a duress PIN',
  remove: 'Use no duress PIN',
  saved: {
    title: 'Your duress PIN is saved',
    message:
      'It works only when you end an alarm or a walk. To end the hidden alarm, enter your usual PIN under “Test my PIN”. If you later make the duress PIN your usual PIN, choose a new duress PIN.',
  },
  removed: {
    title: 'You have no duress PIN now',
    message: 'Only your usual PIN is accepted.',
  },
  test: {
    title: 'Test my PIN',
    message: 'Check that you remember it, before you need it.',
    submit: 'Test PIN',
    acceptedTitle: 'That PIN is right',
    acceptedMessage: 'Use it to end an alarm or a walk.',
  },
  warning: {
    title: '{{name}} may be under threat',
    notification:
      'The alarm is still running. Do not call or text them. Call 112.',
    message:
      'They used their duress PIN to hide the alarm on their phone. Do not call or text them. Call 112.',
  },
};
