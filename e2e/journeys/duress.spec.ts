import { CONCEALED_SEQ_OFFSET, offsetCoordinates } from '@bavn/protocol';
import { addCircleContact } from '../support/circle';
import {
  DURESS_PIN,
  openTab,
  REGULAR_PIN,
  setDuressPin,
  submitPin,
} from '../support/duress';
import { DISTRICT_CENTER, expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { startWalk } from '../support/walks';

async function cancelUnderDuress(phone: Phone) {
  await phone.tapButton('Cancel with PIN');
  await submitPin(phone, DURESS_PIN, 'End the alarm');
  await expect(phone.app.getByText('Your alarm has ended')).toBeVisible();
}

test('a duress PIN hides an alarm, a hold reveals it, and a PIN test ends it', async ({
  openPhone,
}) => {
  const sender = await openPhone();
  const contact = await openPhone({ name: 'Ida Skov' });
  await addCircleContact(sender.member, contact.member);

  await test.step('she sets it up', async () => {
    await openTab(sender, 'Settings');
    await sender.tapButton('Duress PIN');
    await submitPin(sender, REGULAR_PIN, 'Continue');
    await expect(sender.app.getByText('What can still show')).toBeVisible();
    await sender.tapButton('Choose a duress PIN');
    await submitPin(sender, DURESS_PIN, 'Continue');
    await submitPin(sender, DURESS_PIN, 'Save PIN');
    await sender.tapButton('Done');
  });

  await test.step('her contact is warned', async () => {
    await openTab(sender, 'Home');
    await sender.holdSos();
    await cancelUnderDuress(sender);
    await contact.tapNotification(/may be under threat/);
    await expect(contact.app.getByText(/used their duress PIN/)).toBeVisible();
  });

  await test.step('a hold reveals the alarm and who is coming', async () => {
    await contact.tapButton('I’m going');
    await sender.holdSos();
    await expect(sender.app.getByText('Ida Skov')).toBeVisible();
    await cancelUnderDuress(sender);
  });

  await test.step('the regular PIN ends it', async () => {
    await openTab(sender, 'Settings');
    await sender.tapButton('Test my PIN');
    await submitPin(sender, REGULAR_PIN, 'Test PIN');
    await expect
      .poll(() => contact.getOutputs('notification'))
      .toContainEqual(expect.stringContaining('has ended the alarm'));
    await expect
      .poll(() => sender.getDeviceState())
      .toMatchObject({ backgroundTask: { isRecording: false } });
  });
});

test('position and sound, but no video, are uploaded after a forced sign-out and a restart', async ({
  openPhone,
  createMember,
  server,
}) => {
  const sender = await openPhone();
  const contact = await createMember({ name: 'Ida Skov' });
  await addCircleContact(sender.member, contact);
  await setDuressPin(sender.member);
  const listConcealedChunks = () =>
    server.context.db
      .selectFrom('recordings')
      .select('kind')
      .where('seq', '>=', CONCEALED_SEQ_OFFSET)
      .execute();
  await sender.holdSos();
  await cancelUnderDuress(sender);

  await openTab(sender, 'Settings');
  await sender.tapButton('Log out');
  await sender.app
    .getByRole('dialog')
    .getByRole('button', { name: 'Log out' })
    .click();
  await expect(
    sender.app.getByRole('button', { name: /Log on with MitID/ }),
  ).toBeVisible();
  await sender.closeApp();
  await sender.openApp();
  const initialChunks = await listConcealedChunks();
  const position = offsetCoordinates(DISTRICT_CENTER, { northM: 40 });
  await sender.moveTo(position);

  await expect
    .poll(() => contact.request('GET', '/alarms'))
    .toMatchObject({ alarms: [{ lastLocation: position }] });
  await expect
    .poll(async () => (await listConcealedChunks()).length)
    .toBeGreaterThan(initialChunks.length);
  expect(await listConcealedChunks()).not.toContainEqual({ kind: 'video' });
});

test('a followed walk that is ended with the duress PIN turns into an alarm', async ({
  openPhone,
  createMember,
}) => {
  const follower = await openPhone({ name: 'Ida Skov' });
  const walker = await createMember();
  await addCircleContact(walker, follower.member);
  await setDuressPin(walker);
  const walk = await startWalk(walker);
  await follower.tapButton(/Freja Walking now/);

  await walker.request('POST', `/walks/${walk.id}/arrive`, { pin: DURESS_PIN });

  await expect(follower.app.getByText(/used their duress PIN/)).toBeVisible();
});
