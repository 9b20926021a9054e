import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from '../ports/network';

export function createNetwork(serverUrl: string): Network {
  // The default reachability probe polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    serverUrl,
    fetch: request => fetch(request),
    onRestored(handler) {
      let previousState: NetInfoState | null = null;
      return NetInfo.addEventListener(state => {
        const hasNewConnection =
          previousState !== null &&
          state.isConnected &&
          (!previousState.isConnected || previousState.type !== state.type);
        previousState = state;
        if (hasNewConnection) {
          handler();
        }
      });
    },
  };
}
