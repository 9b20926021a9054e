import type { SimulatedDevice } from '../device/SimulatedDevice';
import { useDeviceState } from '../device/useDeviceState';
import { MaterialIcon } from '../MaterialIcon';
import { DeviceTime } from './DeviceTime';

interface Props {
  device: SimulatedDevice;
  onToggleTray: () => void;
}

export function StatusBar({ device, onToggleTray }: Props) {
  const state = useDeviceState(device);
  const isFlightMode = state.connectivity === 'flightMode';
  return (
    <div className="status-bar">
      <button aria-label="System tray" onClick={onToggleTray}>
        <DeviceTime device={device} />
        {state.notifications.length > 0 && (
          <MaterialIcon name="notifications" />
        )}
      </button>
      <div>
        {state.backgroundTask?.isRecording && <MaterialIcon name="mic" />}
        {!state.hasGpsFix && <MaterialIcon name="location_off" />}
        <MaterialIcon name={isFlightMode ? 'flight' : 'signal_cellular_alt'} />
        <span className="battery">
          <span style={{ width: `${state.batteryLevel * 100}%` }} />
        </span>
      </div>
    </div>
  );
}
