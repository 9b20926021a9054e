import { LOCATION_INTERVAL_MS, type TrackingMode } from '@bavn/protocol';
import Geolocation, {
  type GeolocationOptions,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { LocationProvider } from '../ports/location';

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
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    // The default provider uses GPS alone and fails with approximate location.
    locationProvider: 'playServices',
  });
  return {
    watchPosition(mode, onFix) {
      const watchId = Geolocation.watchPosition(
        ({ coords, timestamp }) => {
          // Core Location marks invalid coordinates with a negative accuracy.
          if (coords.accuracy >= 0) {
            onFix({
              lat: coords.latitude,
              lng: coords.longitude,
              accuracyM: coords.accuracy,
              timestampMs: Math.round(timestamp),
            });
          }
        },
        // An error does not end the watch. The caller restarts it when fixes stop.
        () => undefined,
        getWatchOptions(mode),
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
