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
