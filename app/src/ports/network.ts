import type { Unsubscribe } from './common';

export interface Network {
  /** Base URL of the Bavn server, without a trailing slash. */
  serverUrl: string;
  fetch: (request: Request) => Promise<Response>;
  /** A hint to retry early. No request is ever held back for connectivity. */
  onRestored(handler: () => void): Unsubscribe;
}

export interface SocketOptions {
  url: string;
  token: string;
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Called once, also when the connection never opened. */
  onClose: (code: number | undefined) => void;
}

export interface SocketConnection {
  /** Valid between `onOpen` and `onClose`. */
  send(text: string): void;
  close(): void;
}

export interface SocketTransport {
  connect(options: SocketOptions): SocketConnection;
}
