import type { Writable } from 'node:stream';
import { type ServerFrame, SESSION_REVOKED_CLOSE_CODE } from '@bavn/protocol';
import type { WebSocket } from 'ws';
import { encodeFrame } from './encodeFrame';

const MAX_BUFFERED_BYTES = 512 * 1024;
export const MAX_SOCKETS_PER_MEMBER = 8;
const MAX_IDLE_HEARTBEATS = 2;
/** These frames carry their own time, so another frame may overtake them. */
const LOW_PRIORITY_TYPES: ServerFrame['type'][] = [
  'location.updated',
  'alarm.updated',
];
/** The members whose sockets are looked up together. The first write waits for one slice only. */
const SLICE_SIZE = 64;

export interface Connection {
  id: string;
  memberKey: number;
  sessionId: string;
  socket: WebSocket;
  /** The TCP stream of `socket`. Without compression, `ws` queues nothing that a write could overtake. */
  stream: Writable;
}

/** Terminates a socket that does not drain. Its client reconnects and fetches. */
function terminateIfCongested(socket: WebSocket): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  }
}

/** Separate loops are faster than one: the CPU overlaps cache misses, but not across a system call. */
function writeFrame(connections: Connection[], frameBytes: Buffer): void {
  connections.forEach(({ socket }) => terminateIfCongested(socket));
  connections
    .filter(({ socket }) => socket.readyState === socket.OPEN)
    .forEach(({ stream }) => stream.write(frameBytes));
}

export function sendFrame(connection: Connection, frame: ServerFrame): void {
  writeFrame([connection], encodeFrame(frame));
}

export function closeRevokedConnection({ socket }: Connection): void {
  socket.close(SESSION_REVOKED_CLOSE_CODE, 'session revoked');
}

/** The sockets of this server process. */
export class LocalSockets {
  private readonly connectionsByMemberKey = new Map<number, Connection[]>();
  private readonly idleHeartbeatCounts = new Map<Connection, number>();

  add(connection: Connection): void {
    const { memberKey, socket } = connection;
    const connections = this.connectionsByMemberKey.get(memberKey) ?? [];
    connections.push(connection);
    this.connectionsByMemberKey.set(memberKey, connections);
    const oldestConnections = connections.slice(0, -MAX_SOCKETS_PER_MEMBER);
    oldestConnections.forEach(oldest => oldest.socket.terminate());

    const resetIdleCount = () => this.idleHeartbeatCounts.set(connection, 0);
    resetIdleCount();
    socket.on('message', resetIdleCount).on('pong', resetIdleCount);
    // `ws` queues a pong for each ping, also to a client that does not read.
    socket.on('ping', () => terminateIfCongested(socket));
    socket.once('close', () => {
      this.idleHeartbeatCounts.delete(connection);
      connections.splice(connections.indexOf(connection), 1);
      if (connections.length === 0) {
        this.connectionsByMemberKey.delete(memberKey);
      }
    });
  }

  hasMember(memberKey: number): boolean {
    return this.connectionsByMemberKey.has(memberKey);
  }

  listConnections(): Connection[] {
    return [...this.idleHeartbeatCounts.keys()];
  }

  send(memberKeys: readonly number[], frame: ServerFrame): void {
    const frameBytes = encodeFrame(frame);
    if (LOW_PRIORITY_TYPES.includes(frame.type)) {
      this.sendGradually(memberKeys, frameBytes);
    } else {
      this.sendAtOnce(memberKeys, frameBytes);
    }
  }

  broadcast(frame: ServerFrame): void {
    this.send([...this.connectionsByMemberKey.keys()], frame);
  }

  /** Call once per heartbeat. Pings after one idle interval and terminates after two. */
  checkHeartbeats(): void {
    for (const [connection, idleCount] of this.idleHeartbeatCounts) {
      this.idleHeartbeatCounts.set(connection, idleCount + 1);
      if (idleCount >= MAX_IDLE_HEARTBEATS) {
        connection.socket.terminate();
      } else if (idleCount > 0) {
        connection.socket.ping();
      }
    }
  }

  private sendSlice(memberKeys: readonly number[], frameBytes: Buffer): void {
    const connections: Connection[] = [];
    for (const memberKey of memberKeys) {
      connections.push(...(this.connectionsByMemberKey.get(memberKey) ?? []));
    }
    writeFrame(connections, frameBytes);
  }

  private sendAtOnce(memberKeys: readonly number[], frameBytes: Buffer): void {
    for (let start = 0; start < memberKeys.length; start += SLICE_SIZE) {
      this.sendSlice(memberKeys.slice(start, start + SLICE_SIZE), frameBytes);
    }
  }

  /** Yields to the event loop between slices, so that a new alarm does not wait for the rest. */
  private sendGradually(
    memberKeys: readonly number[],
    frameBytes: Buffer,
  ): void {
    this.sendSlice(memberKeys.slice(0, SLICE_SIZE), frameBytes);
    const remainingKeys = memberKeys.slice(SLICE_SIZE);
    if (remainingKeys.length > 0) {
      setImmediate(() => this.sendGradually(remainingKeys, frameBytes));
    }
  }
}
