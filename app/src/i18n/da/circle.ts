import type { en } from '../en';

export const circle: typeof en.circle = {
  title: 'Din kreds',
  subtitle: 'De får alle dine alarmer og kan følge dine ture.',
  offline: 'Ingen forbindelse. Listen er måske ikke opdateret.',
  empty: {
    title: 'Der er ingen i din kreds endnu',
    message:
      'Bed en, du stoler på, om at åbne Bavn og vise dig sin kode. Så får personen dine alarmer uanset afstanden.',
  },
  sections: {
    requests: 'Venter på dit svar',
    owner: 'De passer på dig',
    contact: 'Du passer på',
  },
  request: {
    detail: 'Vil have dig med i sin kreds',
    accept: 'Acceptér',
    decline: 'Afvis',
  },
  link: {
    pending: 'Har ikke svaret endnu',
    since: 'Siden {{date}}',
    menu: 'Muligheder for {{name}}',
    follow: 'Se turen',
    reverse: 'Føj også til min kreds',
  },
  remove: {
    pending: {
      message:
        'Hvis du trækker anmodningen tilbage, skal du bruge en ny kode for at spørge igen.',
      action: 'Træk anmodningen tilbage',
    },
    owner: {
      message:
        'Hvis du fjerner personen, kan vedkommende ikke følge dine ture og får kun dine alarmer, når I er tæt på hinanden. Personen får ikke besked.',
      action: 'Fjern fra min kreds',
    },
    contact: {
      message:
        'Hvis du forlader kredsen, kan du ikke følge personens ture, og du får kun alarmerne, når du er i nærheden. Personen får ikke besked.',
      action: 'Forlad kredsen',
    },
  },
  code: {
    title: 'Min kode',
    show: 'Vis min kode',
    explanation:
      'Giv koden til en, du gerne vil passe på. Du ser personens bekræftede navn, før du accepterer.',
    spelled: 'Din kode: {{characters}}',
    validity: 'Virker én gang, indtil {{time}}',
    share: 'Del koden',
    shareText: 'Føj mig til din kreds i Bavn med koden {{code}}',
    shareFailed: 'Koden kunne ikke deles. Læs den højt i stedet.',
  },
  add: {
    title: 'Tilføj med kode',
    explanation:
      'Bed personen om at åbne Kreds i Bavn og trykke på “Vis min kode”.',
    label: 'Personens kode',
    malformed:
      'En kode består af {{length}} bogstaver og tal. Tjek den, og prøv igen.',
    consequence:
      'Når personen har accepteret, får vedkommende alle dine alarmer og kan se, hvor du er under en alarm eller en tur.',
    send: 'Send anmodning',
  },
  failure: {
    invalidCode:
      'Koden er forkert, brugt eller udløbet. Tjek den, eller bed om en ny.',
    ownCode: 'Det er din egen kode. Tast den andens kode.',
    linkExists:
      'Personen er allerede i din kreds eller har fået din anmodning.',
    full: 'Der kan højst være {{limit}} personer i en kreds. Fjern en for at få plads.',
    rateLimited: 'For mange forsøg. Prøv igen om en time.',
    walkActive: 'Du kan ikke fjerne nogen under din tur. Afslut den først.',
  },
  notification: {
    title: '{{name}} vil have dig med i sin kreds',
    body: 'Åbn Bavn for at acceptere eller afvise.',
  },
};
