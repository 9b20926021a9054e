import type { ServerFrame } from '@bavn/protocol';
import { Sender } from 'ws';

// `ws` exports `Sender`, but @types/ws does not declare it.
declare module 'ws' {
  export const Sender: {
    frame(payload: Buffer, options: typeof TEXT_FRAME_OPTIONS): Buffer[];
  };
}

const TEXT_FRAME_OPTIONS = { fin: true, opcode: 1, mask: false };

/** Returns a complete WebSocket frame. `WebSocket.send` would build its header again for each recipient. */
export function encodeFrame(frame: ServerFrame): Buffer {
  const payload = Buffer.from(JSON.stringify(frame));
  return Buffer.concat(Sender.frame(payload, TEXT_FRAME_OPTIONS));
}
