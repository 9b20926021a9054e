import { Platform } from 'react-native';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';

/** A preference only: each buffer states its actual rate and length. */
const BUFFER_FORMAT = {
  sampleRate: 16_000,
  bufferLength: 1600,
  channelCount: 1,
};

interface MicrophoneHandlers {
  onSamples: (samples: Float32Array, sampleRateHz: number) => void;
  onFailure: () => void;
}

async function activateRecordingSession(): Promise<void> {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    // With mixWithOthers, another app's playback does not interrupt the input.
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'mixWithOthers'],
    iosAllowHaptics: true,
  });
  // On Android this observes audio focus, which does not affect the input.
  if (Platform.OS === 'ios') {
    AudioManager.observeAudioInterruptions(true);
  }
  await AudioManager.setAudioSessionActivity(true);
}

/**
 * Deactivation would cut off the "alarm ended" prompt, so only the category
 * changes. The library applies options only when they differ from its last
 * ones, so this also lets the next recording override the player's category.
 */
function restorePlaybackSession(): void {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
}

export async function openMicrophone({
  onSamples,
  onFailure,
}: MicrophoneHandlers): Promise<{ close(): Promise<void> }> {
  // With an undetermined permission, iOS would prompt during the alarm.
  const permission = await AudioManager.checkRecordingPermissions();
  if (permission !== 'Granted') {
    throw new Error(`Microphone permission is ${permission}`);
  }
  await activateRecordingSession();

  const recorder = new AudioRecorder();
  recorder.onError(onFailure);
  recorder.onAudioReady(BUFFER_FORMAT, ({ buffer, numFrames }) =>
    onSamples(
      buffer.getChannelData(0).subarray(0, numFrames),
      buffer.sampleRate,
    ),
  );
  const subscription = AudioManager.addSystemEventListener(
    'interruption',
    ({ type }) => {
      if (type === 'began') {
        onFailure();
      }
    },
  );

  async function close(): Promise<void> {
    await recorder.stop();
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    subscription.remove();
    restorePlaybackSession();
  }

  // start() and stop() report failure in their result instead of rejecting.
  const result = await recorder.start();
  if (result.status === 'error') {
    await close();
    throw new Error(`AudioRecorder.start failed: ${result.message}`);
  }
  return { close };
}
