import { addCircleContact } from '../support/circle';
import { openTab } from '../support/duress';
import { expect, test } from '../support/fixtures';
import { startWalk } from '../support/walks';

test('a discreet alarm dims the screen and vibrates, with no speech or sound', async ({
  openPhone,
  createMember,
}) => {
  const phone = await openPhone();
  const contact = await createMember({ name: 'Ida Skov' });
  await addCircleContact(phone.member, contact);
  await addCircleContact(contact, phone.member);
  await openTab(phone, 'Settings');
  await phone.tapButton('Discreet mode');
  await phone.app
    .getByRole('switch', { name: 'Keep my alarms discreet' })
    .click();
  await phone.tapButton('Back');
  await openTab(phone, 'Home');

  await phone.holdSos();
  await expect(phone.app.getByText('Alarm active')).toBeVisible();
  await phone.updateDevice({ notifications: [] });
  const { alarms } = await contact.request('GET', '/alarms');
  await contact.request('PUT', `/alarms/${alarms[0].id}/response`, {
    state: 'going',
  });
  await startWalk(contact);

  await expect(phone.app.getByTestId('screen-dimmer')).toBeVisible();
  await expect
    .poll(() => phone.getOutputs('vibration'))
    .toEqual(expect.arrayContaining(['sent', 'helperComing']));
  await expect
    .poll(() => phone.getDeviceState())
    .toMatchObject({ notifications: [{ channel: 'silent' }] });
  expect(await phone.getOutputs('speech')).toEqual([]);
});
