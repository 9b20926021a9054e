import { once } from 'node:events';
import {
  type ClientFrame,
  type ServerFrame,
  serverFrameSchema,
  SOCKET_PATH,
} from '@bavn/protocol';
import { vi } from 'vitest';
import { type ClientOptions, WebSocket } from 'ws';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

const WAIT_OPTIONS = { timeout: 15_000, interval: 5 };

/** Opens an authenticated socket that records its frames. It closes with the server. */
export async function connectSocket(
  { url }: { url: string },
  { token }: { token: string },
  options: ClientOptions = {},
) {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH, {
    headers: { authorization: `Bearer ${token}` },
    ...options,
  });
  const frames: ServerFrame[] = [];
  socket.on('message', (data: Buffer) =>
    frames.push(serverFrameSchema.parse(JSON.parse(data.toString()))),
  );
  const closeCode = new Promise<number>(resolve =>
    socket.once('close', resolve),
  );

  const send = (frame: ClientFrame) => socket.send(JSON.stringify(frame));
  const getFrames = <Type extends ServerFrame['type']>(type: Type) =>
    frames.filter((frame): frame is FrameOf<Type> => frame.type === type);

  /** Resolves when every frame that this server has sent so far has arrived. */
  async function flush() {
    const pongCount = getFrames('pong').length;
    send({ type: 'ping' });
    await vi.waitUntil(
      () => getFrames('pong').length > pongCount,
      WAIT_OPTIONS,
    );
  }

  await once(socket, 'open');
  await flush();

  return {
    socket,
    frames,
    closeCode,
    send,
    flush,
    /** The frames of `type` after a flush. Use it to assert a count, or that none came. */
    async readFrames<Type extends ServerFrame['type']>(type: Type) {
      await flush();
      return getFrames(type);
    },
    /** The first matching frame, past or future. */
    waitForFrame: <Type extends ServerFrame['type']>(
      type: Type,
      isMatch: (frame: FrameOf<Type>) => boolean = () => true,
    ) =>
      vi.waitFor(() => {
        const frame = getFrames(type).find(isMatch);
        if (!frame) {
          throw new Error(
            `No matching ${type} frame in ${JSON.stringify(frames)}`,
          );
        }
        return frame;
      }, WAIT_OPTIONS),
  };
}
