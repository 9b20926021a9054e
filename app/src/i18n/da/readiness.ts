import type { en } from '../en';

export const readiness: typeof en.readiness = {
  title: 'Er jeg klar?',
  ready: {
    title: 'Du er klar',
    detail: 'Du får alarmer inden for {{radius}}',
    emptyCircleDetail: 'Du er klar, men kun medlemmer i nærheden får din alarm',
  },
  sections: { issues: 'Det bør du tjekke', passed: 'I orden' },
  limits:
    'Bavn kan ikke se, om din telefon er på lydløs, eller om der er medlemmer i nærheden.',
  issues: {
    location: {
      title: 'Placering er ikke tilladt',
      detail: 'Hjælpere kan ikke finde dig, og du får ikke alarmer tæt på',
    },
    offline: {
      title: 'Ingen forbindelse',
      detail: 'Alarmer når måske ikke frem. Ring\u00a0112, hvis du er i fare.',
    },
    subscriptionExpired: {
      title: 'Du mangler abonnement',
      detail: 'Du kan stadig hjælpe andre. Ring\u00a0112, hvis du er i fare.',
    },
    preciseLocation: {
      title: 'Din position er omtrentlig',
      detail: 'Hjælpere kan blive sendt flere kilometer forkert',
    },
    notifications: {
      title: 'Notifikationer er slået fra',
      detail: 'Du ser kun alarmer, når du åbner Bavn',
    },
    subscriptionEnding: {
      title: 'Abonnér senest {{date}}',
      detail: 'Derefter kræver SOS og ture et abonnement',
    },
    stalePosition: {
      title: 'Din position er forældet',
      detail: 'Du får ikke alarmer tæt på. Er placering slået til?',
    },
    backgroundLocation: {
      title: 'Kun når Bavn er åben',
      detail:
        'Tillad placering “Altid”, så du hele tiden får alarmer i nærheden',
    },
    unrestrictedBattery: {
      title: 'Batteribrug er begrænset',
      detail: 'Telefonen kan lukke Bavn, så alarmer forsinkes eller udebliver',
    },
    connecting: {
      title: 'Opretter forbindelse',
      detail: 'Ser efter alarmer i nærheden',
    },
    locating: { title: 'Finder din position', detail: 'SOS virker imens' },
    suspended: {
      title: 'Ingen alarmer fra fremmede',
      detail: 'Bavn har udelukket dig. Din SOS og din kreds virker stadig.',
    },
    radiusOff: {
      title: 'Kun alarmer fra kredsen',
      detail: 'Du har slået alarmer i nærheden fra',
    },
    emptyCircle: {
      title: 'Din kreds er tom',
      detail: 'Kun medlemmer i nærheden får din alarm',
    },
    microphone: {
      title: 'Mikrofonen er slået fra',
      detail: 'Din alarm virker, men optager ingen lyd',
    },
    camera: {
      title: 'Kameraet er slået fra',
      detail: 'Din alarm virker, men optager ingen video',
    },
  },
  actions: {
    allow: 'Tillad',
    openSettings: 'Indstil',
    retry: 'Prøv igen',
    subscribe: 'Se priser',
    addContact: 'Tilføj',
    enableRadius: 'Slå til',
    contactOperator: 'Send klage',
  },
  checks: {
    connection: 'Forbundet til Bavn',
    subscription: 'Du har adgang til SOS',
    position: 'Nøjagtig og aktuel position',
    notifications: 'Notifikationer er tilladt',
    background: 'Bavn må køre i baggrunden',
    recording: 'Lyd og video er tilladt',
    circle: '{{contactCount}} i din kreds',
    nearby: 'Alarmer i nærheden er slået til',
  },
};
