import { DAY_MS } from '@bavn/protocol';
import fc from 'fast-check';
import {
  serverClockSampled,
  serverClockSlice,
} from '../../../src/store/slices/serverClockSlice';

const offsetArbitrary = fc.integer({ min: -DAY_MS, max: DAY_MS });
const latencyArbitrary = fc.nat(10_000);
const sampleArbitrary = fc.record({
  storedOffsetMs: offsetArbitrary,
  trueOffsetMs: offsetArbitrary,
  requestMs: latencyArbitrary,
  responseMs: latencyArbitrary,
});

function getErrorAfterSampleMs({
  storedOffsetMs,
  trueOffsetMs,
  requestMs,
  responseMs,
}) {
  const sentAtMs = Date.now();
  const { offsetMs } = serverClockSlice.reducer(
    { offsetMs: storedOffsetMs },
    serverClockSampled({
      sentAtMs,
      serverTime: new Date(sentAtMs + requestMs + trueOffsetMs).toISOString(),
      receivedAtMs: sentAtMs + requestMs + responseMs,
    }),
  );
  return Math.abs(offsetMs - trueOffsetMs);
}

test('the error after a sample is at most its round-trip time', () => {
  fc.assert(
    fc.property(sampleArbitrary, sample => {
      expect(getErrorAfterSampleMs(sample)).toBeLessThanOrEqual(
        sample.requestMs + sample.responseMs,
      );
    }),
  );
});

test('a slow response leaves a correct offset unchanged', () => {
  fc.assert(
    fc.property(sampleArbitrary, sample => {
      expect(
        getErrorAfterSampleMs({
          ...sample,
          storedOffsetMs: sample.trueOffsetMs,
        }),
      ).toBe(0);
    }),
  );
});
