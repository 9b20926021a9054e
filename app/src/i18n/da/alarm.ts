import type { en } from '../en';

export const alarm: typeof en.alarm = {
  sos: {
    label: 'SOS',
    hint: 'Slår alarm efter 3 sekunder',
    stop: 'Stop nedtællingen til SOS',
    countdownStarted: 'Alarm om 3 sekunder. Aktivér igen for at stoppe.',
  },
};
