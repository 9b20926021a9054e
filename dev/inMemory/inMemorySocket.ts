import type {
  SocketOptions,
  SocketTransport,
} from '@bavn/app/src/ports/network';
import {
  type ClientFrame,
  clientFrameSchema,
  type ServerFrame,
} from '@bavn/protocol';

/** The server's end of one connection attempt. */
class InMemoryConnection {
  readonly sentFrames: ClientFrame[] = [];
  isClosedByClient = false;

  constructor(readonly options: SocketOptions) {}

  emitFrame(frame: ServerFrame): void {
    this.options.onMessage(JSON.stringify(frame));
  }
}

export class InMemorySocket implements SocketTransport {
  readonly connections: InMemoryConnection[] = [];

  connect(options: SocketOptions) {
    const connection = new InMemoryConnection(options);
    this.connections.push(connection);
    return {
      send(text: string) {
        connection.sentFrames.push(clientFrameSchema.parse(JSON.parse(text)));
      },
      close() {
        connection.isClosedByClient = true;
      },
    };
  }
}
