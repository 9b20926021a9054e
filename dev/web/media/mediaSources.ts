import { brandColors } from '@bavn/app/src/theme/palette';
import { type MediaKind, SECOND_MS } from '@bavn/protocol';
import type { SimulatedDevice } from '../device/SimulatedDevice';

const FRAME_WIDTH = 240;
const FRAME_HEIGHT = 320;
const FRAMES_PER_SECOND = 4;

export interface CaptureSource {
  stream: MediaStream;
  /** Frees what generates the stream. The caller stops its tracks. */
  release?: () => void;
}

/** A quiet tone whose pitch rises and falls, so that a break in playback is audible. */
function generateTone(): CaptureSource {
  if (!navigator.userActivation.hasBeenActive) {
    throw new Error(
      'An AudioContext stays suspended until the first user gesture',
    );
  }
  const context = new AudioContext({
    sampleRate: 16_000,
    latencyHint: 'playback',
  });
  const destination = context.createMediaStreamDestination();
  const tone = new OscillatorNode(context, { frequency: 330 });
  const modulator = new OscillatorNode(context, { frequency: 0.25 });
  modulator
    .connect(new GainNode(context, { gain: 60 }))
    .connect(tone.frequency);
  tone.connect(new GainNode(context, { gain: 0.05 })).connect(destination);
  modulator.start();
  tone.start();
  return { stream: destination.stream, release: () => void context.close() };
}

/** The device's clock, below a ring that fills every 10 seconds. */
function generatePicture(device: SimulatedDevice): CaptureSource {
  const canvas = document.createElement('canvas');
  canvas.width = FRAME_WIDTH;
  canvas.height = FRAME_HEIGHT;
  const context = canvas.getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  })!;
  context.font = '28px Inter-SemiBold, sans-serif';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.strokeStyle = brandColors.flame;
  context.lineWidth = 8;

  function drawFrame(): void {
    const timeMs = device.getTimeMs();
    const ringFraction = (timeMs / (10 * SECOND_MS)) % 1;
    context.fillStyle = brandColors.hero;
    context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
    context.beginPath();
    context.arc(
      FRAME_WIDTH / 2,
      FRAME_HEIGHT / 2,
      60,
      0,
      2 * Math.PI * ringFraction,
    );
    context.stroke();
    context.fillStyle = brandColors.white;
    context.fillText(
      new Date(timeMs).toLocaleTimeString('en-GB'),
      FRAME_WIDTH / 2,
      FRAME_HEIGHT * 0.85,
    );
  }

  const stream = canvas.captureStream();
  drawFrame();
  const timer = setInterval(drawFrame, SECOND_MS / FRAMES_PER_SECOND);
  return { stream, release: () => clearInterval(timer) };
}

export async function openCaptureSource(
  device: SimulatedDevice,
  kind: MediaKind,
): Promise<CaptureSource> {
  if (device.getState().usesRealCamera) {
    return {
      stream: await navigator.mediaDevices.getUserMedia({ [kind]: true }),
    };
  }
  return kind === 'audio' ? generateTone() : generatePicture(device);
}
