import type { en } from '../en';

export const prompts: typeof en.prompts = {
  sent: 'Alarmen er sendt.',
  sentLate: 'Din alarm er nu sendt.',
  nobodyAlerted: 'Ingen har fået besked endnu. Ring 1 1 2.',
  notSent: 'Alarmen er ikke sendt. Ring 1 1 2.',
  helperComing: '{{name}} er på vej.',
  helperAsksToConfirm: '{{name}} beder dig bekræfte, at du er i sikkerhed.',
  lastHelperWithdrew: 'Der er ikke længere nogen på vej. Ring 1 1 2.',
  ended: 'Alarmen er afsluttet.',
  expired:
    'Alarmen er udløbet. Hold S O S nede igen, hvis du har brug for hjælp.',
};
