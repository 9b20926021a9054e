import type { en } from '../en';

export const notifications: typeof en.notifications = {
  channels: {
    urgent: 'Alarmer',
    update: 'Opdateringer',
    silent: 'Diskret tilstand',
    background: 'Bavn i baggrunden',
  },
  alarm: {
    title: '{{name}} har brug for hjælp',
    circleBody: 'Du er med i personens kreds. Åbn Bavn for at se alarmen.',
    nearbyBody: 'En alarm tæt på dig. Åbn Bavn for at se hvor.',
    distanceBody: 'Cirka {{distance}} fra dig. Åbn Bavn for at se hvor.',
  },
  alarmEnded: {
    resolved_pin: {
      title: '{{name}} har afsluttet alarmen',
      body: 'Den blev afsluttet med pinkode.',
    },
    resolved_contact: {
      title: '{{name}} er sammen med en hjælper',
      body: 'De har begge meldt sig i sikkerhed. Alarmen er afsluttet.',
    },
    expired: {
      title: '{{name}} er ikke meldt i sikkerhed',
      body: 'Ingen kontakt i 2 timer, ikke meldt i sikkerhed. Ring 112, hvis du er bekymret.',
    },
  },
  background: {
    alarm: {
      title: 'SOS er slået til',
      body: 'Åbn Bavn for at se status for din alarm.',
    },
    helping: {
      title: 'Du er på vej for at hjælpe',
      body: 'Bavn deler din position med den, der har slået alarm.',
    },
    walk: {
      title: 'Din tur er i gang',
      body: 'Bavn bruger din position, indtil turen slutter.',
    },
    presence: {
      title: 'Klar til at hjælpe',
      body: 'Bavn bruger din position til at finde alarmer tæt på dig.',
    },
  },
};
