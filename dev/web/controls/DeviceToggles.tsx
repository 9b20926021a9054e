import type { DeviceState } from '../device/deviceState';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { useDeviceState } from '../device/useDeviceState';
import { MaterialIcon } from '../MaterialIcon';

interface Toggle {
  icon: string;
  label: string;
  isOn: (state: DeviceState) => boolean;
  getChanges: (isOn: boolean) => Partial<DeviceState>;
}

const TOGGLES: Toggle[] = [
  {
    icon: 'flight',
    label: 'Flight mode',
    isOn: state => state.connectivity === 'flightMode',
    getChanges: isOn => ({ connectivity: isOn ? 'flightMode' : 'online' }),
  },
  {
    icon: 'mobiledata_off',
    label: 'Drop traffic',
    isOn: state => state.connectivity === 'droppingTraffic',
    getChanges: isOn => ({ connectivity: isOn ? 'droppingTraffic' : 'online' }),
  },
  {
    icon: 'location_off',
    label: 'No GPS fix',
    isOn: state => !state.hasGpsFix,
    getChanges: isOn => ({ hasGpsFix: !isOn }),
  },
  {
    icon: 'volume_off',
    label: 'Mute',
    isOn: state => state.isMuted,
    getChanges: isMuted => ({ isMuted }),
  },
  {
    icon: 'ring_volume',
    label: 'Phone call',
    isOn: state => state.dialog?.kind === 'incomingCall',
    getChanges: isOn => ({ dialog: isOn ? { kind: 'incomingCall' } : null }),
  },
  {
    icon: 'flip_to_back',
    label: 'Background',
    isOn: state => state.appState === 'background',
    getChanges: isOn => ({ appState: isOn ? 'background' : 'foreground' }),
  },
  {
    icon: 'cancel',
    label: 'Close app',
    isOn: state => state.appState === 'closed',
    getChanges: isOn => ({ appState: isOn ? 'closed' : 'foreground' }),
  },
];

interface Props {
  device: SimulatedDevice;
  onShowSettings: () => void;
}

export function DeviceToggles({ device, onShowSettings }: Props) {
  const state = useDeviceState(device);
  return (
    <div className="device-toggles">
      {TOGGLES.map(({ icon, label, isOn, getChanges }) => (
        <button
          key={label}
          aria-pressed={isOn(state)}
          onClick={() => device.updateState(getChanges(!isOn(state)))}
        >
          <MaterialIcon name={icon} />
          {label}
        </button>
      ))}
      <button onClick={onShowSettings}>
        <MaterialIcon name="tune" />
        More
      </button>
    </div>
  );
}
