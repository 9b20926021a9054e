import { createCipheriv, createDecipheriv, hkdfSync } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Segments are authenticated separately, so that a range is served without reading the whole file. */
export const SEGMENT_BYTES = 64 * 1024;
export const ENCRYPTED_SEGMENT_BYTES = SEGMENT_BYTES + TAG_BYTES;

/** A key per file makes the segment index a unique nonce, and binds the file to `storageKey`. */
export function deriveFileKey(mediaKey: Buffer, storageKey: string): Buffer {
  return Buffer.from(hkdfSync('sha256', mediaKey, '', storageKey, KEY_BYTES));
}

function createNonce(segmentIndex: number): Buffer {
  const nonce = Buffer.alloc(NONCE_BYTES);
  nonce.writeUInt32BE(segmentIndex);
  return nonce;
}

/** Yields each segment's ciphertext followed by its tag. The last segment is short, possibly empty. */
export async function* encryptSegments(
  fileKey: Buffer,
  plaintext: AsyncIterable<Buffer>,
): AsyncGenerator<Buffer> {
  let segmentIndex = 0;
  let freeBytes = SEGMENT_BYTES;
  let cipher = createCipheriv(ALGORITHM, fileKey, createNonce(segmentIndex));

  for await (let buffer of plaintext) {
    while (buffer.length >= freeBytes) {
      yield cipher.update(buffer.subarray(0, freeBytes));
      cipher.final();
      yield cipher.getAuthTag();
      buffer = buffer.subarray(freeBytes);
      segmentIndex += 1;
      freeBytes = SEGMENT_BYTES;
      cipher = createCipheriv(ALGORITHM, fileKey, createNonce(segmentIndex));
    }
    yield cipher.update(buffer);
    freeBytes -= buffer.length;
  }
  cipher.final();
  yield cipher.getAuthTag();
}

/** @throws when `segment` fails authentication. */
export function decryptSegment(
  fileKey: Buffer,
  segmentIndex: number,
  segment: Buffer,
): Buffer {
  const decipher = createDecipheriv(
    ALGORITHM,
    fileKey,
    createNonce(segmentIndex),
    {
      authTagLength: TAG_BYTES,
    },
  );
  decipher.setAuthTag(segment.subarray(-TAG_BYTES));
  const plaintext = decipher.update(segment.subarray(0, -TAG_BYTES));
  decipher.final();
  return plaintext;
}
