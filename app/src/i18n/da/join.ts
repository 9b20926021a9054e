import type { en } from '../en';

export const join: typeof en.join = {
  tagline: 'Hjælp fra bekræftede personer nær dig',
  features: {
    identity: {
      title: 'Alle er bekræftet med MitID',
      detail: 'Vi gemmer aldrig dit CPR-nummer.',
    },
    alarm: {
      title: 'Hold SOS nede i 3 sekunder',
      detail: 'Medlemmer tæt på og din kreds får besked.',
    },
    walk: {
      title: 'Bliv fulgt hjem',
      detail: 'Din kreds følger med, til du er fremme.',
    },
  },
  disclaimer:
    'Bavn er en privat tjeneste i beta. Den har ingen forbindelse til politiet, alarmcentralen eller andre myndigheder.',
  signIn: 'Log ind med MitID',
  links: {
    emergency: {
      label: 'Om 112',
      url: 'https://politi.dk/kontakt-politiet/alarm-112',
    },
    mitId: { label: 'Om MitID', url: 'https://www.mitid.dk/' },
  },
  linkFailed: 'Browseren kunne ikke åbnes. Adressen er {{url}}',
  otherLanguage: 'English',
  step: 'Trin {{stepNumber}} af {{stepCount}}',
  failure: {
    cancelled: 'Du forlod MitID undervejs. Prøv igen, når du er klar.',
    refused:
      'MitID kunne ikke bekræfte dig. Prøv igen med din MitID-app eller kodeviser.',
    unreachable: 'MitID svarede ikke. Prøv igen om lidt.',
    expired: 'Det tog for lang tid. Prøv igen.',
    network: 'Intet svar. Tjek, at du er online, og prøv igen.',
    mismatch: 'Det MitID hører ikke til denne konto. Prøv igen med dit eget.',
    unknown: 'Du blev ikke logget ind. Prøv igen.',
  },
  sessionEnd: {
    revoked:
      'Du er blevet logget ud, måske fordi du er logget ind på en anden telefon. Denne telefon får ingen alarmer, før du logger ind igen.',
    deleted: 'Din konto er slettet.',
  },
};
