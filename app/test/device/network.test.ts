import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetwork } from '../../src/device/network';

jest.mock(
  '@react-native-community/netinfo',
  () =>
    ({ configure: jest.fn(), addEventListener: jest.fn() }) satisfies Partial<
      typeof NetInfo
    >,
);

const netInfo = jest.mocked(NetInfo);

test('disables the third-party reachability probe', () => {
  createNetwork('https://bavn.test');

  expect(netInfo.configure.mock.lastCall![0].reachabilityShouldRun?.()).toBe(
    false,
  );
});

test.each([
  [['wifi'], 0],
  [['wifi', 'wifi'], 0],
  [['wifi', 'none'], 0],
  [['none', 'cellular'], 1],
  [['wifi', 'cellular'], 1],
])(
  'the connection types %j restore the network %i times',
  (types, expected) => {
    const handler = jest.fn();
    createNetwork('https://bavn.test').onRestored(handler);
    const [listener] = netInfo.addEventListener.mock.lastCall!;

    for (const type of types) {
      listener({ type, isConnected: type !== 'none' } as NetInfoState);
    }

    expect(handler).toHaveBeenCalledTimes(expected);
  },
);
