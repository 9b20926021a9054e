export const pin = {
  deleteDigit: 'Delete the last digit',
  digitCount_one: '{{count}} digit entered',
  digitCount_other: '{{count}} digits entered',
  alarmRunning: 'Alarm still running',
  forgot: 'Forgot PIN?',
  wrong_one: 'Wrong PIN. {{count}} try left.',
  wrong_other: 'Wrong PIN. {{count}} tries left.',
  alreadyTried: 'You have already tried that.',
  locked: {
    title: 'Too many wrong PINs',
    countdown_one: 'Try again in {{count}} second.',
    countdown_other: 'Try again in {{count}} seconds.',
    announcement: 'Too many wrong PINs. You can try again within a minute.',
  },
  advice:
    '4 to 6 digits. You need it to end an alarm or a walk, so pick one you will remember under stress.',
  first: {
    title: 'Choose a PIN',
    refused:
      'The first PIN you chose was saved. Start over and enter that one.',
  },
  replacement: {
    title: 'Choose a new PIN',
    refused: 'This PIN could not be saved. Go back and start again.',
  },
  duress: {
    title: 'Choose a duress PIN',
    advice:
      '4 to 6 digits that you will remember, and will not type by mistake.',
    refused: 'That took too long. Go back to Settings and start again.',
    notDistinct: 'That is your usual PIN. Start over with other digits.',
  },
  repeat: {
    title: 'Repeat your PIN',
    message: 'Enter the same digits once more.',
    save: 'Save PIN',
    restart: 'Start over',
    mismatch: 'The two PINs were not the same. Choose your PIN again.',
  },
  reset: {
    title: 'Forgot your PIN?',
    message: 'Confirm with MitID that it is you, and then choose a new PIN.',
    stillRunning: 'A running alarm or walk carries on meanwhile.',
    saved: 'Your new PIN is saved. Enter it to go on.',
  },
  change: {
    title: 'Change PIN',
    message: 'First enter the PIN you have now.',
    savedTitle: 'Your new PIN is saved',
    savedMessage: 'Use it from now on to end an alarm or a walk.',
  },
};
