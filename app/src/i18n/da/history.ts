import type { en } from '../en';

export const history: typeof en.history = {
  empty: {
    title: 'Ingen historik endnu',
    message:
      'Når en af dine alarmer er slut, kan du se her, hvad der skete. Optagelsen gemmes i 48 timer, og kun du kan afspille den.',
  },
  showOlder: 'Vis ældre',
  alarmTitle: 'Alarm, {{time}}',
  alarm: 'Alarm',
  notSent: 'Ikke sendt',
  onlyOnPhone: 'Kun på denne telefon',
  recordingLeft: 'Optagelsen slettes om {{duration}}',
  unavailable: {
    title: 'Alarmen er ikke i din historik',
    message:
      'En alarm vises her, når den er slut, og kun for den, der slog alarm.',
  },
  whatHappened: 'Forløb',
  events: {
    raised: 'Du slog alarm',
    alerted: '{{count}} alarmeret',
    nobodyAlerted: 'ingen alarmeret',
    going: '{{name}} tog af sted',
    distance: '{{distance}} væk',
    arrived: '{{name}} bekræftede, at I var sammen',
  },
  outcomes: {
    resolved_pin: {
      title: 'Afsluttet med pinkode',
      detail: 'efter {{duration}}',
    },
    resolved_contact: {
      title: 'I sikkerhed hos en hjælper',
      detail: 'bekræftet af jer begge',
    },
    expired: {
      title: 'Ikke meldt i sikkerhed',
      detail: 'ingen kontakt i 2 timer',
    },
  },
  safeWith: 'I sikkerhed hos {{name}}',
  trail: {
    title: 'Her var du',
    summary: 'Din seneste position var {{coordinates}} (kl.\u00a0{{time}}).',
  },
};
