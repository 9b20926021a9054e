import type notifee from '@notifee/react-native';
import * as nativePermissions from 'react-native-permissions';
import { createPermissions } from '../../src/device/permissions/createPermissions';
import { setPlatform } from './support/platform';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock(
  '@notifee/react-native',
  () =>
    ({ isBatteryOptimizationEnabled: async () => true }) satisfies Partial<
      typeof notifee
    >,
);

const library = jest.mocked(nativePermissions);
const { ANDROID, IOS } = nativePermissions.PERMISSIONS;
type NativeStatuses = Record<
  nativePermissions.Permission,
  nativePermissions.PermissionStatus
>;

function setNativeStatuses(statuses: Partial<NativeStatuses>) {
  library.check.mockImplementation(async name => statuses[name] ?? 'denied');
}

beforeEach(() => {
  jest.clearAllMocks();
  setNativeStatuses({});
});

test.each(['android', 'ios'] as const)(
  '%s does not request background location before location',
  async os => {
    setPlatform(os);

    await createPermissions().request('backgroundLocation');

    expect(library.request).not.toHaveBeenCalled();
    expect(library.requestMultiple).not.toHaveBeenCalled();
  },
);

describe('Android', () => {
  beforeEach(() => setPlatform('android'));

  async function blockCamera() {
    const permissions = createPermissions();
    library.requestMultiple.mockResolvedValueOnce({
      [ANDROID.CAMERA]: 'blocked',
    } as NativeStatuses);
    await permissions.request('camera');
    return permissions;
  }

  test('starts every check without waiting for another', async () => {
    const statuses = createPermissions().checkAll();
    const initialCallCount = library.check.mock.calls.length;
    await statuses;

    expect(library.check).toHaveBeenCalledTimes(initialCallCount);
  });

  test('requests fine and coarse location together', async () => {
    await createPermissions().request('location');

    expect(library.requestMultiple).toHaveBeenCalledWith([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
  });

  test('distinguishes approximate from precise location', async () => {
    setNativeStatuses({ [ANDROID.ACCESS_COARSE_LOCATION]: 'granted' });

    expect(await createPermissions().checkAll()).toMatchObject({
      location: 'granted',
      preciseLocation: 'requestable',
    });
  });

  test('includes the background in location before Android 10', async () => {
    setNativeStatuses({
      [ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
      [ANDROID.ACCESS_BACKGROUND_LOCATION]: 'unavailable',
    });

    expect((await createPermissions().checkAll()).backgroundLocation).toBe(
      'granted',
    );
  });

  test('remembers a blocked request, which a check reports as denied', async () => {
    const permissions = await blockCamera();

    expect((await permissions.checkAll()).camera).toBe('blocked');
  });

  test('detects a blocked permission that is granted in the settings', async () => {
    const permissions = await blockCamera();

    setNativeStatuses({ [ANDROID.CAMERA]: 'granted' });

    expect((await permissions.checkAll()).camera).toBe('granted');
  });

  test('reports battery optimization as blocked', async () => {
    expect((await createPermissions().checkAll()).unrestrictedBattery).toBe(
      'blocked',
    );
  });
});

describe('iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test('requests "always" once location is granted', async () => {
    setNativeStatuses({ [IOS.LOCATION_WHEN_IN_USE]: 'granted' });

    await createPermissions().request('backgroundLocation');

    expect(library.request).toHaveBeenCalledWith(IOS.LOCATION_ALWAYS);
  });

  test('does not check accuracy without location, where the call rejects', async () => {
    await createPermissions().checkAll();

    expect(library.checkLocationAccuracy).not.toHaveBeenCalled();
  });

  test('reports reduced accuracy as blocked', async () => {
    setNativeStatuses({ [IOS.LOCATION_WHEN_IN_USE]: 'granted' });
    library.checkLocationAccuracy.mockResolvedValueOnce('reduced');

    expect((await createPermissions().checkAll()).preciseLocation).toBe(
      'blocked',
    );
  });
});
