import type { en } from '../en';

export const discreet: typeof en.discreet = {
  title: 'Diskret tilstand',
  switch: 'Gør mine alarmer diskrete',
  on: 'Til',
  off: 'Fra',
  badge: 'Diskret',
  message:
    'Til situationer, hvor du gemmer dig. Under din alarm er Bavn lydløs, og skærmen er dæmpet. Selve alarmen er den samme. Notifikationer om din egen tur er også lydløse.',
  patterns: {
    title: 'Tryk for at mærke vibrationerne',
    sent: { title: 'Alarmen er sendt', detail: 'Én lang' },
    notSent: { title: 'Alarmen er ikke sendt', detail: 'Fem korte' },
    helperComing: { title: 'Nogen er på vej', detail: 'To i træk' },
  },
  limits:
    'Bavn kan ikke slå lyden fra for opkald, andre apps, en skærmlæser eller notifikationer, der kommer, mens appen er lukket. Sæt også telefonen på lydløs.',
};
