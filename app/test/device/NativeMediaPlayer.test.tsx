import { fireEvent, render, screen } from '@testing-library/react-native';
import { type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { ReactVideoProps, VideoRef } from 'react-native-video';
import { NativeMediaPlayer } from '../../src/device/NativeMediaPlayer';
import type { MediaPlayerProps } from '../../src/ports/media';

jest.mock('react-native-video', () => MockVideo);

const video: jest.Mocked<Pick<VideoRef, 'seek'>> = { seek: jest.fn() };

function MockVideo({ ref }: ReactVideoProps & { ref: Ref<typeof video> }) {
  useImperativeHandle(ref, () => video);
  return <View testID="video" />;
}

const props: MediaPlayerProps = {
  url: 'https://bavn.test/chunks/1',
  headers: {},
  mimeType: 'audio/wav',
  isPlaying: true,
  seekToMs: 2500,
  onProgress: jest.fn(),
  onEnd: jest.fn(),
  onError: jest.fn(),
};

function renderLoadedPlayer() {
  render(<NativeMediaPlayer {...props} />);
  fireEvent(screen.getByTestId('video'), 'load');
}

beforeEach(() => jest.clearAllMocks());

test('does not seek before the source has loaded', () => {
  render(<NativeMediaPlayer {...props} />);

  expect(video.seek).not.toHaveBeenCalled();
});

test('seeks, in seconds, when the source has loaded', () => {
  renderLoadedPlayer();

  expect(video.seek.mock.calls).toEqual([[2.5]]);
});

test('seeks again when seekToMs changes', () => {
  renderLoadedPlayer();

  screen.rerender(<NativeMediaPlayer {...props} seekToMs={7000} />);

  expect(video.seek).toHaveBeenLastCalledWith(7);
});

test.each([
  ['video/mp4', true],
  ['audio/wav', false],
])('for %s, disableFocus is %s', (mimeType, expected) => {
  render(<NativeMediaPlayer {...props} mimeType={mimeType} />);

  expect(screen.UNSAFE_getByType(MockVideo).props.disableFocus).toBe(expected);
});
