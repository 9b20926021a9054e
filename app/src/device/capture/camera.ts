import {
  type CameraVideoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

// About 0.5 MB per 10 s, which a weak uplink can carry.
const TARGET_RESOLUTION = { width: 480, height: 640 };
const TARGET_BITS_PER_SECOND = 400_000;
const FRAMES_PER_SECOND = 24;

interface Camera {
  output: CameraVideoOutput;
  close(): Promise<void>;
}

/** Opens a new session each time: destroying Android's activity ends a session permanently. */
export async function openCamera(): Promise<Camera> {
  const output = VisionCamera.createVideoOutput({
    targetResolution: TARGET_RESOLUTION,
    targetBitRate: TARGET_BITS_PER_SECOND,
    // The audio capture owns the microphone.
    enableAudio: false,
    fileType: 'mp4',
  });
  const session = await VisionCamera.createCameraSession(false);

  async function close(): Promise<void> {
    try {
      await session.stop();
    } finally {
      session.dispose();
    }
  }

  try {
    await session.configure([
      {
        input: 'back',
        outputs: [{ output, mirrorMode: 'off' }],
        constraints: [{ resolutionBias: output }, { fps: FRAMES_PER_SECOND }],
      },
    ]);
    // iOS defaults to HEVC, and accepts this call only after configure().
    await output.setOutputSettings({ codec: 'h264' });
    await session.start();
  } catch (error) {
    await close();
    throw error;
  }
  return { output, close };
}
