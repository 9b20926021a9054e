export interface SampleChunk {
  samples: Float32Array;
  sampleRateHz: number;
  startedAtMs: number;
  durationMs: number;
}

interface SampleChunker {
  /** `receivedAtMs` is the device time of the last sample in `samples`. */
  append(
    samples: Float32Array,
    sampleRateHz: number,
    receivedAtMs: number,
  ): void;
  /** Emits the buffered samples, if any, as a partial chunk. */
  flush(): void;
}

/** Splits a stream of sample buffers into contiguous chunks of equal duration. */
export function createSampleChunker(
  chunkDurationMs: number,
  onChunk: (chunk: SampleChunk) => void,
): SampleChunker {
  let buffer = new Float32Array(0);
  let bufferedCount = 0;
  let currentRateHz = 0;
  let startedAtMs = 0;

  function getDurationMs(sampleCount: number): number {
    return Math.ceil((sampleCount * 1000) / currentRateHz);
  }

  function flush(): void {
    if (bufferedCount === 0) {
      return;
    }
    const samples = buffer.slice(0, bufferedCount);
    const durationMs = getDurationMs(bufferedCount);
    onChunk({ samples, sampleRateHz: currentRateHz, startedAtMs, durationMs });
    startedAtMs += durationMs;
    bufferedCount = 0;
  }

  return {
    flush,
    append(samples, sampleRateHz, receivedAtMs) {
      if (sampleRateHz !== currentRateHz) {
        flush();
        currentRateHz = sampleRateHz;
        buffer = new Float32Array(
          Math.round((sampleRateHz * chunkDurationMs) / 1000),
        );
        startedAtMs = receivedAtMs - getDurationMs(samples.length);
      }
      let remaining = samples;
      while (remaining.length > 0) {
        const slice = remaining.subarray(0, buffer.length - bufferedCount);
        buffer.set(slice, bufferedCount);
        bufferedCount += slice.length;
        remaining = remaining.subarray(slice.length);
        if (bufferedCount === buffer.length) {
          flush();
        }
      }
    },
  };
}
