const privacy = {
  title: 'Privacy',
  summary:
    'Other members see your position only when you raise an alarm, go to help or share a walk. Bavn shows no ads and sells no data. Your data is hosted in the EU, in Ireland.',
  sections: {
    identity: {
      heading: 'Who you are',
      paragraphs: [
        'From MitID, Bavn keeps a pseudonym and your name, and never your CPR number. If you have name protection, you appear without a name.',
        'Bavn also stores your settings, your circle, your subscription and an address for notifications to your phone. Your PIN, and a duress PIN if you choose one, are stored only as hashes. Neither the app nor your export shows whether you have a duress PIN.',
      ],
    },
    idlePosition: {
      heading: 'When nothing is happening',
      paragraphs: [
        'While alarms nearby are on, your phone sends its position about every 5 minutes, each time you open Bavn, and when you have moved 250 m. If you allow it, this also happens when the app is closed or not in use.',
        'Bavn keeps only the latest of these positions, and uses it to find out whether an alarm is near you. If you raise an alarm or go to help before your phone has a newer one, it is the first position shown. It is erased when you turn alarms nearby off or log out.',
      ],
    },
    alarm: {
      heading: 'When you raise an alarm',
      paragraphs: [
        'Your circle and the members nearby see your name and your live position. When the alarm ends, members nearby lose your position, and your circle gets no newer one.',
        'Your phone records sound and video. The recordings are stored encrypted, and no other member can open them.',
        'If you end an alarm or a walk with your duress PIN, an alarm runs hidden. Your phone goes on sending position and sound, also if you log out, and everyone who was alerted can see that you used it. A contact whom you remove meanwhile keeps that alarm. The hidden part appears in your history and export once you have brought the alarm back or ended it.',
      ],
    },
    helping: {
      heading: 'When you help',
      paragraphs: [
        'Until you answer “I’m going”, you are only part of a count. From then on, the sender sees your name and your live position, until you withdraw or the alarm ends. Unless you withdraw, your name stays in the sender’s history. Either way, the sender can find it for 30 days in order to block you.',
        'Everyone on an alarm can see which signals were sent. The sender also sees who sent them. Signals are deleted with the alarm’s positions.',
      ],
    },
    walk: {
      heading: 'When you share a walk',
      paragraphs: [
        'Your circle sees your position, route, destination, expected arrival and battery level until you arrive. Searches and routes are handled by Bavn’s own server, which does not store what you search for.',
      ],
    },
    blocking: {
      heading: 'Blocking and misuse',
      paragraphs: [
        'When you block someone, neither of you gets the other’s alarms or walks, and they are not told. The block is your record. It holds no name, only a keyed hash of their MitID pseudonym, so it still works if they delete their account and join again. It is kept until you undo it or delete your account.',
        'When a circle link or request is removed, each of you can find the other’s name for 30 days in order to block them. Deleting an account also erases who its owner has met, so it can no longer be blocked or reported.',
        'A misuse report names the alarm, the two members and the reason. Only Bavn reads it, and it is kept until its author deletes their account. If the reported member deletes theirs, the report keeps only the same kind of hash of them. If Bavn suspends a member, it keeps that hash until the suspension is lifted.',
      ],
    },
    retention: {
      heading: 'What is kept, and for how long',
      paragraphs: [
        'Recordings are deleted 48 hours after the alarm began.',
        'Positions, routes and destinations are deleted 48 hours after the alarm or walk ends. If it ends without you being confirmed safe, they are kept for 30 days and your circle can see them, because you may be missing.',
        'A message that has not reached your phone waits for up to 30 days.',
        'The times and outcomes of your alarms and walks, the alarms you were alerted to, your answers and your problem reports are kept until you delete your account.',
      ],
    },
    providers: {
      heading: 'What other companies learn',
      paragraphs: [
        'Maps are drawn by Apple on iPhone and by Google on Android. They learn your IP address, details of your phone and which area the map shows. If you open directions in a maps app, it learns where you are going.',
        'If the app fails, a report may go to Bugsnag, a US company that processes it outside the EU. It holds the error, details of your phone and a random device id, but no name, position or PIN.',
        'The MitID broker learns that you log on to Bavn. App Store or Google Play handles your payment, and Bavn never sees your card.',
      ],
    },
    rights: {
      heading: 'Your rights',
      paragraphs: [
        'Bavn uses your data to give you the service that you joined. In Settings you can export your data and delete your account at any time, also without a subscription.',
        'The publisher named on Bavn’s page in App Store or Google Play is responsible for your data. Write to the address given there, or use “Report a problem”, to have data corrected or to object. You can complain to Datatilsynet, the Danish Data Protection Agency.',
      ],
    },
  },
};

const terms = {
  title: 'Terms',
  summary:
    'Bavn passes alarms between its members. It does not replace 112, and it has no link to the police, the emergency service or any public authority.',
  sections: {
    limits: {
      heading: 'What Bavn cannot promise',
      paragraphs: [
        'Helpers are private people who choose whether to come. There may be nobody near you. An alarm needs battery and a connection, and a position can be wrong.',
        'Bavn is in beta and may have faults. In danger, always call 112.',
      ],
    },
    conduct: {
      heading: 'Your part',
      paragraphs: [
        'Your account is personal. Raise an alarm only when you feel unsafe or need help, and use another member’s name and position only to help them.',
        'When you help, your own safety comes first, and you have no special powers. You are responsible for how you use and share your recordings.',
        'If you misuse Bavn, you can be suspended from receiving strangers’ alarms. Your own SOS and your circle keep working.',
      ],
    },
    subscription: {
      heading: 'Subscription',
      paragraphs: [
        'The first 3 months are free, and they do not turn into a paid plan by themselves. After that, you need a monthly or yearly subscription to raise an alarm or start a walk. Helping and following others stays free.',
        'You pay through App Store or Google Play, at the price shown before you buy. The plan renews until you cancel it there. You can cancel at any time, and you keep it to the end of the period that you paid for. Refunds follow the store’s rules and your rights as a consumer.',
      ],
    },
    leaving: {
      heading: 'Leaving Bavn',
      paragraphs: [
        'You can delete your account in Settings at any time. That does not cancel your subscription in the store.',
      ],
    },
  },
};

const accountDeletion = {
  title: 'Delete your account',
  summary:
    'You can delete your Bavn account yourself. It takes effect at once and cannot be undone.',
  sections: {
    onWeb: {
      heading: 'On this page, without the app',
      paragraphs: [
        'Log on with MitID above, and confirm with your PIN. If you have forgotten it, you can choose a new one. Bavn has neither your email address nor your phone number, so only MitID can prove that the account is yours. Cookies tie the logon to your browser for 30 minutes.',
      ],
    },
    inApp: {
      heading: 'In the app',
      paragraphs: [
        'Open Settings, choose “Delete account” and enter your PIN. End a running alarm or walk first.',
      ],
    },
    scope: {
      heading: 'What is deleted',
      paragraphs: [
        'Your profile, circle, alarms, answers, walks, positions, recordings, signals, blocks, purchases and reports. Your name is removed from other members’ history.',
        'If someone has blocked or reported you, or Bavn has suspended you, a keyed hash without your name remains, so that the block, report or suspension still applies if you join again.',
      ],
    },
    billing: {
      heading: 'Cancel your subscription too',
      paragraphs: [
        'Deleting your account does not stop payments. Cancel your subscription in App Store or Google Play.',
      ],
    },
  },
};

export const en = { privacy, terms, accountDeletion };
