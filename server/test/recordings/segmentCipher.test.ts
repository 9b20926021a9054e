import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  decryptSegment,
  ENCRYPTED_SEGMENT_BYTES,
  encryptSegments,
  SEGMENT_BYTES,
} from '../../src/recordings/segmentCipher';

const fileKey = randomBytes(32);

async function encryptToSegments(parts: Buffer[]) {
  const ciphertext = await buffer(
    encryptSegments(fileKey, Readable.from(parts)),
  );
  const segments = [];
  for (
    let offset = 0;
    offset < ciphertext.length;
    offset += ENCRYPTED_SEGMENT_BYTES
  ) {
    segments.push(
      ciphertext.subarray(offset, offset + ENCRYPTED_SEGMENT_BYTES),
    );
  }
  return segments;
}

test('decryption restores the plaintext however the stream is split', async () => {
  const partSize = fc.oneof(
    fc.constantFrom(0, 1, SEGMENT_BYTES - 1, SEGMENT_BYTES, SEGMENT_BYTES + 1),
    fc.nat(3 * SEGMENT_BYTES),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(partSize, { maxLength: 4 }), async sizes => {
      const parts = sizes.map(size => randomBytes(size));
      const segments = await encryptToSegments(parts);
      const plaintext = segments.map((segment, index) =>
        decryptSegment(fileKey, index, segment),
      );
      expect(Buffer.concat(plaintext).equals(Buffer.concat(parts))).toBe(true);
    }),
  );
});

test('a segment fails authentication at another index', async () => {
  const [segment] = await encryptToSegments([randomBytes(2 * SEGMENT_BYTES)]);
  expect(() => decryptSegment(fileKey, 1, segment)).toThrow(
    /unable to authenticate/,
  );
});
