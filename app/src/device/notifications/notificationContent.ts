import { AndroidStyle, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import { brandColors } from '../../theme/palette';
import { NOTIFICATION_ICON } from './resourceNames';

/** On Android, Notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

/** The fields that every notification of the app shares. */
export function buildNotificationContent(
  title: string,
  body: string,
): Notification {
  return {
    title: escapeText(title),
    body: escapeText(body),
    android: {
      smallIcon: NOTIFICATION_ICON,
      color: brandColors.hero,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
      // Notifee rejects a BIGTEXT style with empty text.
      ...(body !== '' && {
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      }),
    },
  };
}
