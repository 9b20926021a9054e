import type { en } from '../en';

export const safety: typeof en.safety = {
  memberGone:
    'Bavn kan ikke længere finde personen. En slettet konto kan hverken blokeres eller anmeldes.',
  signals: {
    button: 'Signal',
    title: 'Send et signal',
    audience: {
      sender: 'Alle, der har fået din alarm, kan se det.',
      recipient: '{{name}} kan se, at det er fra dig.',
    },
    kinds: {
      call_112: 'Ring 112 for mig',
      followed: 'Nogen følger efter mig',
      cannot_speak: 'Jeg kan ikke tale',
      hurt: 'Jeg er kommet til skade',
      indoors: 'Jeg er indendørs',
      called_112: 'Jeg har ringet 112',
      close: 'Jeg er tæt på',
      cannot_find: 'Jeg kan ikke finde dig',
    },
    quote: '“{{text}}”',
    sent: 'Sendt',
    sentCount_one: '1 signal sendt',
    sentCount_other: '{{count}} signaler sendt',
    undo: 'Fortryd',
    notConfirmed: 'Ikke bekræftet. {{reason}}',
    limitReached: 'Du kan ikke sende det signal flere gange under denne alarm.',
    notificationBody: 'Et signal fra alarmen. Tryk for at åbne den.',
    emergencyCall: {
      none: 'Intet 112-opkald meldt',
      own: 'Du har ringet 112',
      named: '{{name}} har ringet 112',
      counted_one: 'Nogen har ringet 112',
      counted_other: '{{count}} personer har ringet 112',
    },
  },
  sms: {
    button: 'Send position på sms',
    body: 'Jeg har brug for hjælp. Ring 112 for mig. Min position kl.\u00a0{{time}}: {{coordinates}} (inden for {{accuracy}}).',
    bodyWithOldPosition:
      'Jeg har brug for hjælp. Ring 112 for mig. Min sidst kendte position, {{age}}: {{coordinates}} (inden for {{accuracy}}).',
    bodyWithoutPosition:
      'Jeg har brug for hjælp. Ring 112 for mig. Min telefon kan ikke finde min position. Jeg er her: ',
    failed: 'Beskeder kunne ikke åbnes. Ring 112, eller skriv selv sms’en.',
  },
  visibility: {
    title: 'Hvem kan se mig',
    rowDetail: 'Og hvem du har blokeret',
    now: {
      title: 'Lige nu',
      nobody: 'Ingen medlemmer kan følge din position.',
      walking: 'Din kreds kan følge din tur.',
      helping: '{{names}} kan se dig, mens du er på vej for at hjælpe.',
    },
    when: 'Hvem ser dig hvornår',
    circle: 'Din kreds',
    alarm: {
      title: 'Når du holder SOS nede',
      withCircle:
        '{{names}}. Desuden medlemmer i nærheden, som du ikke har blokeret.',
      emptyCircle: 'Medlemmer i nærheden, som du ikke har blokeret.',
    },
    walk: {
      title: 'Når du deler en tur',
      withCircle: '{{names}}, indtil du er fremme.',
      emptyCircle: 'Ingen, for din kreds er tom.',
    },
    missing: {
      title: 'Hvis du ikke er meldt i sikkerhed',
      withCircle: 'Din kreds kan se din seneste position i 30 dage.',
      emptyCircle: 'Ingen, for din kreds er tom.',
    },
    helping: {
      title: 'Når du tager af sted for at hjælpe',
      detail: 'Kun den, der har slået alarm.',
    },
  },
  blocks: {
    blockedTitle: 'Blokeret',
    noneBlocked: 'Du har ikke blokeret nogen.',
    since: 'Blokeret {{date}}',
    deletedAccount: 'Slettet konto',
    deletedDetail: 'Blokeret {{date}}, også med en ny konto',
    candidatesTitle: 'Personer, du kan blokere',
    noCandidates: 'Her vises personer fra din kreds og dine alarmer.',
    deletedAccountNote:
      'Personer, der har slettet deres konto, vises ikke. Melder de sig ind igen, kan de få dine alarmer, når de er i nærheden, og du kan blokere dem, når I mødes i en kreds eller ved en alarm.',
    relations: {
      circle: 'Forbundet via en kreds',
      former_circle: 'Forbindelsen ophørte {{date}}',
      helper: 'Svarede på din alarm {{date}}',
    },
    block: 'Blokér',
    blockInstead: 'Blokér i stedet',
    unblock: 'Ophæv',
    effects: {
      access:
        'Personen får aldrig dine alarmer eller ture, heller ikke i nærheden, og du får ikke personens.',
      silence:
        'Personen får ikke besked, men kan opdage, at en forbindelse, alarm eller tur er væk.',
      permanence:
        'Det gælder også, hvis personen sletter sin konto og melder sig ind igen. Kun du kan ophæve det.',
    },
    blockPinMessage: '{{name}} mister adgangen med det samme.',
    blockOffline:
      'Der er ingen forbindelse til Bavn, så blokeringen er ikke bekræftet. Prøv igen.',
    doneTitle: '{{name}} er blokeret',
    doneMessage:
      'Personen får ikke besked. Du kan ophæve det i Indstillinger under “Hvem kan se mig”.',
    unblockPinMessage:
      'Personen kan igen få dine alarmer i nærheden, men kommer ikke tilbage i din kreds.',
    circleRefusal:
      'Du har blokeret personen. Du kan ophæve det i Indstillinger under “Hvem kan se mig”.',
  },
  misuse: {
    title: 'Anmeld misbrug',
    link: 'Anmeld eller blokér',
    receivedAlarms: 'Alarmer, du har modtaget',
    noReceivedAlarms:
      'Her vises alarmer, du har svaret på, og din kreds’ alarmer.',
    ownAlarms: 'En hjælper ved min egen alarm',
    ownAlarmsDetail: 'Åbn alarmen under Historik',
    who: 'Hvem drejer det sig om?',
    what: 'Hvad skete der?',
    noHelpersTitle: 'Ingen at anmelde',
    noHelpersMessage:
      'Der er ikke registreret nogen hjælpere ved denne alarm. En slettet konto kan ikke anmeldes.',
    reasons: {
      false_alarm: 'Alarmen var falsk',
      trap: 'Jeg blev lokket hen til stedet',
      harassment: 'Jeg blev chikaneret eller forfulgt',
      threat: 'Jeg blev truet eller overfaldet',
      false_information: 'Personen gav falske oplysninger',
      other: 'Noget andet',
    },
    note: 'Kun Bavn læser din anmeldelse. Vil du anmelde en forbrydelse, så ring til politiet på 114.',
    send: 'Send anmeldelse',
    blockOnly: 'Blokér uden at anmelde',
    sentTitle: 'Din anmeldelse er sendt',
    sentMessage:
      'Personen får ikke at vide, hvem den kommer fra. En anmeldelse blokerer ikke personen.',
    blockToo: 'Blokér også personen',
  },
};
