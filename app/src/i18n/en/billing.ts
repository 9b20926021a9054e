export const billing = {
  title: 'Subscription',
  plans: {
    monthly: {
      name: 'Monthly plan',
      title: 'Monthly',
      detail: 'Renews every month',
    },
    yearly: {
      name: 'Yearly plan',
      title: 'Yearly',
      detail: 'Renews every year',
    },
  },
  summary: {
    trial: 'Free until {{date}}',
    cancelled: 'Ends {{date}}',
    expired: 'No subscription',
  },
  trialDays_one: 'Last free day',
  trialDays_other: 'Free for {{count}} more days',
  status: {
    trial:
      'After {{date}}, you need a subscription to raise alarms and share walks. Payment starts on the day you subscribe.',
    active:
      'Your plan renews on {{date}}. If you cancel, you keep everything until then.',
    renewalDue:
      'The store has not confirmed your renewal yet. Everything works in the meantime, but check your payment method in the store.',
    cancelled:
      'Your plan is cancelled and will not renew. You can raise alarms and share walks until {{date}}.',
    expired:
      'Subscribe to raise alarms and share walks. You can still help others and follow your circle.',
  },
  sosBlocked: {
    title: 'In danger, call 112',
    detail: 'Without a subscription, SOS alerts nobody',
  },
  included: {
    alarm: 'SOS to members nearby and your circle',
    recording: 'Sound and video from your alarms',
    walk: 'Walks that your circle can follow',
  },
  paywall: {
    inDanger: 'In danger right now?',
    noAlarmSent: 'No alarm was sent. In danger right now?',
    trialEnded: 'Your free months have ended',
    planEnded: 'Your subscription has ended',
    subscribed: 'You can raise alarms and share walks again.',
  },
  renewalTerms:
    'You pay through {{storeName}}. The plan renews automatically, and you can cancel at any time.',
  subscribe: 'Subscribe',
  restore: 'Restore purchase',
  storeLink: {
    cancel: 'Cancel in {{storeName}}',
    resume: 'Resume in {{storeName}}',
  },
  storeUnreachable:
    'The store cannot be reached, so there are no prices to show. Check your connection and try again.',
  failure: {
    storeFailed:
      'The store refused or did not answer. Your subscription is unchanged. Check your connection and payment method, and try again.',
    notFound:
      'The store has no running Bavn subscription for the account on this phone.',
    invalid:
      'The store did not confirm this purchase. If you have paid, tell us under “Report a problem” in Settings.',
    inUse:
      'This purchase already belongs to another Bavn member. Each member needs their own.',
    unconfirmed:
      'Bavn could not confirm your purchase yet. Do not pay again: tap “Restore purchase” in a moment.',
  },
};
