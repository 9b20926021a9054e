import * as KeepAwake from '@sayem314/react-native-keep-awake';
import { createDisplay } from '../../src/device/display';
import { createTestLifecycle } from './support/platform';

jest.mock(
  '@sayem314/react-native-keep-awake',
  () =>
    ({
      activateKeepAwake: jest.fn(),
      deactivateKeepAwake: jest.fn(),
    }) satisfies Partial<typeof KeepAwake>,
);

test.each([
  [true, 1],
  [false, 0],
])(
  'with keep-awake %s, a return to the foreground activates it %i times',
  async (isEnabled, expected) => {
    const lifecycle = createTestLifecycle();
    createDisplay(lifecycle).setKeepAwake(isEnabled);
    jest.clearAllMocks();

    await lifecycle.setForeground(false);
    await lifecycle.setForeground(true);

    expect(KeepAwake.activateKeepAwake).toHaveBeenCalledTimes(expected);
  },
);
