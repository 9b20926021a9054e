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
  coverage: {
    ready: {
      title: 'Du er klar',
      detail: 'Du får alarmer inden for {{radius}}',
    },
    connecting: {
      title: 'Opretter forbindelse',
      detail: 'Tjekker for alarmer i nærheden',
    },
    locating: {
      title: 'Finder din position',
      detail: 'SOS virker imens',
    },
    noLocationPermission: {
      title: 'Ingen adgang til position',
      detail: 'Hjælpere kan ikke finde dig, og du får ikke alarmer i nærheden',
    },
    offline: {
      title: 'Ingen forbindelse til Bavn',
      detail: 'Alarmer når måske ikke frem. Ring 112, hvis du er i fare.',
    },
    noNotificationPermission: {
      title: 'Notifikationer er slået fra',
      detail: 'Du ser kun alarmer, når du åbner Bavn',
    },
    radiusOff: {
      title: 'Kun alarmer fra kredsen',
      detail: 'Du har slået alarmer i nærheden fra',
    },
    stalePosition: {
      title: 'Din position er for gammel',
      detail: 'Du får først alarmer i nærheden, når telefonen finder en ny',
    },
    noBackgroundPermission: {
      title: 'Kun når Bavn er åben',
      detail:
        'Tillad position “altid”, så du hele tiden får alarmer i nærheden',
    },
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
