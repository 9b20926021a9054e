import { HOUR_MS, PIN_LOCKOUT_MS, SECOND_MS } from '@bavn/protocol';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PinEntry } from '../../../src/components/pin/PinEntry';
import { PortsContext } from '../../../src/hooks/usePorts';
import { ChangePinScreen } from '../../../src/screens/settings/ChangePinScreen';
import { requestPinGrant } from '../../../src/services/pin/savePin';
import { createDeviceWithBroker } from '../../support/brokerDevice';
import { createErrorResponse } from '../../support/fakeHttpServer';
import { choosePin, pressText, typePin } from '../../support/pinPad';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/testDevice';

const ALREADY_TRIED = 'You have already tried that.';
const wrongPinFailure = {
  code: 'pin_wrong',
  message: '',
  remainingAttempts: 4,
};
const getRetryAt = () => new Date(Date.now() + PIN_LOCKOUT_MS).toISOString();
const createLockFailure = () => ({
  code: 'pin_locked',
  message: '',
  retryAt: getRetryAt(),
});

async function renderScreen(element) {
  const device = createDeviceWithBroker();
  const runtime = await device.launchSignedIn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <PortsContext value={runtime.ports}>
        <Provider store={runtime.store}>
          <I18nextProvider i18n={runtime.i18n}>
            <NavigationContainer>{element}</NavigationContainer>
          </I18nextProvider>
        </Provider>
      </PortsContext>
    </SafeAreaInsetsContext>,
  );
  return { ...device, store: runtime.store };
}

async function renderPinEntry() {
  const onSubmit = jest.fn();
  const device = await renderScreen(
    <PinEntry
      title="Title"
      message="Message"
      submitLabel="Submit"
      offlineMessage="Still running"
      onSubmit={onSubmit}
    />,
  );
  return { ...device, onSubmit };
}

async function submitPin(pin: string) {
  typePin(pin);
  await pressText('Submit');
}

test('shows the remaining attempts after a wrong PIN', async () => {
  const { onSubmit } = await renderPinEntry();
  onSubmit.mockRejectedValue(wrongPinFailure);
  await submitPin('9999');
  expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});

test('counts the lock down on server time when the device clock is wrong', async () => {
  const { onSubmit, ports, http, store } = await renderPinEntry();
  ports.clock.now = () => Date.now() + HOUR_MS;
  http.setHandler('POST /me/pin/grant', () =>
    createErrorResponse('pin_wrong', {
      remainingAttempts: 0,
      retryAt: getRetryAt(),
    }),
  );
  onSubmit.mockImplementation(pin => store.dispatch(requestPinGrant({ pin })));
  await submitPin('9999');
  await act(() => advanceTime(PIN_LOCKOUT_MS - SECOND_MS));
  expect(screen.getByText('Try again in 1 second.')).toBeOnTheScreen();
  expect(screen.getByText('1')).toBeDisabled();
  await act(() => advanceTime(SECOND_MS));
  expect(screen.getByText('1')).toBeEnabled();
});

test('never resends a PIN that was entered offline', async () => {
  const { onSubmit, restoreNetwork } = await renderPinEntry();
  onSubmit.mockRejectedValue({ code: 'network', message: '' });
  await submitPin('1234');
  await act(async () => {
    restoreNetwork();
    await advanceTime(PIN_LOCKOUT_MS);
  });
  expect(screen.getByText('Still running')).toBeOnTheScreen();
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

describe('a known wrong PIN', () => {
  test('gets a warning, and can still be sent', async () => {
    const { onSubmit } = await renderPinEntry();
    onSubmit.mockRejectedValue(wrongPinFailure);
    await submitPin('9999');
    typePin('9999');
    expect(screen.getByText(ALREADY_TRIED)).toBeOnTheScreen();
    await pressText('Submit');
    expect(onSubmit).toHaveBeenCalledTimes(2);
  });

  test('is never written to storage', async () => {
    const { onSubmit, storedItems, store } = await renderPinEntry();
    onSubmit.mockRejectedValue(wrongPinFailure);
    await submitPin('9999');
    await act(() => advanceTime(SECOND_MS));
    const [pinHash] = store.getState().pin.wrongPinHashes;
    expect([...storedItems.values()].join()).not.toContain(pinHash);
  });

  test('is forgotten after a success', async () => {
    const { onSubmit } = await renderPinEntry();
    onSubmit.mockRejectedValueOnce(wrongPinFailure);
    await submitPin('9999');
    await submitPin('1234');
    typePin('9999');
    expect(screen.queryByText(ALREADY_TRIED)).toBeNull();
  });

  test('is never an entry that was refused for the lock', async () => {
    const { onSubmit, store } = await renderPinEntry();
    onSubmit.mockRejectedValue(createLockFailure());
    await submitPin('1234');
    expect(store.getState().pin.wrongPinHashes).toEqual([]);
  });
});

describe('Forgot PIN', () => {
  async function resetPin() {
    await pressText('Forgot PIN?');
    await pressText('Log on with MitID');
    await choosePin('2580');
  }

  test('saves a new PIN in the same session, without running the action', async () => {
    const { onSubmit, http, store } = await renderPinEntry();
    await resetPin();
    expect(http.getRequestBodies('PUT /me/pin')).toEqual([{ pin: '2580' }]);
    expect(store.getState().credentials.token).toBe('session-token');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('discards the grant on the hardware Back button', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const runtime = await createDeviceWithBroker().launchSignedIn();
    await renderApp(runtime);
    await pressText('Settings');
    await pressText('Change PIN');
    await pressText('Forgot PIN?');
    await pressText('Log on with MitID');
    expect(runtime.store.getState().pin.resetGrant).not.toBeNull();

    const [, handleBackPress] = addBackListener.mock.lastCall;
    act(() => void handleBackPress());

    expect(runtime.store.getState().pin.resetGrant).toBeNull();
  });

  test('lifts the lock', async () => {
    const { onSubmit } = await renderPinEntry();
    onSubmit.mockRejectedValue(createLockFailure());
    await submitPin('9999');
    await resetPin();
    expect(screen.getByText('1')).toBeEnabled();
  });
});

test('Change PIN takes the current PIN, then saves the new one', async () => {
  const { http } = await renderScreen(<ChangePinScreen />);
  typePin('1234');
  await pressText('Continue');
  await choosePin('2580');
  expect(http.getRequestBodies('POST /me/pin/grant')).toEqual([
    { pin: '1234' },
  ]);
  expect(http.getRequestBodies('PUT /me/pin')).toEqual([{ pin: '2580' }]);
  expect(screen.getByText('Your new PIN is saved')).toBeOnTheScreen();
});
