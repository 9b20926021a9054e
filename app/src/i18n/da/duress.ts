import type { en } from '../en';

export const duress: typeof en.duress = {
  title: 'Nødkode',
  pinMessage:
    'En nødkode er en ekstra pinkode, du bruger, hvis du bliver truet. Tast først din sædvanlige pinkode.',
  intro:
    'Tast din nødkode, hvis du bliver tvunget til at afslutte en alarm eller en tur. Telefonen viser den sædvanlige afslutning, men en alarm kører i det skjulte: Position og lyd bliver stadig sendt, og din kreds og hjælperne får at vide, at du måske bliver truet.',
  ending: {
    title: 'Sådan slutter den skjulte alarm',
    testPin:
      'Tast din sædvanlige pinkode under “Test min pinkode” i Indstillinger.',
    hold: 'Eller hold SOS nede for at se den igen, og afslut som normalt. Er pinkoden skiftet imens, er det den eneste måde.',
  },
  limits: {
    title: 'Det kan andre stadig se',
    indicators:
      'Telefonens egne symboler for mikrofon og placering, og på Android Bavns faste notifikation.',
    otherActions:
      'Alle andre steder, også i øvelsen og under “Test min pinkode”, giver nødkoden svaret “Prøv igen senere” og ændrer intet.',
    members:
      'Alle i din kreds og medlemmer i nærheden kan se alarmen på deres egen telefon.',
  },
  note: 'Bavn viser aldrig, om du har en nødkode. En ny erstatter den gamle.',
  choose: 'Vælg en nødkode',
  remove: 'Fjern eventuel nødkode',
  saved: {
    title: 'Din nødkode er gemt',
    message:
      'Den virker kun, når du afslutter en alarm eller en tur. Du afslutter den skjulte alarm med din sædvanlige pinkode under “Test min pinkode”. Gør du senere nødkoden til din sædvanlige pinkode, skal du vælge en ny nødkode.',
  },
  removed: {
    title: 'Nu har du ingen nødkode',
    message: 'Kun din sædvanlige pinkode bliver godkendt.',
  },
  test: {
    title: 'Test min pinkode',
    message: 'Tjek, at du kan huske den, før du får brug for den.',
    submit: 'Test pinkode',
    acceptedTitle: 'Pinkoden er rigtig',
    acceptedMessage: 'Brug den, når du afslutter en alarm eller en tur.',
  },
  warning: {
    title: '{{name}} bliver måske truet',
    notification:
      'Alarmen er stadig aktiv. Du må ikke ringe eller skrive til personen. Ring 112.',
    message:
      'Nødkoden er brugt til at skjule alarmen på telefonen. Du må ikke ringe eller skrive til personen. Ring 112.',
  },
};
