import { createRoot } from 'react-dom/client';
import { ControlsDrawer } from './controls/ControlsDrawer';
import type { DevicePreset } from './device/devicePresets';
import { synchronizeClock } from './device/serverClock';
import { SimulatedDevice } from './device/SimulatedDevice';
import { startOperatingSystem } from './device/startOperatingSystem';
import { launchApp } from './launchApp';
import { SystemUi } from './systemUi/SystemUi';

/** Makes this document one phone: its OS, and the app unless that is closed. */
export async function bootDevice(preset: DevicePreset): Promise<void> {
  const device = new SimulatedDevice(preset);
  await synchronizeClock(device);
  const { installationId, hasSystemDialogs } = device.getState();
  const showsControls = hasSystemDialogs && window.parent === window;
  const system = startOperatingSystem(device);
  const appElement = document.getElementById('app')!;
  let isAppRunning = false;

  function applyAppState() {
    const state = device.getState();
    const isClosed = state.appState === 'closed';
    appElement.inert = state.appState !== 'foreground';
    if (state.installationId !== installationId || (isClosed && isAppRunning)) {
      // Only a reload ends the app's timers and sockets as a killed process does.
      location.reload();
    } else if (!isClosed && !isAppRunning) {
      isAppRunning = true;
      launchApp(system, appElement);
    }
  }

  window.simulatedDevice = device;
  device.watchState(
    state => [state.appState, state.installationId],
    applyAppState,
  );
  applyAppState();
  createRoot(document.getElementById('simulator')!).render(
    <>
      <SystemUi system={system} />
      {showsControls && <ControlsDrawer device={device} />}
    </>,
  );
}
