import { offsetCoordinates } from '@bavn/protocol';
import { addCircleContact } from '../support/circle';
import { DISTRICT_CENTER, expect, test } from '../support/fixtures';

test('acceptance 4: a contact added by code is alerted 300 km away with the radius off', async ({
  openPhone,
}) => {
  const owner = await openPhone();
  const contact = await openPhone({
    name: 'Ida Skov',
    alertRadiusKm: null,
    position: offsetCoordinates(DISTRICT_CENTER, { eastM: -300_000 }),
  });

  await contact.app.getByRole('tab', { name: 'Circle' }).click();
  await contact.tapButton('Show my code');
  const code = await contact.app
    .getByRole('img', { name: /Your code/ })
    .innerText();

  await owner.app.getByRole('tab', { name: 'Circle' }).click();
  await owner.tapButton('Add by code');
  await owner.app
    .getByRole('textbox', { name: 'Their code' })
    .fill(` ${code.toLowerCase()} `);
  await owner.tapButton('Continue');
  await expect(owner.app.getByText('Ida Skov')).toBeVisible();
  await owner.tapButton('Send request');
  await expect(owner.app.getByText('Has not answered yet')).toBeVisible();

  await contact.tapButton('Accept: Freja Lund');
  await expect(owner.app.getByText(/^Since/)).toBeVisible();

  await owner.app.getByRole('tab', { name: 'Home' }).click();
  await owner.holdSos();
  await expect
    .poll(() => contact.getOutputs('notification'))
    .toContainEqual(expect.stringContaining('Freja Lund needs help'));
});

test('the list follows a reverse request, its withdrawal and a removal by the other side', async ({
  openPhone,
  createMember,
}) => {
  const ida = await createMember({ name: 'Ida Skov' });
  const phone = await openPhone();
  await phone.app.getByRole('tab', { name: 'Circle' }).click();
  await addCircleContact(ida, phone.member);

  await phone.tapButton('Add to my circle too');
  await expect(phone.app.getByText('Has not answered yet')).toBeVisible();
  await phone.app
    .getByRole('button', { name: 'Options for Ida Skov' })
    .first()
    .click();
  await phone.tapButton('Withdraw request');
  await expect(phone.app.getByText('Has not answered yet')).toBeHidden();

  const { links } = await ida.request('GET', '/circle');
  await ida.request('DELETE', `/circle/links/${links[0].id}`);
  await expect(phone.app.getByText('Ida Skov')).toBeHidden();
});
