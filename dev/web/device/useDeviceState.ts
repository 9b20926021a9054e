import { useSyncExternalStore } from 'react';
import type { SimulatedDevice } from './SimulatedDevice';

export function useDeviceState(device: SimulatedDevice) {
  return useSyncExternalStore(device.subscribe, device.getState);
}
