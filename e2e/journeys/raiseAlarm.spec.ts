import { PIN_LOCKOUT_MS } from '@bavn/protocol';
import { expect, test } from '../support/fixtures';

test('acceptance 5: five wrong PINs lock entry for 60 s, and the alarm stays active', async ({
  openPhone,
  advanceClock,
}) => {
  const phone = await openPhone();
  await phone.holdSos();
  await phone.tapButton('Cancel with PIN');

  for (const wrongPin of ['0001', '0002', '0003', '0004', '0005']) {
    await phone.typePin(wrongPin);
    const response = phone.page.waitForResponse(/\/cancel$/);
    await phone.tapButton('End the alarm');
    await response;
  }

  const digitKey = phone.app.getByRole('button', { name: '1', exact: true });
  await expect(phone.app.getByText('Too many wrong PINs')).toBeVisible();
  await expect(digitKey).toBeDisabled();
  expect(await phone.member.request('GET', '/alarms')).toMatchObject({
    alarms: [{ state: 'active' }],
  });
  await advanceClock(PIN_LOCKOUT_MS);
  await expect(digitKey).toBeEnabled();
});

test('acceptance 11: with the app in English, spoken prompts are in English', async ({
  openPhone,
}) => {
  const phone = await openPhone({ language: 'en' });
  await phone.holdSos();
  await expect
    .poll(() => phone.getOutputs('speech'))
    .toEqual(['Alarm sent. Nobody has been alerted yet. Call 1 1 2.']);
});

test('acceptance 12: in flight mode, "not sent" appears with a dial button', async ({
  openPhone,
}) => {
  const phone = await openPhone({ position: { lat: 55.6761, lng: 12.5683 } });
  await phone.setConnectivity('flightMode');
  await phone.holdSos();

  await expect(
    phone.app.getByText('Alarm not sent — call the emergency number'),
  ).toBeVisible();
  await expect(
    phone.app.getByText('55.6761 north, 12.5683 east'),
  ).toBeVisible();
  await phone.tapButton(/^Call 112$/);
  await expect.poll(() => phone.getOutputs('dialer')).toEqual(['112']);
});
