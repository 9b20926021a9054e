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
    circleOnly: 'Alarmerer kun din kreds',
    nobody: 'Uden placering får ingen din alarm',
  },
  alarmCard: {
    title: '{{name}} har brug for hjælp',
    helping: 'Du hjælper',
    declined: 'Du er ikke på vej',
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
