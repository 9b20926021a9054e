import type { CapturedChunk } from '../../../src/ports/media';

export function createCaptureOptions() {
  const chunks: CapturedChunk[] = [];
  return {
    chunks,
    directory: 'queue',
    chunkDurationMs: 10_000,
    onChunk: (chunk: CapturedChunk) => chunks.push(chunk),
    onInterrupted: jest.fn(),
  };
}
