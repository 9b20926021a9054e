import { useState } from 'react';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { useDeviceState } from '../device/useDeviceState';

const SCREEN_SIZE = { width: 375, height: 812 };

/** Scales the iframe, so that the app keeps a phone's layout in any window. */
function observeScreenWidth(screen: HTMLDivElement) {
  const observer = new ResizeObserver(() => {
    const scale = screen.getBoundingClientRect().width / SCREEN_SIZE.width;
    screen.style.setProperty('--scale', String(scale));
  });
  observer.observe(screen);
  return () => observer.disconnect();
}

export function DeviceFrame({ device }: { device: SimulatedDevice }) {
  const { id } = device.preset;
  const { outputs } = useDeviceState(device);
  const vibrationId = outputs.findLast(({ kind }) => kind === 'vibration')?.id;
  const [initialVibrationId] = useState(vibrationId);
  return (
    <div className="device-frame">
      {vibrationId && vibrationId !== initialVibrationId && (
        <div key={vibrationId} className="vibration-pulse" />
      )}
      <div ref={observeScreenWidth} className="device-screen">
        <iframe title={`Phone ${id}`} src={`/?device=${id}`} {...SCREEN_SIZE} />
      </div>
    </div>
  );
}
