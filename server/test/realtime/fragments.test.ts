import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeFragments, FragmentDecoder } from '../../src/realtime/fragments';

const serverId = `bavn-hub-${randomUUID()}`;
const messagesArbitrary = fc.array(
  fc
    .tuple(fc.string({ unit: 'binary' }), fc.nat(2000))
    .map(([text, count]) => text.repeat(count)),
);

test('messages are equal after encoding and decoding', () => {
  const decoder = new FragmentDecoder('other');
  fc.assert(
    fc.property(messagesArbitrary, messages => {
      const payloads = encodeFragments(serverId, messages);

      expect(payloads.flatMap(payload => decoder.decode(payload))).toEqual(
        messages,
      );
    }),
  );
});

test('payloads are under 8000 bytes and distinct, since NOTIFY drops duplicates', () => {
  fc.assert(
    fc.property(messagesArbitrary, messages => {
      const payloads = encodeFragments(serverId, messages);

      expect(
        payloads.filter(payload => Buffer.byteLength(payload) >= 8000),
      ).toEqual([]);
      expect(new Set(payloads).size).toBe(payloads.length);
    }),
  );
});
