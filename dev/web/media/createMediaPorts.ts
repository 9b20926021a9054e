import type { Ports } from '@bavn/app/src/ports';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { BrowserMediaPlayer } from './BrowserMediaPlayer';
import { createFileStore } from './fileStore';
import { createMediaCapture } from './mediaCapture';
import { openPrivateDirectory } from './privateDirectory';

export function createMediaPorts(
  device: SimulatedDevice,
  ports: Pick<Ports, 'network' | 'externalApps'>,
): Pick<Ports, 'files' | 'audioCapture' | 'videoCapture' | 'MediaPlayer'> {
  const directory = openPrivateDirectory(device.getState().installationId);
  return {
    files: createFileStore(directory, ports),
    audioCapture: createMediaCapture(device, directory, 'audio'),
    videoCapture: createMediaCapture(device, directory, 'video'),
    MediaPlayer: BrowserMediaPlayer,
  };
}
