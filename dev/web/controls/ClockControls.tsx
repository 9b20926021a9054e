import { DAY_MS, HOUR_MS, MINUTE_MS } from '@bavn/protocol';
import { useState } from 'react';
import { advanceClocks } from '../device/serverClock';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { DeviceTime } from '../systemUi/DeviceTime';

const DURATION_BY_LABEL = {
  '+1 min': MINUTE_MS,
  '+15 min': 15 * MINUTE_MS,
  '+2 h': 2 * HOUR_MS,
  '+31 days': 31 * DAY_MS,
};

interface Props {
  device: SimulatedDevice;
  devices: SimulatedDevice[];
}

export function ClockControls({ device, devices }: Props) {
  const [hasFailed, setHasFailed] = useState(false);

  function handleAdvance(durationMs: number) {
    setHasFailed(false);
    advanceClocks(devices, durationMs).catch(() => setHasFailed(true));
  }

  return (
    <section className="control-section">
      <header>
        <h2>Everyone’s clock</h2>
        <DeviceTime device={device} showsDate />
      </header>
      <div className="button-row">
        {Object.entries(DURATION_BY_LABEL).map(([label, durationMs]) => (
          <button key={label} onClick={() => handleAdvance(durationMs)}>
            {label}
          </button>
        ))}
      </div>
      {hasFailed && (
        <p role="alert">
          The request failed. Check that the dev server is running.
        </p>
      )}
    </section>
  );
}
