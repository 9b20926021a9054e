import type { en } from '../en';

export const billing: typeof en.billing = {
  title: 'Abonnement',
  plans: {
    monthly: {
      name: 'Månedligt abonnement',
      title: 'Månedligt',
      detail: 'Fornyes hver måned',
    },
    yearly: {
      name: 'Årligt abonnement',
      title: 'Årligt',
      detail: 'Fornyes hvert år',
    },
  },
  summary: {
    trial: 'Gratis indtil {{date}}',
    cancelled: 'Udløber {{date}}',
    expired: 'Intet abonnement',
  },
  trialDays_one: 'Sidste gratis dag',
  trialDays_other: 'Gratis i {{count}} dage endnu',
  status: {
    trial:
      'Efter den {{date}} kræver det abonnement at slå alarm og dele ture. Du betaler fra den dag, du tegner det.',
    active:
      'Dit abonnement fornyes den {{date}}. Opsiger du det, beholder du det hele indtil da.',
    renewalDue:
      'Butikken har endnu ikke bekræftet din fornyelse. Alt virker imens, men tjek din betalingsmetode i butikken.',
    cancelled:
      'Dit abonnement er opsagt og bliver ikke fornyet. Du kan slå alarm og dele ture indtil den {{date}}.',
    expired:
      'Tegn abonnement for at slå alarm og dele ture. Du kan stadig hjælpe andre og følge din kreds.',
  },
  sosBlocked: {
    title: 'Ring 112, hvis du er i fare',
    detail: 'Uden abonnement får ingen din alarm',
  },
  included: {
    alarm: 'SOS til medlemmer i nærheden og din kreds',
    recording: 'Lyd og video fra dine alarmer',
    walk: 'Ture, som din kreds kan følge',
  },
  paywall: {
    inDanger: 'Er du i fare lige nu?',
    noAlarmSent: 'Alarmen er ikke sendt. Er du i fare nu?',
    trialEnded: 'Din gratisperiode er slut',
    planEnded: 'Dit abonnement er udløbet',
    subscribed: 'Du kan igen slå alarm og dele ture.',
  },
  renewalTerms:
    'Du betaler via {{storeName}}. Abonnementet fornyes automatisk, og du kan opsige det når som helst.',
  subscribe: 'Tegn abonnement',
  restore: 'Gendan køb',
  storeLink: {
    cancel: 'Opsig i {{storeName}}',
    resume: 'Genoptag i {{storeName}}',
  },
  storeUnreachable:
    'Der er ingen forbindelse til butikken, så priserne kan ikke vises. Tjek, at du er online, og prøv igen.',
  failure: {
    storeFailed:
      'Butikken afviste købet eller svarede ikke. Dit abonnement er uændret. Tjek forbindelse og betaling, og prøv igen.',
    notFound:
      'Butikken har intet aktivt Bavn-abonnement for kontoen på denne telefon.',
    invalid:
      'Butikken bekræftede ikke købet. Har du betalt, så skriv til os under “Meld et problem” i Indstillinger.',
    inUse:
      'Købet tilhører allerede et andet Bavn-medlem. Hvert medlem skal have sit eget.',
    unconfirmed:
      'Bavn har endnu ikke kunnet bekræfte dit køb. Betal ikke igen, men tryk på “Gendan køb” om lidt.',
  },
};
