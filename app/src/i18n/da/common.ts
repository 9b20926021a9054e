import type { en } from '../en';

export const common: typeof en.common = {
  appName: 'Bavn',
  banner: 'Bavn erstatter ikke\u00a0112.',
  callEmergency: 'Ring 112',
  dialerFailed: 'Opkaldet kunne ikke startes. Tast selv 112.',
  back: 'Tilbage',
  close: 'Luk',
  cancel: 'Annullér',
  continue: 'Fortsæt',
  done: 'Færdig',
  retry: 'Prøv igen',
  loading: 'Henter',
  loadFailed: 'Indholdet kunne ikke hentes',
  verified: 'Identitet bekræftet',
  protectedName: 'Bekræftet medlem med navnebeskyttelse',
  protectedNameShort: 'Et bekræftet medlem',
  tabs: {
    home: 'Hjem',
    circle: 'Kreds',
    history: 'Historik',
    settings: 'Indstillinger',
  },
  failure: {
    network: 'Ingen forbindelse til Bavn. Tjek, at du er online, og prøv igen.',
    rateLimited: 'For mange forsøg. Vent lidt, og prøv igen.',
    unknown: 'Det lykkedes ikke. Prøv igen senere.',
  },
};
