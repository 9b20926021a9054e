import { LOCATION_INTERVAL_MS, type TrackingMode } from '@bavn/protocol';
import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { LocationFix, LocationProvider } from '../ports/location';

function getWatchOptions(mode: TrackingMode): GeolocationOptions {
  const reportIntervalMs = LOCATION_INTERVAL_MS[mode];
  return {
    // The default of 100 m suppresses every fix of a stationary device.
    distanceFilter: 0,
    // iOS ignores `interval`, so high accuracy would keep GPS on all day. Its
    // low accuracy is 100 m, whereas Android's is city level.
    enableHighAccuracy: mode !== 'idle' || Platform.OS === 'android',
    // Android's interval is inexact; half of it gives each report a new fix.
    interval: reportIntervalMs / 2,
    maximumAge: reportIntervalMs,
  };
}

/** Never call getCurrentPosition: on iOS it stops the running watch. */
export function createLocationProvider(): LocationProvider {
  let nativeWatch: { id: number; mode: TrackingMode } | null = null;
  let fixHandler: ((fix: LocationFix) => void) | null = null;

  function handlePosition({ coords, timestamp }: GeolocationResponse): void {
    // Core Location marks invalid coordinates with a negative accuracy.
    if (coords.accuracy >= 0) {
      fixHandler?.({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        timestampMs: Math.round(timestamp),
      });
    }
  }

  function clearNativeWatch(): void {
    if (nativeWatch) {
      Geolocation.clearWatch(nativeWatch.id);
      nativeWatch = null;
    }
  }

  function restartNativeWatch(mode: TrackingMode): void {
    clearNativeWatch();
    const id = Geolocation.watchPosition(
      handlePosition,
      // An error does not end the watch. The caller restarts it when fixes stop.
      () => undefined,
      getWatchOptions(mode),
    );
    nativeWatch = { id, mode };
  }

  function unsubscribe(): void {
    fixHandler = null;
    // Deferred, so that an immediate watchPosition can reuse the native watch.
    void Promise.resolve().then(() => {
      if (!fixHandler) {
        clearNativeWatch();
      }
    });
  }

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    // The default provider uses GPS alone and fails with approximate location.
    locationProvider: 'playServices',
  });
  return {
    watchPosition(mode, onFix) {
      fixHandler = onFix;
      // An iOS watch recovers by itself, and with the "while using" permission
      // it cannot start again in the background, so a restart keeps it.
      if (Platform.OS !== 'ios' || nativeWatch?.mode !== mode) {
        restartNativeWatch(mode);
      }
      return unsubscribe;
    },
  };
}
