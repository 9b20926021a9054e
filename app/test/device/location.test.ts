import type { TrackingMode } from '@bavn/protocol';
import Geolocation from '@react-native-community/geolocation';
import { createLocationProvider } from '../../src/device/location';
import { flushPromises, setPlatform } from './support/platform';

jest.mock(
  '@react-native-community/geolocation',
  () =>
    ({
      setRNConfiguration: jest.fn(),
      watchPosition: jest.fn(() => 1000),
      clearWatch: jest.fn(),
    }) satisfies Partial<typeof Geolocation>,
);

beforeEach(() => jest.clearAllMocks());

function startWatch(mode: TrackingMode) {
  const onFix = jest.fn();
  const stopWatch = createLocationProvider().watchPosition(mode, onFix);
  const [onPosition, , options] = jest.mocked(Geolocation.watchPosition).mock
    .lastCall!;
  const emitPosition = (accuracy: number) =>
    onPosition({
      timestamp: 1234.4,
      coords: {
        latitude: 55.68,
        longitude: 12.57,
        accuracy,
        altitude: null,
        altitudeAccuracy: null,
        heading: null,
        speed: null,
      },
    });
  return { onFix, stopWatch, options, emitPosition };
}

test.each(['alarm', 'walk', 'idle'] as const)(
  '%s mode does not filter the fixes of a stationary device',
  mode => {
    expect(startWatch(mode).options?.distanceFilter).toBe(0);
  },
);

test.each([
  ['android', 'idle', true],
  ['ios', 'idle', false],
  ['ios', 'alarm', true],
] as const)('high accuracy on %s in %s mode is %s', (os, mode, expected) => {
  setPlatform(os);

  expect(startWatch(mode).options?.enableHighAccuracy).toBe(expected);
});

test('uses the fused provider and never prompts', () => {
  createLocationProvider();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });
});

test("keeps a fix's own timestamp", () => {
  const { onFix, emitPosition } = startWatch('alarm');

  emitPosition(8);

  expect(onFix).toHaveBeenCalledWith({
    lat: 55.68,
    lng: 12.57,
    accuracyM: 8,
    timestampMs: 1234,
  });
});

test('drops a fix with negative accuracy', () => {
  const { onFix, emitPosition } = startWatch('alarm');

  emitPosition(-1);

  expect(onFix).not.toHaveBeenCalled();
});

test('clears the native watch on unsubscribe', async () => {
  startWatch('walk').stopWatch();
  await flushPromises();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test.each([
  ['ios', 'alarm', 0],
  ['ios', 'idle', 1],
  ['android', 'alarm', 1],
] as const)(
  'on %s, a restart from %s to alarm mode clears %i native watches',
  async (os, mode, expected) => {
    setPlatform(os);
    const provider = createLocationProvider();
    const stopWatch = provider.watchPosition(mode, jest.fn());

    stopWatch();
    provider.watchPosition('alarm', jest.fn());
    await flushPromises();

    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(expected);
  },
);
