import type { Network } from '@bavn/app/src/ports/network';
import type { SimulatedDevice } from '../device/SimulatedDevice';

function waitForAbort(signal: AbortSignal): Promise<unknown> {
  return new Promise(resolve => signal.addEventListener('abort', resolve));
}

export function createNetwork(device: SimulatedDevice): Network {
  async function applyConnectivity(signal: AbortSignal) {
    const { connectivity } = device.getState();
    if (connectivity === 'flightMode') {
      throw new TypeError('Network request failed');
    }
    if (connectivity === 'droppingTraffic' && !signal.aborted) {
      await waitForAbort(signal);
    }
    signal.throwIfAborted();
  }

  return {
    serverUrl: location.origin,
    fetch: async request => {
      await applyConnectivity(request.signal);
      const response = await fetch(request);
      await applyConnectivity(request.signal);
      return response;
    },
    // The OS does not notice dropped traffic, so only leaving flight mode is reported.
    onRestored: handler =>
      device.watchState(
        state => state.connectivity === 'flightMode',
        isFlightMode => {
          if (!isFlightMode) {
            handler();
          }
        },
      ),
  };
}
