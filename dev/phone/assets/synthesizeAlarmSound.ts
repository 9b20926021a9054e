import wavefile from 'wavefile';

const SAMPLE_RATE_HZ = 22_050;
const DURATION_S = 2.6;
const PEAK_AMPLITUDE = 0.9 * 0x7fff;
const ATTACK_S = 0.004;
const FADE_OUT_S = 0.15;

/** A rising fifth and fourth (A5, E6, A6, A6), where phone speakers are loudest. */
const MOTIF = [
  { offsetS: 0, frequencyHz: 880, decayS: 0.09 },
  { offsetS: 0.11, frequencyHz: 1318.5, decayS: 0.09 },
  { offsetS: 0.22, frequencyHz: 1760, decayS: 0.07 },
  { offsetS: 0.345, frequencyHz: 1760, decayS: 0.2 },
];
const MOTIF_START_TIMES_S = [0, 0.75, 1.5];
const HARMONIC_GAINS = [1, 0.35, 0.15];

function computeNoteSample(
  note: (typeof MOTIF)[number],
  motifTimeS: number,
): number {
  const timeS = motifTimeS - note.offsetS;
  if (timeS < 0) {
    return 0;
  }
  const envelope =
    Math.min(1, timeS / ATTACK_S) * Math.exp(-timeS / note.decayS);
  const phase = 2 * Math.PI * note.frequencyHz * timeS;
  return HARMONIC_GAINS.reduce(
    (sum, gain, index) => sum + envelope * gain * Math.sin((index + 1) * phase),
    0,
  );
}

function computeSample(timeS: number): number {
  let sum = 0;
  for (const startTimeS of MOTIF_START_TIMES_S) {
    for (const note of MOTIF) {
      sum += computeNoteSample(note, timeS - startTimeS);
    }
  }
  const fadeOut = Math.min(1, (DURATION_S - timeS) / FADE_OUT_S);
  // tanh is a soft limiter: it raises loudness without clipping.
  return Math.round(PEAK_AMPLITUDE * Math.tanh(1.4 * sum) * fadeOut);
}

/** Returns a 16-bit PCM WAV file, the one format that both platforms accept. */
export function synthesizeAlarmSound(): Uint8Array {
  const samples = Int16Array.from(
    { length: DURATION_S * SAMPLE_RATE_HZ },
    (_, index) => computeSample(index / SAMPLE_RATE_HZ),
  );
  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  return file.toBuffer();
}
