import type { Ports } from '@bavn/app/src/ports';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { BrowserMediaPlayer } from './BrowserMediaPlayer';
import { createFileStore } from './fileStore';
import { createMediaCapture } from './mediaCapture';
import {
  openPrivateDirectory,
  type PrivateDirectory,
} from './privateDirectory';

function openDeviceDirectory(device: SimulatedDevice): PrivateDirectory {
  const directory = openPrivateDirectory(device.getState().installationId);
  return {
    ...directory,
    writeFile: (path, contents) =>
      device.getState().isStorageFull
        ? Promise.reject(new Error(`ENOSPC: cannot write ${path}`))
        : directory.writeFile(path, contents),
  };
}

export function createMediaPorts(
  device: SimulatedDevice,
  ports: Pick<Ports, 'network' | 'externalApps'>,
): Pick<Ports, 'files' | 'audioCapture' | 'videoCapture' | 'MediaPlayer'> {
  const directory = openDeviceDirectory(device);
  return {
    files: createFileStore(directory, ports),
    audioCapture: createMediaCapture(device, directory, 'audio'),
    videoCapture: createMediaCapture(device, directory, 'video'),
    MediaPlayer: BrowserMediaPlayer,
  };
}
