import { SECOND_MS } from '@bavn/protocol';
import { useSyncExternalStore } from 'react';
import type { SimulatedDevice } from '../device/SimulatedDevice';

const timeFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' });
const dateTimeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

function subscribeToSeconds(onTick: () => void) {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

interface Props {
  device: SimulatedDevice;
  showsDate?: boolean;
}

export function DeviceTime({ device, showsDate }: Props) {
  const formatter = showsDate ? dateTimeFormat : timeFormat;
  const time = useSyncExternalStore(subscribeToSeconds, () =>
    formatter.format(device.getTimeMs()),
  );
  return <time>{time}</time>;
}
