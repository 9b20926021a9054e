import { useState } from 'react';
import type { OperatingSystem } from '../device/startOperatingSystem';
import { useDeviceState } from '../device/useDeviceState';
import { Launcher } from './Launcher';
import { HeadsUpNotification, NotificationList } from './Notifications';
import { StatusBar } from './StatusBar';
import { SystemDialogView } from './SystemDialogView';
import './systemUi.css';

export function SystemUi({ system }: { system: OperatingSystem }) {
  const { appState, dialog, hasSystemDialogs } = useDeviceState(system.device);
  const [isTrayOpen, setIsTrayOpen] = useState(false);
  const isForeground = appState === 'foreground';
  return (
    <aside aria-label="Simulated system">
      {!isForeground && <Launcher system={system} />}
      {dialog && <SystemDialogView system={system} dialog={dialog} />}
      {isForeground && hasSystemDialogs && (
        <HeadsUpNotification system={system} />
      )}
      {isTrayOpen && (
        <div className="tray" onClick={() => setIsTrayOpen(false)}>
          <NotificationList system={system} />
        </div>
      )}
      <StatusBar
        device={system.device}
        onToggleTray={() => setIsTrayOpen(!isTrayOpen)}
      />
      <div className="home-indicator" />
    </aside>
  );
}
