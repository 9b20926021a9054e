import type { en } from '../en';

export const pin: typeof en.pin = {
  deleteDigit: 'Slet det sidste ciffer',
  digitCount_one: '{{count}} ciffer tastet',
  digitCount_other: '{{count}} cifre tastet',
  alarmRunning: 'Alarmen er stadig aktiv',
  forgot: 'Glemt pinkode?',
  wrong_one: 'Forkert pinkode. {{count}} forsøg tilbage.',
  wrong_other: 'Forkert pinkode. {{count}} forsøg tilbage.',
  alreadyTried: 'Den har du allerede prøvet.',
  locked: {
    title: 'For mange forkerte forsøg',
    countdown_one: 'Prøv igen om {{count}} sekund.',
    countdown_other: 'Prøv igen om {{count}} sekunder.',
    announcement:
      'For mange forkerte forsøg. Du kan prøve igen inden for et minut.',
  },
  advice:
    '4 til 6 cifre. Du afslutter alarmer og ture med den, så vælg en, du kan huske under pres.',
  first: {
    title: 'Vælg en pinkode',
    refused:
      'Den første pinkode, du valgte, blev gemt. Start forfra, og tast den.',
  },
  replacement: {
    title: 'Vælg en ny pinkode',
    refused: 'Pinkoden kunne ikke gemmes. Gå tilbage, og start forfra.',
  },
  duress: {
    title: 'Vælg en nødkode',
    advice:
      '4 til 6 cifre, som du kan huske og ikke kommer til at taste ved en fejl.',
    refused:
      'Der gik for lang tid. Gå tilbage til Indstillinger, og start forfra.',
    notDistinct: 'Det er din sædvanlige pinkode. Start forfra med andre cifre.',
  },
  repeat: {
    title: 'Gentag din pinkode',
    message: 'Tast de samme cifre en gang til.',
    save: 'Gem pinkode',
    restart: 'Start forfra',
    mismatch: 'De to pinkoder var ikke ens. Vælg din pinkode igen.',
  },
  reset: {
    title: 'Glemt din pinkode?',
    message: 'Bekræft med MitID, at det er dig, og vælg så en ny pinkode.',
    stillRunning: 'Er en alarm eller tur i gang, fortsætter den imens.',
    saved: 'Din nye pinkode er gemt. Tast den for at fortsætte.',
  },
  change: {
    title: 'Skift pinkode',
    message: 'Tast først din nuværende pinkode.',
    savedTitle: 'Din nye pinkode er gemt',
    savedMessage: 'Brug den fremover, når du afslutter en alarm eller en tur.',
  },
};
