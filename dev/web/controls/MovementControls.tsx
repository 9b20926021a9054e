import { type Coordinates, WALKING_SPEED_M_PER_S } from '@bavn/protocol';
import { useState } from 'react';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { useDeviceState } from '../device/useDeviceState';
import { OverviewMap } from './OverviewMap';

const SPEED_BY_PACE = {
  walk: WALKING_SPEED_M_PER_S,
  fastWalk: 10 * WALKING_SPEED_M_PER_S,
};
type Pace = keyof typeof SPEED_BY_PACE | 'jump';

function moveDevice(
  device: SimulatedDevice,
  destination: Coordinates,
  pace: Pace,
) {
  device.updateState(
    pace === 'jump'
      ? { position: destination, walk: null }
      : { walk: { destination, speedMPerS: SPEED_BY_PACE[pace] } },
  );
}

interface Props {
  device: SimulatedDevice;
  devices: SimulatedDevice[];
}

export function MovementControls({ device, devices }: Props) {
  const { walk } = useDeviceState(device);
  const [pace, setPace] = useState<Pace>('fastWalk');

  function changePace(newPace: Pace) {
    setPace(newPace);
    if (walk) {
      moveDevice(device, walk.destination, newPace);
    }
  }

  return (
    <div className="movement-controls">
      <OverviewMap
        devices={devices}
        selectedDevice={device}
        onPress={position => moveDevice(device, position, pace)}
      />
      {walk ? (
        <button
          className="map-hint"
          onClick={() => device.updateState({ walk: null })}
        >
          Stop walking
        </button>
      ) : (
        <p className="map-hint">Click to move phone {device.preset.id}</p>
      )}
      <div className="button-row">
        <select
          aria-label="Pace"
          value={pace}
          onChange={({ target }) => changePace(target.value as Pace)}
        >
          <option value="walk">Walk</option>
          <option value="fastWalk">Walk ×10</option>
          <option value="jump">Jump</option>
        </select>
        {devices
          .filter(other => other !== device)
          .map(other => (
            <button
              key={other.preset.id}
              onClick={() =>
                moveDevice(device, other.getState().position, pace)
              }
            >
              To phone {other.preset.id}
            </button>
          ))}
      </div>
    </div>
  );
}
