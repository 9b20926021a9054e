import type { Unsubscribe } from '@bavn/app/src/ports/common';
import type { PushChannel } from '@bavn/app/src/ports/pushChannel';
import { type Language, SECOND_MS, type ServerEvent } from '@bavn/protocol';

export const PUSH_RELAY_PATH = '/dev/push';
const RECONNECT_DELAY_MS = 2 * SECOND_MS;

export interface RelayedPush {
  language: Language;
  event: ServerEvent;
}

interface PushAddress {
  serverUrl: string;
  /** Any id that is stable for the installation. */
  pushToken: string;
}

/** Keeps a socket open to the dev server's relay, as an OS does to its push service. */
export function connectToPushRelay(
  { serverUrl, pushToken }: PushAddress,
  onPush: (push: RelayedPush) => void,
): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket() {
    socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + PUSH_RELAY_PATH);
    socket.onopen = () => socket.send(pushToken);
    socket.onmessage = ({ data }) =>
      onPush(JSON.parse(String(data)) as RelayedPush);
    socket.onclose = () => {
      reconnectTimer = setTimeout(openSocket, RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    discardSocket(socket);
  };
}

/** Detaches the handlers and closes. Closing during the handshake would log a warning. */
export function discardSocket(socket: WebSocket): void {
  socket.onmessage = null;
  socket.onclose = null;
  socket.onopen = () => socket.close();
  if (socket.readyState === WebSocket.OPEN) {
    socket.close();
  }
}

/** Delivers only while the app runs, so no push notification ever opens the app. */
export function createLocalPushChannel(address: PushAddress): PushChannel {
  return {
    register: () => Promise.resolve(address.pushToken),
    onMessage: handler =>
      connectToPushRelay(address, ({ event }) => handler(event)),
    onOpen: () => () => undefined,
  };
}
