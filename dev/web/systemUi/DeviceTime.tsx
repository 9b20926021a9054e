import { SECOND_MS } from '@bavn/protocol';
import { useSyncExternalStore } from 'react';
import type { SimulatedDevice } from '../device/SimulatedDevice';

const timeFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' });

function subscribeToSeconds(onTick: () => void) {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

export function DeviceTime({ device }: { device: SimulatedDevice }) {
  const time = useSyncExternalStore(subscribeToSeconds, () =>
    timeFormat.format(device.getTimeMs()),
  );
  return <time>{time}</time>;
}
