import { Linking, Platform, Share } from 'react-native';
import type { ExternalApps } from '../ports/system';

// No canOpenURL check: on Android it depends on package visibility.
async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const externalApps: ExternalApps = {
  openUrl,
  openDialer: phoneNumber => openUrl(`tel:${phoneNumber}`),
  composeSms(body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return openUrl(`sms:${separator}body=${encodeURIComponent(body)}`);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
