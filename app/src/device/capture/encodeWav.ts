const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;

/** Encodes mono samples in the range -1 to 1 as a 16-bit PCM WAV file. */
export function encodeWav(
  samples: Float32Array,
  sampleRateHz: number,
): Uint8Array {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string) =>
    bytes.set(
      Array.from(tag, character => character.charCodeAt(0)),
      offset,
    );

  writeTag(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVE');
  writeTag(12, 'fmt ');
  view.setUint32(16, 16, true);
  view.setUint16(20, PCM_FORMAT, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, dataBytes, true);

  // Every supported CPU is little-endian, as WAV is.
  const pcmSamples = new Int16Array(bytes.buffer, HEADER_BYTES);
  samples.forEach((sample, index) => {
    pcmSamples[index] = Math.max(-1, Math.min(1, sample)) * 0x7fff;
  });
  return bytes;
}
