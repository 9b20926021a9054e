import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@bavn/protocol';
import { addCircleContact } from '../../support/circle';
import { DISTRICT_CENTER } from '../../support/fixtures';
import { test } from '../support/fixtures';
import {
  closeSheet,
  createPosition,
  goBack,
  LONG_NAME,
  openTab,
} from '../support/sceneSteps';

const position = createPosition(320, 240);

test('helping a member nearby', async ({
  openPhone,
  createMember,
  advanceClock,
  checkScene,
}) => {
  const phone = await openPhone({ name: 'Mads Krogh', position });
  await phone.member.reportPosition(position);
  const sender = await createMember();
  const alarm = await sender.raiseAlarm();
  await phone.tapButton(/needs help/);
  await checkScene(phone, 'help-notified', {
    text: /^Near /,
    action: 'I’m going',
  });

  await phone.tapButton(/south-west/);
  await checkScene(phone, 'help-position', {
    text: 'Read this to 112',
    action: 'Call 112',
  });

  await closeSheet(phone);
  await sender.reportPosition(DISTRICT_CENTER);
  await phone.tapButton('I’m going');
  // The street route takes 8 minutes, and the straight line before it 6.
  await checkScene(phone, 'help-going', {
    text: 'about 8 min',
    action: 'Confirm safe contact',
  });

  await sender.request('PUT', `/alarms/${alarm.id}/signals/call_112`);
  await checkScene(phone, 'help-signal-received', {
    text: 'Call 112 for me',
    action: 'Confirm safe contact',
  });

  await phone.tapButton('Signal');
  await checkScene(phone, 'help-signals', { action: 'I have called 112' });

  await closeSheet(phone);
  await sender.request('POST', `/alarms/${alarm.id}/contact`, {
    helperId: phone.member.id,
  });
  await checkScene(phone, 'help-confirmed-by-sender', {
    text: 'has confirmed being safe with you',
    action: 'Confirm safe contact',
  });

  await phone.tapButton('Confirm safe contact');
  await checkScene(phone, 'help-confirm', { action: 'Yes, we are safe' });

  await phone.tapButton('Not yet');
  await phone.tapButton('Can’t help after all');
  await checkScene(phone, 'help-declined', { action: 'I’m going' });

  await phone.tapButton('I’m going');
  await phone.app.getByText('You are on the way').waitFor();
  await goBack(phone);
  await sender.request('POST', `/alarms/${alarm.id}/cancel`, { pin: '1234' });
  await checkScene(phone, 'home-end-notice', { action: /ended the alarm/ });

  await phone.tapButton(/ended the alarm/);
  await checkScene(phone, 'help-ended', { action: 'Done' });

  await phone.tapButton('Report or block');
  await phone.app.getByRole('radio', { name: 'The alarm was false' }).click();
  await checkScene(phone, 'safety-report', { action: 'Send report' });

  await phone.tapButton('Send report');
  await checkScene(phone, 'safety-report-sent', { action: 'Done' });

  await phone.tapButton('Done');
  await sender.raiseAlarm();
  await phone.tapButton('I’m going');
  await phone.app.getByText('You are on the way').waitFor();
  await advanceClock(3 * HOUR_MS);
  await checkScene(phone, 'help-expired-nearby', {
    text: 'never ended the alarm',
    action: 'Call 112',
  });

  await goBack(phone);
  await openTab(phone, 'Settings');
  await phone.tapButton('Report misuse');
  await checkScene(phone, 'safety-misuse-list', { text: 'Freja Lund' });
});

test('a circle alarm that expires', async ({
  server,
  openPhone,
  createMember,
  advanceClock,
  checkScene,
}) => {
  const phone = await openPhone({ name: null, position });
  const sender = await createMember({ name: LONG_NAME });
  await addCircleContact(sender, phone.member);
  await sender.raiseAlarm();
  await phone.tapButton(/needs help/);
  await advanceClock(2 * MINUTE_MS);
  await phone.setConnectivity('flightMode');
  await phone.tapButton('I’m going');
  await checkScene(phone, 'help-offline', {
    text: 'Bavn cannot be reached',
    action: 'I’m going',
  });

  await phone.setConnectivity('online');
  await sender.reportPosition(createPosition(60, 120));
  await phone.tapButton('I’m going');
  await phone.tapButton('Confirm safe contact');
  await phone.tapButton('Yes, we are safe');
  await checkScene(phone, 'help-arrived', {
    text: 'You have confirmed',
    action: 'Can’t help after all',
  });

  await goBack(phone);
  await advanceClock(2 * HOUR_MS + 5 * MINUTE_MS);
  await checkScene(phone, 'home-expired-notice', {
    action: /not confirmed safe/,
  });

  await phone.tapButton(/not confirmed safe/);
  await checkScene(phone, 'help-expired', {
    text: 'Read this to 112',
    action: 'Call 112',
  });

  await sender.request('POST', '/alarms', {
    id: randomUUID(),
    sentAt: server.context.clock.now().toISOString(),
    location: null,
  });
  await checkScene(phone, 'help-no-position', {
    text: 'No position yet',
    action: 'I’m going',
  });

  await sender.request('POST', '/blocks', {
    memberId: phone.member.id,
    pin: '1234',
  });
  await checkScene(phone, 'help-unavailable', {
    text: 'no longer available',
    action: 'Done',
  });
});
