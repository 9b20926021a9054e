export const safety = {
  memberGone:
    'Bavn can no longer find this person. A deleted account cannot be blocked or reported.',
  signals: {
    button: 'Signal',
    title: 'Send a signal',
    audience: {
      sender: 'Everyone who got your alarm sees it.',
      recipient: '{{name}} sees that it is from you.',
    },
    kinds: {
      call_112: 'Call 112 for me',
      followed: 'I’m being followed',
      cannot_speak: 'I can’t speak',
      hurt: 'I’m hurt',
      indoors: 'I’m indoors',
      called_112: 'I have called 112',
      close: 'I’m close',
      cannot_find: 'I can’t find you',
    },
    quote: '“{{text}}”',
    sent: 'Sent',
    sentCount_one: '1 signal sent',
    sentCount_other: '{{count}} signals sent',
    undo: 'Undo',
    notConfirmed: 'Not confirmed. {{reason}}',
    limitReached: 'You cannot send this signal again in this alarm.',
    notificationBody: 'A signal from their alarm. Tap to open it.',
    emergencyCall: {
      none: 'No call to 112 reported',
      own: 'You have called 112',
      named: '{{name}} has called 112',
      counted_one: 'Someone has called 112',
      counted_other: '{{count}} people have called 112',
    },
  },
  sms: {
    button: 'Text my position',
    body: 'I need help. Call 112 for me. My position at {{time}}: {{coordinates}} (within {{accuracy}}).',
    bodyWithOldPosition:
      'I need help. Call 112 for me. My last known position, {{age}}: {{coordinates}} (within {{accuracy}}).',
    bodyWithoutPosition:
      'I need help. Call 112 for me. My phone cannot find my position. I am at: ',
    failed: 'Messages did not open. Call 112, or write the text yourself.',
  },
  visibility: {
    title: 'Who can see me',
    rowDetail: 'And who you have blocked',
    now: {
      title: 'Right now',
      nobody: 'No member can see your live position.',
      walking: 'Your circle can follow your walk.',
      helping: '{{names}} can see you while you go to help.',
    },
    when: 'Who sees you, and when',
    circle: 'Your circle',
    alarm: {
      title: 'When you hold SOS',
      withCircle:
        '{{names}}. Also members nearby, unless you have blocked them.',
      emptyCircle: 'Members nearby, unless you have blocked them.',
    },
    walk: {
      title: 'When you share a walk',
      withCircle: '{{names}}, until you arrive.',
      emptyCircle: 'Nobody, as your circle is empty.',
    },
    missing: {
      title: 'If you are not confirmed safe',
      withCircle: 'Your circle keeps your last position for 30 days.',
      emptyCircle: 'Nobody, as your circle is empty.',
    },
    helping: {
      title: 'When you go to help',
      detail: 'Only the person who raised the alarm.',
    },
  },
  blocks: {
    blockedTitle: 'Blocked',
    noneBlocked: 'You have not blocked anyone.',
    since: 'Blocked {{date}}',
    deletedAccount: 'Deleted account',
    deletedDetail: 'Blocked {{date}}, also if they join again',
    candidatesTitle: 'People you can block',
    noCandidates: 'People from your circle and your alarms appear here.',
    deletedAccountNote:
      'Someone who has deleted their account is not listed. If they join again, they can get your alarms when nearby, and you can block them once you meet in a circle or an alarm.',
    relations: {
      circle: 'Linked through a circle',
      former_circle: 'Circle link ended {{date}}',
      helper: 'Answered your alarm {{date}}',
    },
    block: 'Block',
    blockInstead: 'Block instead',
    unblock: 'Unblock',
    effects: {
      access:
        'They never get your alarms or walks, even when nearby, and you do not get theirs.',
      silence:
        'They are not told. They may notice that a circle link, alarm or walk is gone.',
      permanence:
        'It holds even if they delete their account and join again. Only you can undo it.',
    },
    blockPinMessage: '{{name}} loses access at once.',
    blockOffline:
      'Bavn cannot be reached, so the block is not confirmed. Try again.',
    doneTitle: '{{name}} is blocked',
    doneMessage:
      'They are not told. You can undo it in Settings, under “Who can see me”.',
    unblockPinMessage:
      'They can get your alarms again when nearby. They do not return to your circle.',
    circleRefusal:
      'You have blocked this person. You can undo it in Settings, under “Who can see me”.',
  },
  misuse: {
    title: 'Report misuse',
    link: 'Report or block',
    receivedAlarms: 'Alarms you received',
    noReceivedAlarms:
      'Alarms that you answered, and your circle’s alarms, appear here.',
    ownAlarms: 'A helper on my own alarm',
    ownAlarmsDetail: 'Open the alarm in History',
    who: 'Who is it about?',
    what: 'What happened?',
    noHelpersTitle: 'Nobody to report',
    noHelpersMessage:
      'No helper is on record for this alarm. A deleted account cannot be reported.',
    reasons: {
      false_alarm: 'The alarm was false',
      trap: 'I was lured to the place',
      harassment: 'I was harassed or followed',
      threat: 'I was threatened or harmed',
      false_information: 'They gave false information',
      other: 'Something else',
    },
    note: 'Only Bavn reads your report. To report a crime, call the police on 114.',
    send: 'Send report',
    blockOnly: 'Block without reporting',
    sentTitle: 'Your report is sent',
    sentMessage:
      'They are not told who reported them. A report does not block them.',
    blockToo: 'Block them too',
  },
};
