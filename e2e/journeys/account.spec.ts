import { json } from 'node:stream/consumers';
import { expect, test } from '../support/fixtures';

test('the radius and the language reach the server, and then the export', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const { app, member, page } = phone;
  await app.getByRole('tab', { name: 'Settings' }).click();

  const slider = app.getByRole('slider', { name: 'Alert radius' });
  await slider.dragTo(app.getByText('10 km'), {
    targetPosition: { x: 38, y: 5 },
  });
  await expect(
    app.getByText('Alarms within 10 km', { exact: true }),
  ).toBeVisible();
  await phone.tapButton('Language');
  await app.getByRole('radio', { name: 'Dansk' }).click();
  const expectedMember = { id: member.id, alertRadiusKm: 10, language: 'da' };
  await expect
    .poll(() => member.request('GET', '/me'))
    .toMatchObject(expectedMember);

  await phone.tapButton('Eksportér mine data');
  await phone.tapButton('Fortsæt');
  await phone.typePin('1234');
  const downloadEvent = page.waitForEvent('download');
  await phone.tapButton('Eksportér');

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^bavn-data-.+\.json$/);
  expect(await json(await download.createReadStream())).toMatchObject({
    member: expectedMember,
  });
});

test('deleting the account returns to Welcome and clears the phone', async ({
  openPhone,
}) => {
  const phone = await openPhone({ name: 'Thyra Ravn' });
  const { app, member } = phone;
  await app.getByRole('tab', { name: 'Settings' }).click();
  await phone.tapButton('Delete account');
  await expect(app.getByText(/does not stop payments/)).toBeVisible();
  await phone.tapButton('Continue');
  await phone.typePin('1234');
  await phone.tapButton('Delete my account');

  await expect(app.getByText('Your account has been deleted.')).toBeVisible();
  await expect(member.request('GET', '/me')).rejects.toThrow('401');
  await expect
    .poll(async () => JSON.stringify(await phone.getStoredItems()))
    .not.toMatch(new RegExp(`Thyra|${member.id}|${member.token}`));
});

test('the public page deletes an account without the app', async ({
  page,
  server,
}) => {
  await page.goto(`${server.url}/delete-account?lang=en`);
  await page.getByRole('link', { name: /Log on with MitID/ }).click();
  await page.getByRole('button', { name: 'Freja Lund' }).click();
  await page.getByLabel('Your Bavn PIN').fill('1234');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
});
