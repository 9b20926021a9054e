export const settings = {
  verified: 'Verified with MitID',
  sections: {
    helping: 'Helping',
    safety: 'Safety',
    account: 'Account',
    data: 'Your data',
    support: 'Help and information',
  },
  radius: {
    on: 'Alarms within {{radius}}',
    off: 'Alarms nearby are off',
    offDetail:
      'You only get alarms from people you look out for, and Bavn does not keep your position in the meantime.',
    slider: 'Alert radius',
    notSaved: 'Your change was not saved. {{reason}}',
  },
  language: {
    title: 'Language',
    detail: 'For screens, spoken prompts and notifications.',
    unsaved:
      'Changed on this phone. Your account follows when you are back online.',
    da: 'Dansk',
    en: 'English',
  },
  changePin: 'Change PIN',
  signOut: {
    action: 'Log out',
    title: 'Log out of Bavn?',
    message:
      'This phone can neither raise nor get alarms until you log on with MitID again.',
  },
  failure: {
    alarm_active: 'Your alarm is still running. End it first.',
    walk_active: 'Your walk is still running. End it first.',
  },
  version: 'Version {{appVersion}}',
  beta: 'Beta',
  pinTitle: 'Enter your PIN',
  export: {
    title: 'Export my data',
    message: 'Get what Bavn has stored about you, as one JSON file.',
    contents: {
      profile: 'Your profile, subscription and circle',
      activity: 'Your alarms, responses and walks',
      recordings: 'Links to your remaining recordings',
    },
    caution:
      'The file can show where you have been, so share it with care. The links only work while you are logged on. To keep a recording, save a copy from History.',
    pinMessage: 'Only you can export your data.',
    submit: 'Export',
    again: 'Export again',
    done: 'Your file was created. If you did not save it, export again.',
  },
  deletion: {
    title: 'Delete account',
    message: 'This is permanent. Nothing can be restored afterwards.',
    consequences: {
      data: 'Your profile, alarms, walks and recordings are deleted',
      circle: 'You leave every circle, and nobody gets your alarms',
      history: 'Your name is removed from other members’ history',
    },
    billing:
      'Deleting your account does not stop payments. If you subscribe, you must also cancel in {{storeName}}.',
    exportFirst: 'Export my data first',
    pinMessage: 'Your account and all your data are deleted for good.',
    submit: 'Delete my account',
    offline:
      'Bavn did not answer, so the deletion is not confirmed. Check your connection and try again.',
  },
  report: {
    title: 'Report a problem',
    message:
      'Bavn is in beta, and your report helps us fix it. Reports are not read around the clock. In danger, call 112.',
    label: 'What happened?',
    placeholder: 'What did you do, and what did you expect?',
    attached: 'Sent from your account, with the app version ({{appVersion}}).',
    empty: 'Describe the problem first.',
    tooLong: 'Shorten the text to {{maxLength}} characters.',
    notSent: 'Your report was not sent, and the text is kept. {{reason}}',
    submit: 'Send report',
    sentTitle: 'Thank you',
    sentMessage: 'Your report has reached Bavn.',
  },
};
