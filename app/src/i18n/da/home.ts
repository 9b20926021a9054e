import type { en } from '../en';

export const home: typeof en.home = {
  hold: {
    idle: { title: 'Hold nede i 3 sekunder' },
    touch: { title: 'Bliv ved med at holde', detail: 'Slip for at fortryde' },
    assistive: {
      title: 'Tæller ned',
      detail: 'Tryk på SOS igen for at fortryde',
    },
  },
  recipients: {
    unknownCircle: 'Alarmerer folk i nærheden og din kreds',
    withCircle: 'Alarmerer folk nær dig og {{count}} i din kreds',
    emptyCircle: 'Alarmerer folk i nærheden',
  },
  alarmCard: {
    title: '{{name}} har brug for hjælp',
    declined: 'Du har meldt fra',
  },
  more: {
    label: 'mere',
    accessibilityLabel: '{{count}} mere. Vis alle alarmer',
    title: 'Alarmer',
  },
  result: {
    endedTitle: 'Din alarm er afsluttet',
    resolved_pin: 'Du brugte din pinkode',
    resolved_contact: 'Du og en hjælper har bekræftet, at du er i sikkerhed',
    safeWith: 'I sikkerhed hos {{name}}',
    expiredTitle: 'Din alarm er udløbet',
    expired: 'Ingen kontakt i 2 timer. Brug SOS, hvis du stadig er i fare.',
  },
};
