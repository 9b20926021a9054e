import { parseSignInLink } from '@bavn/protocol';
import { Linking, Platform } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';
import type { IdentityBroker } from '../ports/identityBroker';

const SIGN_IN_LINK = 'bavn://sign-in';
/** The deep link closes the tab, and Android may report the closing first. */
const LINK_AFTER_CLOSE_TIMEOUT_MS = 1000;

function isSignInResult(url: string): boolean {
  return parseSignInLink(url) !== null;
}

async function authorizeInAuthSession(url: string): Promise<string | null> {
  const result = await InAppBrowser.openAuth(url, SIGN_IN_LINK, {
    // Shares no cookies with Safari, so iOS shows no consent dialog.
    ephemeralWebSession: true,
  });
  return result.type === 'success' ? result.url : null;
}

/**
 * Avoids openAuth: after a dismissal on Android it can wait indefinitely for
 * an AppState event, or return the stale link that launched the activity.
 */
async function authorizeInCustomTab(url: string): Promise<string | null> {
  let subscription: { remove(): void } | undefined;
  try {
    return await new Promise<string | null>((resolve, reject) => {
      subscription = Linking.addEventListener('url', event => {
        if (isSignInResult(event.url)) {
          resolve(event.url);
        }
      });
      InAppBrowser.open(url, {
        // Otherwise Android destroys the tab on a switch to the MitID app.
        showInRecents: true,
        // MitID requires a visible address bar.
        enableUrlBarHiding: false,
      }).then(
        () => setTimeout(() => resolve(null), LINK_AFTER_CLOSE_TIMEOUT_MS),
        reject,
      );
    });
  } finally {
    subscription?.remove();
  }
}

export const identityBroker: IdentityBroker = {
  authorize: url =>
    Platform.OS === 'ios'
      ? authorizeInAuthSession(url)
      : authorizeInCustomTab(url),
  async getLaunchLink() {
    const url = await Linking.getInitialURL();
    return url && isSignInResult(url) ? url : null;
  },
};
