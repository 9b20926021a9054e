import { Vibration } from 'react-native';
import * as HapticFeedback from 'react-native-haptic-feedback';
import { createHaptics } from '../../src/device/haptics';
import { createTestLifecycle, setPlatform } from './support/platform';

jest.mock(
  'react-native-haptic-feedback',
  () =>
    ({ triggerPattern: jest.fn() }) satisfies Partial<typeof HapticFeedback>,
);

test('vibrates on an Android phone that is set to silent', () => {
  createHaptics(createTestLifecycle()).vibrate('sent');

  expect(HapticFeedback.triggerPattern).toHaveBeenCalledWith(
    expect.any(Array),
    expect.objectContaining({ ignoreAndroidSystemSettings: true }),
  );
});

test.each([
  ['android', [0, 250, 120, 250]],
  ['ios', [0, 520]],
] as const)(
  '%s uses the system vibration in the background',
  async (os, expected) => {
    setPlatform(os);
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
    const lifecycle = createTestLifecycle();
    await lifecycle.setForeground(false);

    createHaptics(lifecycle).vibrate('helperComing');

    expect(vibrate).toHaveBeenLastCalledWith(expected);
  },
);
