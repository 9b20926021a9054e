import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { ControlPanel } from '../controls/ControlPanel';
import { SegmentedControl } from '../controls/SegmentedControl';
import { DEVICE_PRESETS } from '../device/devicePresets';
import { SimulatedDevice } from '../device/SimulatedDevice';
import { DeviceColumn } from './DeviceColumn';
import { Introduction } from './Introduction';
import './multiDevice.css';

function MultiDevicePage({ devices }: { devices: SimulatedDevice[] }) {
  const firstDevice = devices[0]!;
  const [selectedDevice, setSelectedDevice] = useState(firstDevice);
  return (
    <div className="multi-device-page">
      <aside aria-label="Simulator controls" className="sidebar">
        <Introduction />
        <ControlPanel
          device={selectedDevice}
          devices={devices}
          header={
            <SegmentedControl
              label="Phone to control"
              options={devices}
              selectedOption={selectedDevice}
              formatOption={({ preset }) => `Phone ${preset.id}`}
              onSelect={setSelectedDevice}
            />
          }
        />
      </aside>
      <main>
        {devices.map(device => (
          <DeviceColumn
            key={device.preset.id}
            device={device}
            referenceDevice={firstDevice}
            isSelected={device === selectedDevice}
          />
        ))}
      </main>
    </div>
  );
}

export function renderMultiDevicePage(): void {
  const devices = DEVICE_PRESETS.map(preset => new SimulatedDevice(preset));
  createRoot(document.getElementById('simulator')!).render(
    <MultiDevicePage devices={devices} />,
  );
}
