/** Spoken aloud. "1 1 2" makes a voice read the digits one by one. */
export const prompts = {
  sent: 'Alarm sent.',
  sentLate: 'Your alarm has now been sent.',
  nobodyAlerted: 'Nobody has been alerted yet. Call 1 1 2.',
  notSent: 'Alarm not sent. Call 1 1 2.',
  helperComing: '{{name}} is on the way.',
  helperAsksToConfirm: '{{name}} asks you to confirm that you are safe.',
  lastHelperWithdrew: 'Nobody is on the way any more. Call 1 1 2.',
  ended: 'The alarm has ended.',
  expired: 'The alarm has expired. Hold S O S again if you need help.',
};
