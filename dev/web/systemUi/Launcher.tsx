import type { OperatingSystem } from '../device/startOperatingSystem';
import { AppIcon } from './AppIcon';
import { DeviceTime } from './DeviceTime';
import { NotificationList } from './Notifications';

export function Launcher({ system }: { system: OperatingSystem }) {
  const { device } = system;
  return (
    <div className="launcher">
      <DeviceTime device={device} />
      <NotificationList system={system} />
      <button
        aria-label="Launch Bavn"
        onClick={() => device.updateState({ appState: 'foreground' })}
      >
        <AppIcon />
        Bavn
      </button>
    </div>
  );
}
