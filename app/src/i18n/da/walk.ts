import type { en } from '../en';

export const walk: typeof en.walk = {
  mapPin: 'Punkt på kortet',
  expectedAt: 'Ventes kl.\u00a0{{time}}',
  expectedOn: 'Var ventet {{time}}',
  followerCount: '{{count}} i din kreds',
  nobodyFollows: {
    title: 'Ingen følger denne tur',
    detail: 'Tilføj nogen under Kreds',
  },
  status: {
    active: 'På vej nu',
    alarm: 'Brug for hjælp',
    contactLost: 'Ingen kontakt',
    overdue: 'Forsinket',
    arrived: 'Fremme',
    ended: 'Ikke meldt i sikkerhed',
  },
  tile: {
    emptyCircleDetail: 'Ingen følger med',
    startDetail: 'Kredsen ser med',
    nameAndOthers: '{{name}} +{{count}}',
  },
  search: {
    label: 'Adresse eller sted',
    clear: 'Ryd destinationen',
    emptyTitle: 'Stedet blev ikke fundet',
    emptyMessage: 'Tjek stavningen, eller ryd søgningen, og tryk på kortet.',
    emptyMessageWithoutMap: 'Tjek stavningen, eller prøv en vej i nærheden.',
    resultCount_one: '1 sted fundet',
    resultCount_other: '{{count}} steder fundet',
    unknownNumber:
      'Nummer {{number}} blev ikke fundet, så vejen vises i stedet. Tryk på kortet for at vælge det præcise sted.',
    unknownNumberWithoutMap:
      'Nummer {{number}} blev ikke fundet, så vejen vises i stedet.',
  },
  setup: {
    title: 'Gå hjem',
    promptTitle: 'Hvor skal du hen?',
    promptMessage:
      'Søg efter en adresse, eller tryk på kortet. Din kreds kan følge dig, til du er fremme.',
    promptMessageWithoutMap:
      'Søg efter en adresse. Din kreds kan følge dig, til du er fremme.',
    home: 'Hjem',
    saveHome: 'Gem som Hjem',
    forgetHome: 'Fjern som Hjem',
    selected: 'Destination: {{place}}',
    findingRoute: 'Finder en rute',
    distance: '{{distance}} til fods',
    estimatedDistance: 'Skøn: ca. {{distance}}',
    estimated:
      'Bavn kender ingen rute her, så tiden er et skøn. Du kan ændre den nedenfor.',
    noRoute:
      'Uden din position og en forbindelse kan Bavn ikke beregne tiden. Angiv den nedenfor.',
    tooFar:
      'Det tager over 12 timer til fods. Vælg et sted tættere på, eller ret tiden.',
    followers: '{{names}} kan følge med',
    start: 'Start',
    notStarted: 'Turen er måske ikke startet',
  },
  times: {
    title: 'Tid og buffer',
    arrival: 'Fremme ca. kl.\u00a0{{time}}',
    bufferValue: '{{minutes}} min. buffer',
    circleTold: 'kredsen får besked kl.\u00a0{{time}}',
    overdueFrom: 'forsinket fra kl.\u00a0{{time}}',
    duration: 'Gåtid',
    buffer: 'Buffer',
    bufferDetail: 'Du er forsinket efter kl.\u00a0{{time}}',
    decrease: '{{label}}: {{minutes}} minutter mindre',
    increase: '{{label}}: {{minutes}} minutter mere',
  },
  active: {
    title: 'Din tur',
    announcement: 'Din tur er i gang. Du ventes fremme kl.\u00a0{{time}}.',
    remaining: '{{duration}} tilbage',
    late: '{{duration}} over tid',
    progress: 'Så langt er du nået på ruten',
    sharedWith: 'Deles med {{names}}',
    positionSent: 'Position sendt {{age}}',
    positionStale: 'Position senest sendt {{age}}',
    noPositionSent: 'Der er ikke sendt en position endnu',
    overdue:
      'Du er forsinket, og Bavn har sendt besked til din kreds. Forlæng eller afslut turen, hvis du er okay.',
    overdueAlone: 'Du er forsinket. Din kreds er tom, så ingen får besked.',
    offline:
      'Ingen forbindelse. Turen er stadig i gang, og dine positioner sendes, når du er online igen.',
    extend: '+{{minutes}} min.',
    arrive: 'Jeg er fremme',
  },
  pin: {
    title: 'Tast din pinkode',
    offline: 'Der er ingen forbindelse til Bavn. Turen er stadig i gang.',
    arrive: {
      message: 'Så afsluttes turen, og din position deles ikke længere.',
      submit: 'Afslut turen',
    },
    extend: {
      message: 'Så går der længere tid, før du er forsinket.',
      submit: 'Forlæng med {{minutes}} minutter',
    },
  },
  follow: {
    title: 'Følg turen',
    destination: 'Til {{place}}',
    distanceLeft: '{{distance}} fra seneste position',
    battery: 'Batteriet er på {{percent}} %',
    batteryWas: 'Batteriet var på {{percent}} %',
    offline: 'Du har ingen forbindelse, så oplysningerne kan være forældede.',
    contactLost: 'Der er ikke kommet en position i over 5 minutter.',
    overdue: 'Ankomsten er ikke bekræftet.',
    ended: 'Turen sluttede efter 24 timer uden kontakt.',
    advice:
      'Prøv at ringe. Frygter du for personens sikkerhed, så ring 112, og læs den seneste position op.',
    adviceWithoutPosition:
      'Prøv at ringe. Frygter du for personens sikkerhed, så ring 112.',
    openAlarm: 'Se alarmen',
    unavailableTitle: 'Turen deles ikke med dig',
    unavailableMessage: 'Gå tilbage for at se de ture, du kan følge.',
  },
  result: {
    title: 'Tur, {{date}}',
    walker: {
      geofence: {
        title: 'Du er fremme',
        body: 'Din telefon nåede frem kl.\u00a0{{time}}. Turen deles ikke længere.',
      },
      pin: {
        title: 'Din tur er afsluttet',
        body: 'Du afsluttede den med din pinkode kl.\u00a0{{time}}. Turen deles ikke længere.',
      },
      unconfirmed: {
        title: 'Din tur sluttede uden kontakt',
        body: 'Der kom ingen position i 24 timer, så du er ikke meldt i sikkerhed. Giv din kreds besked om, hvordan du har det.',
      },
    },
    follower: {
      geofence: {
        title: '{{name}} er fremme',
        body: 'Telefonen nåede frem kl.\u00a0{{time}}.',
      },
      pin: {
        title: '{{name}} har meldt sig fremme',
        body: 'Turen blev afsluttet med pinkode kl.\u00a0{{time}}.',
      },
      unconfirmed: {
        title: '{{name}} er ikke meldt i sikkerhed',
        body: 'Turen sluttede efter 24 timer uden kontakt.',
      },
    },
  },
  notification: {
    started: {
      title: '{{name}} har startet en tur',
      body: 'Turen startede kl.\u00a0{{time}}. Åbn Bavn for at følge med.',
    },
    overdue: {
      title: '{{name}} er forsinket',
      body: 'Ankomsten var ikke bekræftet kl.\u00a0{{time}}. Åbn Bavn for at se turen.',
    },
    ownOverdue: {
      title: 'Du er forsinket',
      body: 'Åbn Bavn for at forlænge eller afslutte turen.',
    },
    extended: {
      title: '{{name}} har forlænget turen',
      body: 'Pinkoden blev tastet kl.\u00a0{{time}}, og turen er ikke længere forsinket.',
    },
    contactLost: {
      title: '{{name}} sender ikke sin position',
      body: 'Kl.\u00a0{{time}} var der ikke kommet en position fra turen i 5 minutter.',
    },
    contactRestored: {
      title: '{{name}} sender sin position igen',
      body: 'Telefonen sendte en position kl.\u00a0{{time}}.',
    },
  },
};
