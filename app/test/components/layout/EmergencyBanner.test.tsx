import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { createTestDevice } from '../../support/testDevice';

test('opens the dialer with 112', async () => {
  const device = createTestDevice();
  const openDialer = jest.spyOn(device.ports.externalApps, 'openDialer');
  await renderApp(await device.launchApp());

  fireEvent.press(screen.getByRole('button', { name: /does not replace 112/ }));

  expect(openDialer).toHaveBeenCalledWith('112');
});

test('tells the member to dial manually when the dialer fails', async () => {
  const device = createTestDevice();
  jest
    .spyOn(device.ports.externalApps, 'openDialer')
    .mockRejectedValue(new Error('No activity found'));
  await renderApp(await device.launchSignedIn());

  fireEvent.press(screen.getByRole('button', { name: /does not replace 112/ }));

  expect(await screen.findByText(/Dial 112 yourself/)).toBeOnTheScreen();
});
