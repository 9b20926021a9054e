// A wrong name fails silently on a phone; `npm run check:phone` verifies these.
export const NOTIFICATION_ICON = 'ic_notification';
export const NOTIFICATION_SOUND = 'bavn_alarm';
