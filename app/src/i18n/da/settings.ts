import type { en } from '../en';

export const settings: typeof en.settings = {
  verified: 'Bekræftet med MitID',
  sections: {
    helping: 'Hjælp andre',
    safety: 'Sikkerhed',
    account: 'Konto',
    data: 'Dine data',
    support: 'Hjælp og information',
  },
  radius: {
    on: 'Alarmer inden for {{radius}}',
    off: 'Alarmer i nærheden er slået fra',
    offDetail:
      'Du får kun alarmer fra dem, du passer på, og Bavn gemmer ikke din position imens.',
    slider: 'Alarmradius',
    notSaved: 'Din ændring blev ikke gemt. {{reason}}',
  },
  language: {
    title: 'Sprog',
    detail: 'Gælder skærme, talebeskeder og notifikationer.',
    unsaved:
      'Ændret på denne telefon. Din konto følger med, når du er online igen.',
    da: 'Dansk',
    en: 'English',
  },
  changePin: 'Skift pinkode',
  signOut: {
    action: 'Log ud',
    title: 'Vil du logge ud af Bavn?',
    message:
      'Denne telefon kan hverken sende eller modtage alarmer, før du logger ind med MitID igen.',
  },
  failure: {
    alarm_active: 'Din alarm er stadig aktiv. Afslut den først.',
    walk_active: 'Din tur er stadig i gang. Afslut den først.',
  },
  version: 'Version {{appVersion}}',
  beta: 'Beta',
  pinTitle: 'Tast din pinkode',
  export: {
    title: 'Eksportér mine data',
    message: 'Få det, Bavn har gemt om dig, samlet i én JSON-fil.',
    contents: {
      profile: 'Din profil, dit abonnement og din kreds',
      activity: 'Dine alarmer, svar og ture',
      recordings: 'Links til de optagelser, du har tilbage',
    },
    caution:
      'Filen kan vise, hvor du har været, så del den med omtanke. Linkene virker kun med dit eget login. Vil du beholde en optagelse, så gem en kopi under Historik.',
    pinMessage: 'Kun du kan eksportere dine data.',
    submit: 'Eksportér',
    again: 'Eksportér igen',
    done: 'Din fil blev oprettet. Fik du den ikke gemt, kan du eksportere igen.',
  },
  deletion: {
    title: 'Slet konto',
    message: 'Det kan ikke fortrydes. Intet kan gendannes bagefter.',
    consequences: {
      data: 'Din profil og dine alarmer, ture og optagelser slettes',
      circle: 'Du forlader alle kredse, og ingen får dine alarmer',
      history: 'Dit navn fjernes fra andre medlemmers historik',
    },
    billing:
      'Betalingen stopper ikke, fordi du sletter din konto. Har du abonnement, skal du også opsige det i {{storeName}}.',
    exportFirst: 'Eksportér mine data først',
    pinMessage: 'Din konto og alle dine data slettes for altid.',
    submit: 'Slet min konto',
    offline:
      'Bavn svarede ikke, så sletningen er ikke bekræftet. Tjek, at du er online, og prøv igen.',
  },
  report: {
    title: 'Meld et problem',
    message:
      'Bavn er i beta, og din besked hjælper os med at rette fejl. Beskederne læses ikke døgnet rundt. Ring 112, hvis du er i fare.',
    label: 'Hvad skete der?',
    placeholder: 'Hvad gjorde du, og hvad havde du forventet?',
    attached:
      'Sendes fra din konto sammen med appens version ({{appVersion}}).',
    empty: 'Beskriv først problemet.',
    tooLong: 'Forkort teksten til {{maxLength}} tegn.',
    notSent: 'Din besked blev ikke sendt, men teksten er gemt. {{reason}}',
    submit: 'Send besked',
    sentTitle: 'Tak for hjælpen',
    sentMessage: 'Din besked er nået frem til Bavn.',
  },
};
