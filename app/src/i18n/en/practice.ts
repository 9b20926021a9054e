export const practice = {
  title: 'Practise',
  tileDetail: 'Nobody is alerted',
  header: {
    title: 'This is practice',
    detail: 'Nobody is alerted. Nothing is recorded.',
    close: 'Close practice',
  },
  button: {
    label: 'Practice SOS',
    caption: 'Practice',
    hint: 'Starts a practice alarm after 3 seconds. Nobody is alerted',
    stop: 'Stop the practice countdown',
    countdownStarted: 'Practice in 3 seconds. Activate again to stop.',
  },
  closesByItself:
    'Practice closes by itself. Need help now? Close it and hold the red SOS.',
  alarm: {
    title: 'In a real alarm, this happens now',
    alerted: 'Your circle and members nearby get your position.',
    recorded: 'Your phone records sound and video.',
    helpers: 'You see who is on the way.',
  },
  sound: {
    play: 'Hear the sound of an alarm',
    title: 'Practice: this is how an alarm sounds',
    body: 'Nobody needs help, and nobody was alerted.',
    denied: 'Allow notifications to hear the sound of an alarm.',
  },
  pin: {
    message: 'Use your real PIN.',
    submit: 'End practice',
    offline: 'No connection, so your PIN cannot be checked.',
  },
  done: {
    title: 'That is all it takes',
    message:
      'Hold SOS for 3 seconds, and end with your PIN. Nobody was alerted, and nothing was recorded.',
  },
  prompts: {
    sent: 'This is practice. In a real alarm you hear: {{prompt}}',
    ended: 'The practice has ended.',
  },
};
