import { createPermissions } from '@bavn/dev/web/device/deviceState';
import { SERVER_TIME_HEADER, STATUS_BY_ERROR_CODE } from '@bavn/protocol';
import { signInAs } from '../../support/signIn';
import { test } from '../support/fixtures';
import { submitPin } from '../support/sceneSteps';

function stubSignInError({ page }, code) {
  return page.route('**/sign-in', route =>
    route.fulfill({
      status: STATUS_BY_ERROR_CODE[code],
      headers: { [SERVER_TIME_HEADER]: new Date().toISOString() },
      json: { error: { code, message: code } },
    }),
  );
}

test('joining', async ({ openFreshPhone, browserMonitor, checkScene }) => {
  const phone = await openFreshPhone();
  await checkScene(phone, 'join-welcome', { action: 'Log on with MitID' });

  await signInAs(phone, 'Refuse');
  await checkScene(phone, 'join-refused', {
    text: 'MitID could not verify you',
    action: 'Log on with MitID',
  });

  await signInAs(phone, 'Cancel');
  await checkScene(phone, 'join-cancelled', {
    text: 'You left MitID',
    action: 'Log on with MitID',
  });

  await phone.setConnectivity('flightMode');
  await phone.tapButton('Log on with MitID');
  await checkScene(phone, 'join-offline', {
    text: 'Check your connection',
    action: 'Log on with MitID',
  });

  // These responses are stubbed: their real causes are timeouts and server faults.
  await phone.setConnectivity('online');
  browserMonitor.allowMessage(/status of 50[03]/);
  for (const [code, name, text] of [
    ['broker_unreachable', 'join-unreachable', 'MitID did not answer'],
    ['assertion_invalid', 'join-expired', 'That took too long'],
    ['internal', 'join-failed', 'Logging on did not work'],
  ]) {
    await stubSignInError(phone, code);
    await phone.tapButton('Log on with MitID');
    await checkScene(phone, name, { text, action: 'Log on with MitID' });
  }
  await phone.page.unrouteAll();

  await signInAs(phone, 'New member');
  await phone.typePin('2580');
  await checkScene(phone, 'join-pin', { action: 'Continue' });

  await phone.tapButton('Continue');
  await checkScene(phone, 'join-pin-repeat', { action: 'Save PIN' });

  await submitPin(phone, '2581', 'Save PIN');
  await checkScene(phone, 'join-pin-mismatch', {
    text: 'were not the same',
    action: 'Continue',
  });

  await submitPin(phone, '2580', 'Continue');
  await submitPin(phone, '2580', 'Save PIN');
  await checkScene(phone, 'join-permissions', {
    text: 'Let Bavn do its job',
    action: 'Continue',
  });

  await phone.tapButton('Allow: Location');
  await phone.updateDevice({ promptAnswer: 'blocked' });
  await phone.tapButton('Continue');
  await checkScene(phone, 'join-permissions-denied', { action: 'Done' });
});

test('a sign-in on another phone', async ({ openFreshPhone, checkScene }) => {
  const permissions = { ...createPermissions('granted'), camera: 'blocked' };
  const firstPhone = await openFreshPhone({ permissions });
  const secondPhone = await openFreshPhone({ permissions });
  await signInAs(firstPhone, 'Freja Lund');
  await firstPhone.app.getByRole('button', { name: /^SOS$/ }).waitFor();
  await signInAs(secondPhone, 'Freja Lund');
  await checkScene(firstPhone, 'join-session-revoked', {
    text: 'You were logged out',
    action: 'Log on with MitID',
  });

  await secondPhone.holdSos();
  await secondPhone.app.getByText('Alarm active').waitFor();
  await signInAs(firstPhone, 'Freja Lund');
  await checkScene(secondPhone, 'alarm-session-replaced', {
    text: 'You have logged on with another phone',
    action: 'Call 112',
  });
});
