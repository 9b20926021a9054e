import fc from 'fast-check';
import { createSampleChunker } from '../../../src/device/capture/sampleChunker';

test('emits every sample once and in order, for any buffer sizes and rates', () => {
  const bufferArbitrary = fc.record({
    samples: fc.float32Array({ noNaN: true, maxLength: 50, size: 'max' }),
    sampleRateHz: fc.constantFrom(1000, 2000),
  });
  fc.assert(
    fc.property(fc.array(bufferArbitrary), buffers => {
      const emitted: number[] = [];
      const chunker = createSampleChunker(10, chunk =>
        emitted.push(...chunk.samples),
      );

      for (const { samples, sampleRateHz } of buffers) {
        chunker.append(samples, sampleRateHz, 0);
      }
      chunker.flush();

      expect(emitted).toEqual(buffers.flatMap(({ samples }) => [...samples]));
    }),
  );
});
