import { randomUUID } from 'node:crypto';
import {
  type ClientFrame,
  clientFrameSchema,
  type ServerFrame,
} from '@bavn/protocol';
import { z } from 'zod';
import { enqueueReceipt } from '../alarms/receipts';
import type { ServerContext } from '../context';
import { toErrorResponse } from '../http/errorHandler';
import { MAX_FRAMES_PER_MINUTE } from '../http/rateLimits';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { reportLocation } from '../locations/reportLocation';
import { type Connection, sendFrame } from './localSockets';

const MAX_PENDING_FRAMES = 256;

/** Counts one frame, and resolves whether the rate limit allows it. */
type FrameLimiter = () => Promise<boolean>;

const requestIdSchema = z.object({ requestId: z.int() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function handleFrame(
  context: ServerContext,
  caller: Caller,
  frame: ClientFrame,
): Promise<ServerFrame | null> {
  switch (frame.type) {
    case 'ping':
      return { type: 'pong', now: context.clock.now().toISOString() };
    case 'location':
      await reportLocation(context, caller, frame);
      return { type: 'location.ack', requestId: frame.requestId };
    case 'alarm.ack':
      enqueueReceipt(context, caller, frame.alarmId);
      return null;
  }
}

/** Returns the reply, if the frame has one. Never rejects. */
async function handleMessage(
  context: ServerContext,
  caller: Caller,
  text: string,
  admitFrame: FrameLimiter,
): Promise<ServerFrame | null> {
  const json = parseJson(text);
  try {
    if (!(await admitFrame())) {
      throw new RequestError(
        'rate_limited',
        `A member may send ${MAX_FRAMES_PER_MINUTE} frames per minute`,
      );
    }
    const frame = clientFrameSchema.safeParse(json);
    if (!frame.success) {
      throw new RequestError('invalid_request', z.prettifyError(frame.error));
    }
    return await handleFrame(context, caller, frame.data);
  } catch (err) {
    const { error } = toErrorResponse(err as Error);
    if (error.code === 'internal') {
      context.log.error({ err }, 'frame failed');
    }
    const requestId = requestIdSchema.safeParse(json).data?.requestId;
    return { type: 'error', requestId, error };
  }
}

/** Handles a socket's frames one at a time, so that one client holds one database connection. */
export function serveSocket(
  context: ServerContext,
  caller: Caller,
  { socket, stream }: Pick<Connection, 'socket' | 'stream'>,
  admitFrame: FrameLimiter,
): void {
  const { memberKey, sessionId } = caller;
  const connection = { id: randomUUID(), memberKey, sessionId, socket, stream };
  let pendingFrameCount = 0;
  let queue = context.hub
    .addConnection(connection)
    .catch(() => socket.terminate());

  socket.on('message', (data: Buffer) => {
    if (pendingFrameCount >= MAX_PENDING_FRAMES) {
      socket.terminate();
      return;
    }
    pendingFrameCount += 1;
    queue = queue.then(async () => {
      if (socket.readyState === socket.OPEN) {
        const reply = await handleMessage(
          context,
          caller,
          data.toString(),
          admitFrame,
        );
        if (reply) {
          sendFrame(connection, reply);
        }
      }
      pendingFrameCount -= 1;
    });
  });
}
