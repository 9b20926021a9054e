import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { alarmFetched } from '../../../src/store/actions';
import { createOwnAlarm } from '../../support/alarmScenario';
import { pressButton, renderSignedIn } from '../../support/renderSignedIn';

// Jest resolves the iOS module, which has no back button.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

function pressHardwareBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test("Android's back button closes the PIN pad, but never leaves the alarm", async () => {
  const app = await renderSignedIn();
  await app.dispatch(alarmFetched(createOwnAlarm()));
  await pressButton('Cancel with PIN');

  await pressHardwareBack();
  await pressHardwareBack();

  expect(screen.queryByText('Enter your PIN')).toBeNull();
  expect(screen.getByText(/^Alarm active/)).toBeVisible();
});
