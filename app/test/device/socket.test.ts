import { socketTransport } from '../../src/device/socket';

const SOCKET_URL = 'wss://bavn.test/socket';

function connectSocket() {
  const socket: Pick<WebSocket, 'close' | 'onopen'> = {
    close: jest.fn(),
    onopen: null,
  };
  const createSocket = jest.fn(() => socket);
  Object.assign(globalThis, { WebSocket: createSocket });
  const onOpen = jest.fn();
  const connection = socketTransport.connect({
    url: SOCKET_URL,
    token: 'session-token',
    onOpen,
    onMessage: jest.fn(),
    onClose: jest.fn(),
  });
  return { socket, createSocket, connection, onOpen };
}

test('sends the token in a header, not in the URL', () => {
  expect(connectSocket().createSocket).toHaveBeenCalledWith(SOCKET_URL, null, {
    headers: { Authorization: 'Bearer session-token' },
  });
});

describe('a handshake that completes after close()', () => {
  test('closes the socket again', () => {
    const { socket, connection } = connectSocket();

    connection.close();
    socket.onopen?.();

    expect(socket.close).toHaveBeenCalledTimes(2);
  });

  test('does not call onOpen', () => {
    const { socket, connection, onOpen } = connectSocket();

    connection.close();
    socket.onopen?.();

    expect(onOpen).not.toHaveBeenCalled();
  });
});
