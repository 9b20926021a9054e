import { getStoreAccountPath } from '@bavn/dev/billing/storeProtocol';
import { DAY_MS, MINUTE_MS } from '@bavn/protocol';
import { expect, test } from '../support/fixtures';
import { DEVICE_ID } from '../support/phoneContext';

const STORE_MODE_PATH = `${getStoreAccountPath(DEVICE_ID)}/mode`;

test('when the trial has run out, SOS opens the paywall until a purchase succeeds', async ({
  openPhone,
  advanceClock,
}) => {
  const phone = await openPhone();
  const { app, member } = phone;
  await expect(app.getByText(/Free for \d+ more days/)).toBeVisible();
  await phone.closeApp();
  await advanceClock(93 * DAY_MS);
  await phone.openApp();
  await expect(app.getByText(/SOS alerts nobody/)).toBeVisible();

  await phone.tapButton(/^SOS$/);
  await expect(app.getByText('Your free months have ended')).toBeVisible();
  await phone.tapButton(/^Call 112$/);
  await expect.poll(() => phone.getOutputs('dialer')).toEqual(['112']);

  await member.request('PUT', STORE_MODE_PATH, { mode: 'refuse' });
  await phone.tapButton(/^Subscribe$/);
  await expect(app.getByText(/Your subscription is unchanged/)).toBeVisible();

  await member.request('PUT', STORE_MODE_PATH, { mode: 'approve' });
  await app.getByRole('radio', { name: /Monthly/ }).click();
  await phone.tapButton(/^Subscribe$/);
  await expect(app.getByText('Monthly plan')).toBeVisible();

  // The store renews the plan twice.
  await advanceClock(70 * DAY_MS);
  await phone.holdSos();
  await expect(
    app.getByRole('button', { name: 'Cancel with PIN' }),
  ).toBeVisible();
});

test('an alarm that is running when the trial ends can still be ended', async ({
  openPhone,
  advanceClock,
}) => {
  const phone = await openPhone();
  const { createdAt, trialEndsAt } = phone.member.profile;
  const trialDurationMs = Date.parse(trialEndsAt) - Date.parse(createdAt);
  await advanceClock(trialDurationMs - 10 * MINUTE_MS);
  await phone.holdSos();
  await phone.tapButton('Cancel with PIN');
  await advanceClock(20 * MINUTE_MS);

  await phone.typePin('1234');
  await phone.tapButton('End the alarm');

  await expect(phone.app.getByText('Your alarm has ended')).toBeVisible();
  await expect(phone.app.getByText('No subscription')).toBeVisible();
});
