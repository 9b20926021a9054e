import type { LocationProvider } from '@bavn/app/src/ports/location';
import { LOCATION_INTERVAL_MS } from '@bavn/protocol';
import type { DeviceState } from '../device/deviceState';
import type { SimulatedDevice } from '../device/SimulatedDevice';

const PRECISE_ACCURACY_M = 8;
const APPROXIMATE_ACCURACY_M = 2000;

function measurePosition(state: DeviceState) {
  const { permissions, position } = state;
  const isInUse =
    state.appState === 'foreground' || state.backgroundTask !== null;
  const isPermitted =
    permissions.location === 'granted' &&
    (isInUse || permissions.backgroundLocation === 'granted');
  if (!state.hasGpsFix || !isPermitted) {
    return null;
  }
  if (permissions.preciseLocation === 'granted') {
    return { ...position, accuracyM: PRECISE_ACCURACY_M };
  }
  return {
    lat: Number(position.lat.toFixed(2)),
    lng: Number(position.lng.toFixed(2)),
    accuracyM: APPROXIMATE_ACCURACY_M,
  };
}

export function createLocationProvider(
  device: SimulatedDevice,
): LocationProvider {
  return {
    watchPosition(mode, onFix) {
      function emitFix() {
        const measurement = measurePosition(device.getState());
        if (measurement) {
          onFix({ ...measurement, timestampMs: device.getTimeMs() });
        }
      }
      const firstFixTimer = setTimeout(emitFix);
      const intervalTimer = setInterval(emitFix, LOCATION_INTERVAL_MS[mode]);
      const unsubscribe = device.watchState(
        state => [measurePosition(state), state.clockOffsetMs],
        emitFix,
      );
      return () => {
        clearTimeout(firstFixTimer);
        clearInterval(intervalTimer);
        unsubscribe();
      };
    },
  };
}
