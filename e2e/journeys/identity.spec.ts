import { TEST_CPR_NUMBER } from '@bavn/dev/broker/testIdentities';
import { dumpDatabase } from '@bavn/server/test/support/dumpDatabase';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { signInAs } from '../support/signIn';

async function choosePin(phone: Phone, pin: string) {
  await phone.typePin(pin);
  await phone.tapButton('Continue');
  await phone.typePin(pin);
  await phone.tapButton('Save PIN');
}

async function expectHome(phone: Phone) {
  await expect(phone.app.getByRole('button', { name: /^SOS/ })).toBeVisible();
}

test('acceptance 1: a new member reaches PIN Setup, and no record holds the CPR number', async ({
  openFreshPhone,
  server,
}) => {
  const phone = await openFreshPhone();
  await signInAs(phone, 'New member');
  await expect(
    phone.app.getByRole('heading', { name: 'Choose a PIN' }),
  ).toBeVisible();
  await choosePin(phone, '0042');
  await phone.tapButton('Allow: Location');
  await expect(phone.app.getByText('Only while using the app')).toBeVisible();
  await phone.tapButton('Continue');
  await phone.tapButton('Done');
  await expectHome(phone);

  const { id } = await server.context.db
    .selectFrom('members')
    .select('id')
    .orderBy('key', 'desc')
    .executeTakeFirstOrThrow();
  const database = await dumpDatabase(server.context.db);
  const storage = JSON.stringify(await phone.getStoredItems());
  const log = server.logLines.join('');
  expect(database).toContain(id);
  expect(storage).toContain(id);
  expect(log).toContain('/sign-in/callback');
  for (const text of [database, storage, log]) {
    expect(text.includes(TEST_CPR_NUMBER)).toBe(false);
    // A stored ID token would hold the number in base64.
    expect(/eyJ[\w-]+\.eyJ/.test(text)).toBe(false);
  }
});

test('a refusal, a cancellation and a timeout each show an error and allow a retry', async ({
  openFreshPhone,
}) => {
  const phone = await openFreshPhone();
  await signInAs(phone, 'Refuse');
  await expect(phone.app.getByText('MitID could not verify you')).toBeVisible();
  await signInAs(phone, 'Cancel');
  await expect(phone.app.getByText('You left MitID')).toBeVisible();
  await signInAs(phone, 'Hang');
  await expect(phone.app.getByText('MitID did not answer')).toBeVisible();
  await signInAs(phone, 'Freja Lund');
  await expectHome(phone);
});

test('only the member can reset a forgotten PIN, and the alarm stays active meanwhile', async ({
  openFreshPhone,
  server,
}) => {
  const readAlarms = () =>
    server.context.db
      .selectFrom('alarms')
      .select(['state', 'sessionId'])
      .execute();
  const phone = await openFreshPhone({
    permissions: { location: 'granted', microphone: 'granted' },
  });
  await signInAs(phone, 'Freja Lund');
  await phone.holdSos();
  await phone.tapButton('Cancel with PIN');
  await phone.tapButton('Forgot PIN?');

  await signInAs(phone, 'Mads Krogh');
  await expect(
    phone.app.getByText('does not belong to this account'),
  ).toBeVisible();
  await signInAs(phone, 'Freja Lund');
  await choosePin(phone, '2580');
  await expect(phone.app.getByText('Your new PIN is saved')).toBeVisible();
  expect(await readAlarms()).toEqual([
    { state: 'active', sessionId: expect.any(String) },
  ]);
  for (const table of ['locationPoints', 'recordings'] as const) {
    const countRows = async () =>
      (await server.context.db.selectFrom(table).selectAll().execute()).length;
    await expect.poll(countRows).toBeGreaterThan(await countRows());
  }

  await phone.typePin('2580');
  await phone.tapButton('End the alarm');
  await expect.poll(readAlarms).toMatchObject([{ state: 'resolved_pin' }]);
});
