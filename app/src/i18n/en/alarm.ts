export const alarm = {
  sos: {
    label: 'SOS',
    hint: 'Raises an alarm after 3 seconds',
    stop: 'Stop the SOS countdown',
    countdownStarted: 'Alarm in 3 seconds. Activate again to stop.',
  },
};
