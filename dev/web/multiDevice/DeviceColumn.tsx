import { createI18n } from '@bavn/app/src/i18n/createI18n';
import { formatDistance } from '@bavn/app/src/i18n/formatDistance';
import { getDistanceM } from '@bavn/protocol';
import { useSyncExternalStore } from 'react';
import { DeviceBadge } from '../controls/DeviceBadge';
import { OutputLog } from '../controls/OutputLog';
import { readStoredSession } from '../device/installation';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { useDeviceState } from '../device/useDeviceState';
import { DeviceFrame } from './DeviceFrame';

const { t } = createI18n('en');

function subscribeToStorage(onChange: () => void) {
  addEventListener('storage', onChange);
  return () => removeEventListener('storage', onChange);
}

function formatTitle(device: SimulatedDevice): string {
  const member = readStoredSession(device)?.member;
  if (!member) {
    return `Log on as ${device.preset.suggestedName}`;
  }
  return member.displayName ?? 'Name-protected member';
}

interface Props {
  device: SimulatedDevice;
  /** The device from which the distance is measured. */
  referenceDevice: SimulatedDevice;
  isSelected: boolean;
}

export function DeviceColumn({ device, referenceDevice, isSelected }: Props) {
  const { id } = device.preset;
  const title = useSyncExternalStore(subscribeToStorage, () =>
    formatTitle(device),
  );
  const distanceM = getDistanceM(
    useDeviceState(referenceDevice).position,
    useDeviceState(device).position,
  );
  return (
    <section aria-label={`Phone ${id}`} className="device-column">
      <header>
        <DeviceBadge id={id} isSelected={isSelected} />
        <h2>{title}</h2>
        {device !== referenceDevice && (
          <p>{formatDistance(t, distanceM)} away</p>
        )}
      </header>
      <DeviceFrame device={device} />
      <OutputLog device={device} />
    </section>
  );
}
