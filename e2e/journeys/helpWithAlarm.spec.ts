import { offsetCoordinates } from '@bavn/protocol';
import { DISTRICT_CENTER, expect, test } from '../support/fixtures';

const NEARBY_POSITION = offsetCoordinates(DISTRICT_CENTER, { northM: 400 });
const DISTANT_POSITION = offsetCoordinates(DISTRICT_CENTER, { northM: 3000 });

test.use({ reducedMotion: 'no-preference' });

test('acceptance 10: an alarm nearby shows on Home without a tap on its notification', async ({
  openPhone,
  createMember,
}) => {
  const helper = await openPhone({
    name: 'Mads Krogh',
    position: NEARBY_POSITION,
  });
  await helper.closeApp();
  await helper.member.reportPosition(NEARBY_POSITION);
  const sender = await createMember({ name: 'Freja Lund' });
  await sender.raiseAlarm();

  await helper.openApp();

  await expect(
    helper.app.getByRole('button', { name: /Freja Lund needs help/ }),
  ).toContainText('400 m away');
});

test('safe contact ends the alarm, while a phone out of range hears nothing', async ({
  openPhone,
}) => {
  const outsider = await openPhone({
    name: 'Ida Skov',
    position: DISTANT_POSITION,
  });
  await expect(outsider.app.getByText('You are ready')).toBeVisible();
  const helper = await openPhone({
    name: 'Mads Krogh',
    position: NEARBY_POSITION,
  });
  const sender = await openPhone({ name: 'Freja Lund' });
  await sender.holdSos();
  await helper.tapButton(/Freja Lund needs help/);
  await helper.tapButton('I’m going');
  await expect(outsider.app.getByText('You are ready')).toBeVisible();

  await helper.tapButton('Confirm safe contact');
  await helper.tapButton('Yes, we are safe');
  await expect(sender.app.getByText('Says they are with you')).toBeVisible();
  await sender.tapButton('Confirm safe with helper');
  await sender.tapButton('Yes, I am safe');

  await expect(sender.app.getByText('Safe with Mads Krogh')).toBeVisible();
  await expect(
    helper.app.getByText('both confirmed safe contact'),
  ).toBeVisible();
  expect(await outsider.getOutputs('notification')).toEqual([]);
});

test('on a small phone, SOS keeps its position when alarms arrive', async ({
  openPhone,
  createMember,
}) => {
  const { app } = await openPhone({ viewport: { width: 320, height: 568 } });
  await expect(app.getByText('Your circle is empty')).toBeVisible();
  const sosButton = app.getByRole('button', { name: /^SOS/ });
  await sosButton.hover();
  const initialBox = await sosButton.boundingBox();

  for (const name of ['Anne-Katrine Vestergaard Christoffersen', 'Ida Skov']) {
    await (await createMember({ name })).raiseAlarm(NEARBY_POSITION);
  }

  await expect(app.getByRole('button', { name: /^1 more/ })).toBeVisible();
  expect(await sosButton.boundingBox()).toEqual(initialBox);
});
