import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDeviceWithBroker } from '../../support/brokerDevice';
import { createErrorResponse } from '../../support/fakeHttpServer';
import { member } from '../../support/fixtures';
import { choosePin, pressText, typePin } from '../../support/pinPad';
import { renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/testDevice';

const newMember = { ...member, hasPin: false };

describe('Welcome', () => {
  test('opens the official sources in the chosen language', async () => {
    const device = createDeviceWithBroker();
    const openUrl = jest.spyOn(device.ports.externalApps, 'openUrl');
    await renderApp(await device.launchApp());
    await pressText('Dansk');
    await pressText('Om 112');
    expect(openUrl).toHaveBeenCalledWith(
      'https://politi.dk/kontakt-politiet/alarm-112',
    );
  });

  test('takes a returning member to Home', async () => {
    await renderApp(await createDeviceWithBroker().launchApp());
    await pressText('Log on with MitID');
    expect(screen.getByLabelText(/^SOS/)).toBeOnTheScreen();
  });
});

describe('PIN Setup', () => {
  async function renderPinSetup() {
    const device = createDeviceWithBroker(newMember);
    await renderApp(await device.launchSignedIn(newMember));
    return device;
  }

  test('requires four digits', async () => {
    await renderPinSetup();
    typePin('1234');
    fireEvent.press(screen.getByLabelText('Delete the last digit'));
    expect(screen.getByLabelText('Continue')).toBeDisabled();
  });

  test('sends at most six digits, with leading zeros', async () => {
    const { http } = await renderPinSetup();
    await choosePin('0012345');
    expect(http.getRequestBodies('PUT /me/pin')).toEqual([{ pin: '001234' }]);
  });

  test('starts over when the confirmation differs', async () => {
    const { http } = await renderPinSetup();
    await choosePin('1234', '1235');
    expect(screen.getByText(/were not the same/)).toBeOnTheScreen();
    expect(http.getRequestBodies('PUT /me/pin')).toEqual([]);
  });

  test('keeps the PIN for a retry after a failed save', async () => {
    const { http } = await renderPinSetup();
    http.setHandler('PUT /me/pin', () => createErrorResponse('unavailable'));
    await choosePin('1234');
    expect(screen.getByText(/That did not work/)).toBeOnTheScreen();
    await pressText('Save PIN');
    expect(http.getRequestBodies('PUT /me/pin')).toEqual([
      { pin: '1234' },
      { pin: '1234' },
    ]);
  });
});

describe('Permissions', () => {
  async function renderPermissions(overrides, promptResult = 'granted') {
    const device = createDeviceWithBroker(newMember);
    const { permissions } = device.ports;
    const statuses = { ...(await permissions.checkAll()), ...overrides };
    permissions.checkAll = async () => ({ ...statuses });
    permissions.request = jest.fn(
      async name => (statuses[name] = promptResult),
    );
    permissions.openSettings = jest.fn();
    await renderApp(await device.launchSignedIn(newMember));
    await choosePin('1234');
    return { device, permissions, statuses };
  }

  test('explains "Always" before it requests background location', async () => {
    const { permissions } = await renderPermissions({
      location: 'requestable',
      backgroundLocation: 'requestable',
    });
    await pressText('Continue');
    expect(screen.getByText(/collects your location/)).toBeOnTheScreen();
    await pressText('Continue');
    expect(jest.mocked(permissions.request).mock.calls).toEqual([
      ['location'],
      ['backgroundLocation'],
    ]);
  });

  test.each(['blocked', 'requestable'])(
    'explains a denial that leaves the status %s, and links to the settings',
    async promptResult => {
      const { permissions } = await renderPermissions(
        { camera: 'requestable' },
        promptResult,
      );
      await pressText('Allow');
      expect(screen.getByText(/no video is recorded/)).toBeOnTheScreen();
      await pressText('Open phone settings');
      expect(permissions.openSettings).toHaveBeenCalledWith('camera');
    },
  );

  test('explains "Always" again when Home offers to allow it', async () => {
    await renderPermissions(
      { backgroundLocation: 'requestable' },
      'requestable',
    );
    await pressText('Continue');
    await pressText('Done');
    await pressText('Only while Bavn is open');
    fireEvent.press(screen.getByLabelText('Allow: Only while Bavn is open'));
    expect(screen.getByText(/collects your location/)).toBeOnTheScreen();
  });

  test('announces the result of a request', async () => {
    const { device } = await renderPermissions(
      { camera: 'requestable' },
      'blocked',
    );
    const announce = jest.spyOn(device.ports.screenReader, 'announce');
    await pressText('Allow');
    expect(announce.mock.calls).toEqual([['Camera: Off']]);
  });

  test('leads to Home after a denial', async () => {
    await renderPermissions({ location: 'requestable' }, 'requestable');
    await pressText('Continue');
    await pressText('Done');
    expect(screen.getByLabelText(/^SOS/)).toBeOnTheScreen();
  });

  test('shows a change from the settings on return', async () => {
    const { device, statuses } = await renderPermissions({ camera: 'blocked' });
    statuses.camera = 'granted';
    await act(async () => {
      device.setForeground(true);
      await advanceTime();
    });
    expect(screen.getByLabelText('Camera: Allowed')).toBeOnTheScreen();
  });
});
