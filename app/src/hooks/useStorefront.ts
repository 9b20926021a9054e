import { usePorts } from './usePorts';

const STOREFRONT_BY_PLATFORM = {
  ios: {
    storeName: 'App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  android: {
    storeName: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

export function useStorefront() {
  return STOREFRONT_BY_PLATFORM[usePorts().deviceInfo.platform];
}
