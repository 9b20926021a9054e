export const discreet = {
  title: 'Discreet mode',
  switch: 'Keep my alarms discreet',
  on: 'On',
  off: 'Off',
  badge: 'Discreet',
  message:
    'For when you are hiding. During your alarm, Bavn does not speak or play sounds, and the screen is dimmed. The alarm itself is the same. Notifications about your own walk are silent too.',
  patterns: {
    title: 'Tap to feel each vibration',
    sent: { title: 'Alarm sent', detail: 'One long' },
    notSent: { title: 'Alarm not sent', detail: 'Five short' },
    helperComing: { title: 'Someone is coming', detail: 'Two in a row' },
  },
  limits:
    'Bavn cannot silence calls, other apps, a screen reader, or notifications that arrive while it is closed. Set your phone to silent too.',
};
