import { type ReactNode, useState } from 'react';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { ClockControls } from './ClockControls';
import { DeviceSettings } from './DeviceSettings';
import { DeviceToggles } from './DeviceToggles';
import { MovementControls } from './MovementControls';
import './controls.css';

interface Props {
  /** The element of `devices` that the controls act on. */
  device: SimulatedDevice;
  devices: SimulatedDevice[];
  header: ReactNode;
}

export function ControlPanel({ device, devices, header }: Props) {
  const [showsSettings, setShowsSettings] = useState(false);
  return (
    <>
      <section className="control-section">
        {header}
        {showsSettings ? (
          <DeviceSettings
            device={device}
            onClose={() => setShowsSettings(false)}
          />
        ) : (
          <>
            <MovementControls device={device} devices={devices} />
            <DeviceToggles
              device={device}
              onShowSettings={() => setShowsSettings(true)}
            />
          </>
        )}
      </section>
      <ClockControls device={device} devices={devices} />
    </>
  );
}
