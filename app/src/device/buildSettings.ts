import Config from 'react-native-config';

export interface BuildSettings {
  /** Empty only in a debug build: a release build fails without an https URL. */
  serverUrl: string;
  hasGoogleMapsKey: boolean;
  hasBugsnagKey: boolean;
}

/** Reads the values that the native build compiled in from app/.env. */
export function readBuildSettings(): BuildSettings {
  return {
    serverUrl: (Config.BAVN_SERVER_URL ?? '').trim().replace(/\/+$/, ''),
    hasGoogleMapsKey: Boolean(Config.GOOGLE_MAPS_API_KEY),
    hasBugsnagKey: Boolean(Config.BUGSNAG_API_KEY),
  };
}
