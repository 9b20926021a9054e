const SEQUENCE_BLOCK_SIZE = 100_000;

/**
 * An attempt can be answered with an alarm that was already running, and that has chunks
 * from another attempt. It then numbers its own in a block derived from `localId`, to avoid 409s.
 */
export function getChunkSeq(
  localId: string,
  alarmId: string,
  index: number,
): number {
  const block = localId === alarmId ? 0 : 1 + parseInt(localId.slice(0, 3), 16);
  return block * SEQUENCE_BLOCK_SIZE + index;
}

/** Whether a stored chunk lacks its predecessor. */
export function hasMissingChunks(chunks: { seq: number }[]): boolean {
  const seqs = new Set(chunks.map(({ seq }) => seq));
  return chunks.some(
    ({ seq }) => seq % SEQUENCE_BLOCK_SIZE > 1 && !seqs.has(seq - 1),
  );
}
