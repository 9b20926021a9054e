export const about = {
  title: 'About Bavn',
  privacy: 'Privacy',
  terms: 'Terms',
  emergency:
    'An alarm goes to other members, not to 112. In danger, call 112 too.',
  hosting: 'Your data is hosted in the EU, in Ireland.',
  sources: {
    title: 'Official sources',
    emergency: 'When and how to call for emergency help',
    mitId: 'Denmark’s national digital ID',
  },
  credits: {
    title: 'Credits',
    openStreetMap: {
      title: '© OpenStreetMap contributors',
      detail: 'Addresses and routes. Open Database License (ODbL)',
    },
    geoNames: {
      title: 'GeoNames',
      detail: 'A selection of town names. CC BY 4.0',
    },
    inter: {
      title: 'Inter',
      detail:
        'Typeface by The Inter Project Authors. SIL Open Font License 1.1',
    },
    materialIcons: {
      title: 'Material Icons',
      detail: 'By Google. Apache License 2.0',
    },
  },
};
