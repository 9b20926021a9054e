import type { en } from '../en';

export const alarm: typeof en.alarm = {
  sos: {
    label: 'SOS',
    hint: 'Slår alarm efter 3 sekunder',
    stop: 'Stop nedtællingen til SOS',
    countdownStarted: 'Alarm om 3 sekunder. Aktivér igen for at stoppe.',
  },
  distanceAway: '{{distance}} væk',
  travelTime: 'ca. {{duration}}',
  goingCount: '{{count}} på vej',
  location: {
    title: 'Læs dette op for 112',
    unknown: 'Se efter et vejskilt eller et butiksnavn.',
  },
  header: {
    sending: 'Sender alarm',
    active: 'Alarm aktiv',
    mute: 'Slå talebeskeder fra',
    unmute: 'Slå talebeskeder til',
  },
  sending: {
    title: 'Kontakter Bavn',
    detail: 'Alarmen er ikke bekræftet endnu.',
  },
  notSent: {
    title: 'Alarmen er ikke sendt – ring 112',
    warning: 'Regn ikke med, at nogen har fået besked.',
    retrying: 'Bavn bliver ved med at prøve.',
    retryingAndRecording: 'Bavn prøver fortsat og optager imens.',
    stop: 'Stop forsøget',
    stopTitle: 'Vil du stoppe forsøget?',
    stopMessage:
      'Bavn sender ikke alarmen, når forbindelsen er tilbage. Hvis den allerede er nået frem, får du den vist igen.',
    stopConfirm: 'Ja, stop forsøget',
    keepTrying: 'Bliv ved med at prøve',
  },
  oldAttempt: {
    title: 'Har du stadig brug for hjælp?',
    message:
      'Du holdt SOS nede den {{time}}, og det blev aldrig bekræftet, at alarmen nåede frem.',
    send: 'Send alarmen nu',
    discard: 'Nej, send den ikke',
  },
  active: {
    waiting: 'Venter på, at nogen svarer',
    nobodyAlerted: 'Ring 112. Ingen har fået alarmen.',
    nobodyComing: 'Ring 112. Ingen er på vej endnu.',
    stillLooking: 'Bavn leder stadig efter medlemmer i nærheden.',
    needsPosition:
      'Bavn skal kende din position for at alarmere medlemmer i nærheden.',
    going_one: '{{count}} person er på vej',
    going_other: '{{count}} personer er på vej',
    alerted: '{{count}} alarmeret',
    reached_one: 'nået frem til {{count}} telefon',
    reached_other: 'nået frem til {{count}} telefoner',
    unlistedHelpers: 'Yderligere {{count}} er på vej, men er længere væk',
    offline:
      'Ingen forbindelse. Alarmen er stadig aktiv, men din position og listen her er måske ikke opdateret.',
    wasStopped:
      'Alarmen nåede frem, før du stoppede. Afslut den med din pinkode, hvis du er i sikkerhed.',
    cancel: 'Afslut med pinkode',
    sessionReplaced:
      'Du er logget ind på en anden telefon. Se dine hjælpere, og afslut alarmen der. Denne telefon sender fortsat sin position.',
  },
  helper: {
    noPosition: 'På vej · ukendt afstand',
    arrived: 'Siger, at I er sammen',
    code: 'Spørg efter koden {{code}}',
    confirm: 'Jeg er i sikkerhed hos hjælperen',
    unnamed: 'Hjælperen',
    confirmTitle: 'Er du i sikkerhed hos hjælperen?',
    confirmMessage:
      '{{name}} skal også bekræfte, og så slutter alarmen. Bekræft kun, når I er sammen.',
    confirmEndsMessage:
      '{{name}} har bekræftet, så dit svar afslutter alarmen. Bekræft kun, når I er sammen.',
    confirmAnswer: 'Ja, jeg er i sikkerhed',
    notYet: 'Ikke endnu',
    waiting: 'Du har bekræftet. Alarmen slutter, når hjælperen også gør det.',
  },
  cancel: {
    title: 'Tast din pinkode',
    message: 'Alarmen er aktiv, indtil du taster den rigtige pinkode.',
    submit: 'Afslut alarmen',
    stillActive: 'Alarmen er stadig aktiv.',
    offline: 'Ingen forbindelse. Alarmen er stadig aktiv. Prøv igen om lidt.',
  },
  detail: {
    title: 'Alarm',
    titles: { nearby: 'Alarm i nærheden', circle: 'Alarm i din kreds' },
    raised: 'Startet {{age}}',
    position: 'Position',
    nobodyGoing: 'ingen på vej',
    awaitingPosition:
      'Ingen position endnu. Den vises, så snart telefonen finder den.',
    positionHidden: 'Positionen er skjult, indtil du tager af sted.',
    safetyAdvice:
      'Din egen sikkerhed kommer først. Hold afstand, og ring 112, hvis du ser vold.',
    offline: 'Ingen forbindelse. Det, du ser, er måske ikke opdateret.',
    go: 'Jeg er på vej',
    decline: 'Kan ikke hjælpe',
    withdraw: 'Kan alligevel ikke hjælpe',
    confirm: 'Meld jer i sikkerhed',
    confirmTitle: 'Er I sammen og i sikkerhed?',
    confirmMessage: 'Alarmen slutter, når I begge har bekræftet.',
    confirmAnswer: 'Ja, vi er i sikkerhed',
    codeTitle: 'Din kode er {{code}}',
    codeMessage: 'Du har navnebeskyttelse, så sig koden, når du er fremme.',
    response: {
      going: 'Du er på vej. {{name}} kan se, hvor du er.',
      goingWithoutPosition:
        'Du er på vej. {{name}} kan først se, hvor du er, når din telefon har en position.',
      confirmedBySender:
        '{{name}} har meldt sig i sikkerhed hos dig. Hvis I er sammen, så bekræft for at afslutte alarmen.',
      arrived:
        'Du har bekræftet. {{name}} skal også bekræfte, før alarmen slutter.',
      declined: 'Du er ikke på vej. Du kan stadig vælge at tage af sted.',
    },
    unavailableTitle: 'Du kan ikke længere se alarmen',
    unavailableMessage: 'Aktive alarmer i nærheden vises under Hjem.',
  },
  end: {
    title: 'Alarmen er afsluttet',
    cardTitle: '{{name}} har afsluttet alarmen',
    expiredTitle: 'Ingen kontakt i 2 timer, ikke meldt i sikkerhed',
    expiredCardTitle: '{{name}} er ikke meldt i sikkerhed',
    reasons: {
      resolved_pin: 'Med pinkode kl.\u00a0{{time}}',
      resolved_contact: 'Hos en hjælper kl.\u00a0{{time}}',
      expired: 'Ingen kontakt i 2 timer',
    },
    messages: {
      resolved_pin:
        '{{name}} afsluttede alarmen med sin pinkode kl.\u00a0{{time}}. Du behøver ikke tage derhen.',
      resolved_contact:
        '{{name}} og en hjælper meldte sig begge i sikkerhed kl.\u00a0{{time}}. Tak, fordi du stod klar.',
      expired:
        '{{name}} afsluttede aldrig alarmen, og den udløb kl.\u00a0{{time}}. Ring 112, hvis du er bekymret.',
    },
    trailFailed: 'Den seneste position kunne ikke hentes.',
  },
};
