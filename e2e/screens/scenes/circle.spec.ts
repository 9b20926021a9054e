import { addCircleContact } from '../../support/circle';
import { test } from '../support/fixtures';
import { closeSheet, goBack, LONG_NAME, openTab } from '../support/sceneSteps';

const action = 'Add by code';

test('the circle', async ({ openPhone, createMember, checkScene }) => {
  const phone = await openPhone();
  await openTab(phone, 'Circle');
  await checkScene(phone, 'circle-empty', {
    text: 'Nobody is in your circle',
    action,
  });

  await phone.tapButton('Show my code');
  await checkScene(phone, 'circle-code', {
    text: 'Works once',
    action: 'Share code',
  });

  await goBack(phone);
  await phone.tapButton(action);
  await phone.app.getByRole('textbox').fill('abc');
  await phone.tapButton('Continue');
  await checkScene(phone, 'circle-add-error', {
    text: 'A code has',
    action: 'Continue',
  });

  const invitee = await createMember({ name: LONG_NAME });
  const { code } = await invitee.request('POST', '/circle/code');
  await phone.app.getByRole('textbox').fill(code);
  await phone.tapButton('Continue');
  await checkScene(phone, 'circle-add-confirm', { action: 'Send request' });

  await phone.tapButton('Send request');
  const requester = await createMember({ name: 'Jonas Bech' });
  const ownCode = await phone.member.request('POST', '/circle/code');
  await requester.request('POST', '/circle/links', { code: ownCode.code });
  await addCircleContact(
    phone.member,
    await createMember({ name: 'Karen Lund' }),
  );
  await addCircleContact(
    await createMember({ name: 'Ida Skov' }),
    phone.member,
  );
  await checkScene(phone, 'circle-list', {
    text: 'Add to my circle too',
    action,
  });

  await phone.tapButton(/^Options for Anne/);
  await checkScene(phone, 'circle-menu', { action: 'Withdraw request' });

  await closeSheet(phone);
  await phone.setConnectivity('flightMode');
  await checkScene(phone, 'circle-offline', {
    text: 'This list may be out of date',
  });
});
