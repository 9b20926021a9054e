export const join = {
  tagline: 'Help from verified people near you',
  features: {
    identity: {
      title: 'Everyone is identity-checked',
      detail: 'We never store your CPR number.',
    },
    alarm: {
      title: 'Hold SOS for 3 seconds',
      detail: 'Members nearby and your circle are told.',
    },
    walk: {
      title: 'Walk home with company',
      detail: 'Your circle follows until you arrive.',
    },
  },
  disclaimer:
    'Bavn is a private service in beta. It has no link to the police, the emergency service or any public authority.',
  signIn: 'Log on with MitID',
  links: {
    emergency: {
      label: 'About 112',
      url: 'https://lifeindenmark.borger.dk/healthcare/emergencies',
    },
    mitId: { label: 'About MitID', url: 'https://www.mitid.dk/en-gb/' },
  },
  linkFailed: 'The browser did not open. The address is {{url}}',
  otherLanguage: 'Dansk',
  step: 'Step {{stepNumber}} of {{stepCount}}',
  failure: {
    cancelled:
      'You left MitID before it finished. Try again when you are ready.',
    refused:
      'MitID could not verify you. Try again with your MitID app or code display.',
    unreachable: 'MitID did not answer. Try again in a moment.',
    expired: 'That took too long. Try again.',
    network: 'No answer. Check your connection and try again.',
    mismatch:
      'That MitID does not belong to this account. Try again with your own.',
    unknown: 'Logging on did not work. Try again.',
  },
  sessionEnd: {
    revoked:
      'You were logged out, perhaps because you logged on with another phone. This phone gets no alarms until you log on again.',
    deleted: 'Your account has been deleted.',
  },
};
