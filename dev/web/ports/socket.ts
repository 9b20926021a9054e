import type {
  SocketConnection,
  SocketOptions,
  SocketTransport,
} from '@bavn/app/src/ports/network';
import { discardSocket } from '../../push/localPushChannel';
import { TOKEN_SUBPROTOCOL } from '../tokenSubprotocol';
import type { SimulatedDevice } from '../device/SimulatedDevice';

function openConnection(
  device: SimulatedDevice,
  { url, token, onOpen, onMessage, onClose }: SocketOptions,
): SocketConnection {
  const isOnline = () => device.getState().connectivity === 'online';
  const socket = isOnline()
    ? new WebSocket(url, [TOKEN_SUBPROTOCOL, token])
    : null;
  const unsubscribe = device.subscribe(closeInFlightMode);
  let hasLostPacket = false;
  let isClosed = false;

  /** TCP delivers in order, so nothing follows a lost packet. */
  function deliverPacket(deliver: () => void) {
    hasLostPacket ||= !isOnline();
    if (!hasLostPacket) {
      deliver();
    }
  }

  function closeConnection(code?: number) {
    if (isClosed) {
      return;
    }
    isClosed = true;
    unsubscribe();
    if (socket) {
      discardSocket(socket);
    }
    queueMicrotask(() => onClose(code));
  }

  function closeInFlightMode() {
    if (device.getState().connectivity === 'flightMode') {
      closeConnection();
    }
  }

  if (socket) {
    socket.onopen = () => deliverPacket(onOpen);
    socket.onmessage = ({ data }) =>
      deliverPacket(() => onMessage(String(data)));
    socket.onclose = ({ code }) => deliverPacket(() => closeConnection(code));
  }
  closeInFlightMode();

  return {
    send(text) {
      if (socket?.readyState === WebSocket.OPEN) {
        deliverPacket(() => socket.send(text));
      }
    },
    close: () => closeConnection(),
  };
}

export function createSocketTransport(
  device: SimulatedDevice,
): SocketTransport {
  return { connect: options => openConnection(device, options) };
}
