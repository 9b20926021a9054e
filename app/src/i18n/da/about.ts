import type { en } from '../en';

export const about: typeof en.about = {
  title: 'Om Bavn',
  privacy: 'Privatliv',
  terms: 'Vilkår',
  emergency:
    'En alarm går til andre medlemmer, ikke til 112. Ring også 112, hvis du er i fare.',
  hosting: 'Dine data opbevares i EU, i Irland.',
  sources: {
    title: 'Officielle kilder',
    emergency: 'Hvornår og hvordan du ringer efter akut hjælp',
    mitId: 'Danmarks digitale ID',
  },
  credits: {
    title: 'Tak til',
    openStreetMap: {
      title: '© OpenStreetMap-bidragydere',
      detail: 'Adresser og ruter. Open Database License (ODbL)',
    },
    geoNames: { title: 'GeoNames', detail: 'Et udvalg af bynavne. CC BY 4.0' },
    inter: {
      title: 'Inter',
      detail:
        'Skrifttype af The Inter Project Authors. SIL Open Font License 1.1',
    },
    materialIcons: {
      title: 'Material Icons',
      detail: 'Af Google. Apache License 2.0',
    },
  },
};
