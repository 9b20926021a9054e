import type { en } from '../en';

export const practice: typeof en.practice = {
  title: 'Øv dig',
  tileDetail: 'Ingen får besked',
  header: {
    title: 'Dette er en øvelse',
    detail: 'Ingen får besked. Intet bliver optaget.',
    close: 'Luk øvelsen',
  },
  button: {
    label: 'SOS-øvelse',
    caption: 'Øvelse',
    hint: 'Starter en øvelse efter 3 sekunder. Ingen får besked',
    stop: 'Stop øvelsens nedtælling',
    countdownStarted: 'Øvelse om 3 sekunder. Aktivér igen for at stoppe.',
  },
  closesByItself:
    'Øvelsen lukker af sig selv. Brug for hjælp nu? Luk den, og hold den røde SOS nede.',
  alarm: {
    title: 'Sådan foregår en rigtig alarm',
    alerted: 'Din kreds og medlemmer i nærheden får din position.',
    recorded: 'Din telefon optager lyd og video.',
    helpers: 'Du kan se, hvem der er på vej.',
  },
  sound: {
    play: 'Hør, hvordan en alarm lyder',
    title: 'Øvelse: Sådan lyder en alarm',
    body: 'Ingen har brug for hjælp, og ingen har fået besked.',
    denied: 'Tillad notifikationer for at høre, hvordan en alarm lyder.',
  },
  pin: {
    message: 'Brug din rigtige pinkode.',
    submit: 'Afslut øvelsen',
    offline: 'Ingen forbindelse, så din pinkode kan ikke tjekkes.',
  },
  done: {
    title: 'Mere skal der ikke til',
    message:
      'Hold SOS nede i 3 sekunder, og afslut med din pinkode. Ingen fik besked, og intet blev optaget.',
  },
  prompts: {
    sent: 'Dette er en øvelse. Ved en rigtig alarm hører du: {{prompt}}',
    ended: 'Øvelsen er slut.',
  },
};
