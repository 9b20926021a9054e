export const circle = {
  title: 'Your circle',
  subtitle: 'They get all your alarms and can follow your walks.',
  offline: 'No connection. This list may be out of date.',
  empty: {
    title: 'Nobody is in your circle yet',
    message:
      'Ask someone you trust to open Bavn and show you their code. They get your alarms however far away they are.',
  },
  sections: {
    requests: 'Waiting for you',
    owner: 'They look out for you',
    contact: 'You look out for',
  },
  request: {
    detail: 'Wants you in their circle',
    accept: 'Accept',
    decline: 'Decline',
  },
  link: {
    pending: 'Has not answered yet',
    since: 'Since {{date}}',
    menu: 'Options for {{name}}',
    follow: 'See the walk',
    reverse: 'Add to my circle too',
  },
  remove: {
    pending: {
      message:
        'If you withdraw your request, you need a new code to ask again.',
      action: 'Withdraw request',
    },
    owner: {
      message:
        'If you remove them, they can no longer follow your walks, and get your alarms only when they are nearby. They are not notified.',
      action: 'Remove from my circle',
    },
    contact: {
      message:
        'If you leave their circle, you stop getting their walks, and get their alarms only when you are nearby. They are not notified.',
      action: 'Leave their circle',
    },
  },
  code: {
    title: 'My code',
    show: 'Show my code',
    explanation:
      'Give this code to someone you want to look out for. You see their verified name before you accept.',
    spelled: 'Your code: {{characters}}',
    validity: 'Works once, until {{time}}',
    share: 'Share code',
    shareText: 'Add me to your circle in Bavn with the code {{code}}',
    shareFailed: 'Sharing did not open. Read the code aloud instead.',
  },
  add: {
    title: 'Add by code',
    explanation:
      'Ask the person to open Circle in Bavn and tap “Show my code”.',
    label: 'Their code',
    malformed:
      'A code has {{length}} letters and digits. Check it and try again.',
    consequence:
      'Once they accept, they get all your alarms and see where you are during an alarm or a walk.',
    send: 'Send request',
  },
  failure: {
    invalidCode:
      'That code is wrong, used or expired. Check it, or ask for a new one.',
    ownCode: 'That is your own code. Type the other person’s code.',
    linkExists: 'They are already in your circle, or have a request from you.',
    full: 'A circle can hold {{limit}} people. Remove someone first.',
    rateLimited: 'Too many tries. Try again in an hour.',
    walkActive: 'You cannot remove anyone during your walk. End it first.',
  },
  notification: {
    title: '{{name}} wants you in their circle',
    body: 'Open Bavn to accept or decline.',
  },
};
