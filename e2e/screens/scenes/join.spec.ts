import { createPermissions } from '@bavn/dev/web/device/deviceState';
import { signInAs } from '../../support/signIn';
import { test } from '../support/fixtures';
import { submitPin } from '../support/sceneSteps';

test('joining', async ({ openFreshPhone, checkScene }) => {
  const phone = await openFreshPhone();
  await checkScene(phone, 'join-welcome', { action: 'Log on with MitID' });

  await signInAs(phone, 'Refuse');
  await checkScene(phone, 'join-refused', {
    text: 'MitID could not verify you',
    action: 'Log on with MitID',
  });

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
