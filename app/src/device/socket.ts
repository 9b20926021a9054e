import type { SocketTransport } from '../ports/network';

export const socketTransport: SocketTransport = {
  connect({ url, token, onOpen, onMessage, onClose }) {
    const socket = new WebSocket(url, null, {
      headers: { Authorization: `Bearer ${token}` },
    });
    socket.onopen = () => onOpen();
    socket.onmessage = event => onMessage(String(event.data));
    // React Native follows every error event with a close event.
    socket.onclose = event => onClose(event.code);
    return {
      send: text => socket.send(text),
      close() {
        // Android ignores close() until the handshake has completed, and
        // React Native then reopens the JS object.
        socket.onopen = () => socket.close();
        socket.close();
      },
    };
  },
};
