import {
  type ClientFrame,
  HEARTBEAT_INTERVAL_MS,
  SECOND_MS,
  type ServerFrame,
  serverFrameSchema,
  SOCKET_PATH,
} from '@bavn/protocol';
import type { Ports } from '../../ports';
import type { Unsubscribe } from '../../ports/common';
import type { SocketConnection } from '../../ports/network';
import { callPort } from '../callPort';
import { startInterval, startTimer } from '../subscriptions';

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const PROBE_TIMEOUT_MS = 3 * SECOND_MS;

interface ConnectionHandlers {
  onOpen: () => void;
  onFrame: (frame: ServerFrame) => void;
  /** Called once for a close or a timeout, but not after `close()`. */
  onLost: (closeCode?: number) => void;
}

export interface Connection {
  send(frame: ClientFrame): void;
  /** Pings with a short timeout. A suspended app's socket dies without a close event. */
  probe(): void;
  close(): void;
}

/** `undefined` for malformed text, and for frame types of a newer server. */
function parseFrame(text: string): ServerFrame | undefined {
  try {
    return serverFrameSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** One connection attempt with its heartbeat. Android's socket has no timeouts of its own. */
export function openConnection(
  ports: Ports,
  token: string,
  handlers: ConnectionHandlers,
): Connection {
  let status: 'connecting' | 'open' | 'closed' = 'connecting';
  let socket: SocketConnection | undefined;
  let stopHeartbeat: Unsubscribe | undefined;
  let cancelTimeout: Unsubscribe | undefined;

  function restartTimeout(timeoutMs: number): void {
    cancelTimeout?.();
    cancelTimeout = startTimer(timeoutMs, handleLoss);
  }

  function send(frame: ClientFrame): void {
    if (status === 'open') {
      callPort(ports, () => socket?.send(JSON.stringify(frame)));
    }
  }

  function probe(): void {
    if (status === 'open') {
      restartTimeout(PROBE_TIMEOUT_MS);
      send({ type: 'ping' });
    }
  }

  function close(): void {
    status = 'closed';
    cancelTimeout?.();
    stopHeartbeat?.();
    callPort(ports, () => socket?.close());
  }

  function handleLoss(closeCode?: number): void {
    if (status !== 'closed') {
      close();
      handlers.onLost(closeCode);
    }
  }

  function handleOpen(): void {
    if (status === 'connecting') {
      status = 'open';
      restartTimeout(2 * HEARTBEAT_INTERVAL_MS);
      stopHeartbeat = startInterval(HEARTBEAT_INTERVAL_MS, () =>
        send({ type: 'ping' }),
      );
      handlers.onOpen();
    }
  }

  function handleMessage(text: string): void {
    const frame = parseFrame(text);
    if (status === 'open' && frame) {
      restartTimeout(2 * HEARTBEAT_INTERVAL_MS);
      handlers.onFrame(frame);
    }
  }

  restartTimeout(CONNECT_TIMEOUT_MS);
  callPort(ports, () => {
    socket = ports.socket.connect({
      url: ports.network.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH,
      token,
      onOpen: handleOpen,
      onMessage: handleMessage,
      onClose: handleLoss,
    });
  });
  return { send, probe, close };
}
