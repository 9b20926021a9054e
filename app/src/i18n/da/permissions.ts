import type { en } from '../en';

export const permissions: typeof en.permissions = {
  title: 'Tilladelser',
  setupTitle: 'Giv Bavn lov til at hjælpe',
  recordingNote: 'Kun du kan åbne dine optagelser.\nDe slettes efter 48 timer.',
  checkFailed: 'Bavn kunne ikke tjekke tilladelserne.',
  allow: 'Tillad',
  openSettings: 'Åbn telefonens indstillinger',
  granted: 'Tilladt',
  limited: 'Delvis',
  denied: 'Fra',
  titles: {
    location: 'Placering',
    notifications: 'Notifikationer',
    microphone: 'Mikrofon',
    camera: 'Kamera',
    unrestrictedBattery: 'Batteri',
  },
  details: {
    location: 'Bliv fundet, og få alarmer tæt på',
    preciseLocation: 'Kun omtrentlig',
    backgroundLocation: 'Kun mens du bruger appen',
    notifications: 'Hør, når nogen har brug for dig',
    microphone: 'Optag lyd under din alarm',
    camera: 'Optag video under din alarm',
    unrestrictedBattery: 'Lad Bavn køre i baggrunden',
  },
  limits: {
    location:
      'SOS giver stadig din kreds besked, men ingen kan se, hvor du er, og du får ikke alarmer i nærheden.',
    preciseLocation:
      'Uden din nøjagtige placering kan hjælpere blive sendt flere kilometer forkert.',
    backgroundLocation:
      'Med “Altid” indsamler Bavn din placering, også når appen er lukket eller ikke i brug. Så får du alarmer i nærheden og kan findes under en alarm, på en tur og på vej for at hjælpe.',
    notifications:
      'Du opdager først en alarm eller en forsinket tur, når du åbner Bavn.',
    microphone: 'Din alarm virker stadig, men der optages ingen lyd.',
    camera: 'Din alarm virker stadig, men der optages ingen video.',
    unrestrictedBattery:
      'Telefonen kan lukke Bavn for at spare strøm, så alarmer kommer for sent eller slet ikke.',
  },
};
