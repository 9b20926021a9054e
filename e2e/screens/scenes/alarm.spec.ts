import { APP_STATE_KEY } from '@bavn/dev/web/device/storageKeys';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@bavn/protocol';
import { signInAs } from '../../support/signIn';
import { test } from '../support/fixtures';
import {
  closeSheet,
  createPosition,
  disableTimers,
  goBack,
  LONG_NAME,
  openTab,
  submitPin,
} from '../support/sceneSteps';

const action = 'Cancel with PIN';

async function createHelper(createMember, name, position) {
  const helper = await createMember({ name });
  await helper.reportPosition(position);
  return { ...helper, position };
}

/** Resolves with the alarm's id, once every helper has set off. */
async function raiseAlarmWithHelpers(phone, helpers) {
  await phone.holdSos();
  await phone.app.getByText(/\d+ alerted/).waitFor();
  const { alarms } = await phone.member.request('GET', '/alarms');
  const alarmId = alarms[0].id;
  for (const helper of helpers) {
    await helper.request('PUT', `/alarms/${alarmId}/response`, {
      state: 'going',
    });
    await helper.reportPosition(helper.position);
  }
  return alarmId;
}

async function readAttemptId(phone) {
  const { sos } = JSON.parse((await phone.getStoredItems())[APP_STATE_KEY]);
  return JSON.parse(sos).attempt.localId;
}

test('an alarm that ends by PIN, and its history', async ({
  openPhone,
  createMember,
  checkScene,
}) => {
  const phone = await openPhone();
  await raiseAlarmWithHelpers(phone, [
    await createHelper(createMember, 'Mads Krogh', createPosition(-150, 0)),
    await createHelper(createMember, 'Amina Hassan', createPosition(-250, 310)),
  ]);
  await checkScene(phone, 'alarm-two-helpers', { text: /400\sm away/, action });

  await phone.tapButton('Signal');
  await phone.tapButton('Call 112 for me');
  await checkScene(phone, 'alarm-signals', { text: /^Sent$/ });

  await closeSheet(phone);
  await phone.setConnectivity('flightMode');
  await checkScene(phone, 'alarm-offline', { text: 'No connection', action });

  await phone.tapButton(action);
  await checkScene(phone, 'alarm-pin', { action: 'End the alarm' });

  await submitPin(phone, '1234', 'End the alarm');
  await checkScene(phone, 'pin-offline', {
    text: 'Try again shortly',
    action: 'End the alarm',
  });

  await phone.setConnectivity('online');
  await goBack(phone);
  await phone.tapButton(action);
  await submitPin(phone, '1234', 'End the alarm');
  await checkScene(phone, 'home-alarm-ended', {
    text: 'Your alarm has ended',
    action: /^SOS$/,
  });

  await openTab(phone, 'History');
  await checkScene(phone, 'history-list', { text: /^Alarm, / });

  await phone.tapButton(/^Alarm, /);
  await checkScene(phone, 'history-alarm', {
    text: 'What happened',
    action: 'Save a copy',
  });

  await phone.app.getByText('Report or block').scrollIntoViewIfNeeded();
  await checkScene(phone, 'history-alarm-trail', { action: 'Save a copy' });

  await phone.tapButton('Report or block');
  await checkScene(phone, 'safety-report-helper', { action: 'Send report' });

  await goBack(phone);
  await goBack(phone);
  await phone.setConnectivity('flightMode');
  await phone.tapButton(/^Alarm, /);
  await phone.app.getByText('Skip it').scrollIntoViewIfNeeded();
  await checkScene(phone, 'history-player-failed', { action: 'Save a copy' });

  await phone.tapButton('Save a copy');
  await checkScene(phone, 'history-copy-offline', {
    text: 'Bavn cannot be reached',
    action: 'Save a copy',
  });

  await disableTimers(phone, 4 * SECOND_MS);
  await phone.setConnectivity('droppingTraffic');
  await phone.tapButton('Save a copy');
  await checkScene(phone, 'history-copy-progress', {
    action: 'Cancel the copy',
  });
});

test('an alarm that nobody answers', async ({
  openPhone,
  createMember,
  advanceClock,
  checkScene,
}) => {
  await createHelper(createMember, 'Mads Krogh', createPosition(-150, 0));
  const member = await createMember();
  await member.raiseAlarm();
  const phone = await openPhone({ member, device: { hasGpsFix: false } });
  await checkScene(phone, 'alarm-waiting', { text: '1 alerted', action });

  await advanceClock(MINUTE_MS);
  await checkScene(phone, 'alarm-nobody-coming', {
    text: 'Nobody is on the way',
    action: 'Call 112',
  });

  await phone.setConnectivity('flightMode');
  await advanceClock(3 * HOUR_MS);
  await phone.setConnectivity('online');
  await checkScene(phone, 'home-alarm-expired', {
    text: 'Your alarm has expired',
    action: /^SOS$/,
  });

  await phone.tapButton(/^Your alarm has expired/);
  await checkScene(phone, 'history-no-recording', {
    text: 'There is no recording',
  });

  await phone.tapButton('Report or block');
  await checkScene(phone, 'safety-report-empty', { text: 'Nobody to report' });
});

test('an alarm with 20 helpers', async ({
  server,
  openPhone,
  createMember,
  checkScene,
}) => {
  const names = [null, LONG_NAME, ...Array(18).fill('Jonas Bech')];
  const helpers = await Promise.all(
    names.map((name, index) => {
      const distanceM = 30 + 40 * index;
      const position = createPosition(
        distanceM * Math.sin(2 * index),
        distanceM * Math.cos(2 * index),
      );
      return createHelper(createMember, name, position);
    }),
  );
  const phone = await openPhone({ permissions: { camera: 'blocked' } });
  const alarmId = await raiseAlarmWithHelpers(phone, helpers);
  await helpers[0].request('POST', `/alarms/${alarmId}/contact`, {
    helperId: helpers[0].id,
  });
  await checkScene(phone, 'alarm-20-helpers', {
    text: 'Says they are with you',
    action,
  });

  await phone.tapButton(/^Confirm safe with helper: Verified/);
  await checkScene(phone, 'alarm-confirm-helper', { action: 'Yes, I am safe' });

  await phone.tapButton('Not yet');
  await phone.tapButton(`Block: ${LONG_NAME}`);
  await checkScene(phone, 'alarm-block-helper', { action: 'Continue' });

  await goBack(phone);
  await phone.tapButton(action);
  await phone.tapButton('Forgot PIN?');
  await checkScene(phone, 'pin-forgotten', { action: 'Log on with MitID' });

  await signInAs(phone, 'Mads Krogh');
  await checkScene(phone, 'pin-forgotten-mismatch', {
    text: 'does not belong to this account',
    action: 'Log on with MitID',
  });

  await goBack(phone);
  await Promise.allSettled(
    ['0001', '0002', '0003'].map(pin =>
      phone.member.request('POST', `/alarms/${alarmId}/cancel`, { pin }),
    ),
  );
  await submitPin(phone, '0004', 'End the alarm');
  await checkScene(phone, 'pin-wrong', {
    text: 'Wrong PIN',
    action: 'End the alarm',
  });

  await submitPin(phone, '0005', 'End the alarm');
  await checkScene(phone, 'pin-locked', {
    text: 'Too many wrong PINs',
    action: 'Forgot PIN?',
  });

  await goBack(phone);
  await phone.tapButton(`Confirm safe with helper: ${LONG_NAME}`);
  await phone.tapButton('Yes, I am safe');
  await checkScene(phone, 'alarm-contact-pending', {
    text: 'The alarm ends when your helper does too',
    action,
  });

  await helpers[1].request('POST', `/alarms/${alarmId}/contact`, {
    helperId: helpers[1].id,
  });
  await checkScene(phone, 'home-safe-with-helper', {
    text: 'Safe with Anne',
    action: /^SOS$/,
  });

  // Deleting the row would fail the upload of the last chunk, which may be in progress.
  await server.context.db
    .updateTable('alarms')
    .set({ isUnlisted: true })
    .execute();
  await phone.tapButton(/^Your alarm has ended/);
  await checkScene(phone, 'history-unavailable', {
    text: 'not in your history',
    action: 'Done',
  });
});

test('an alarm that is not sent', async ({
  server,
  browserMonitor,
  openPhone,
  advanceClock,
  checkScene,
}) => {
  const phone = await openPhone({ permissions: { camera: 'blocked' } });
  await phone.setConnectivity('flightMode');
  await phone.holdSos();
  await checkScene(phone, 'alarm-not-sent', {
    text: 'Alarm not sent',
    action: 'Call 112',
  });

  await phone.tapButton('Stop trying');
  await checkScene(phone, 'alarm-stop-trying', { action: 'Keep trying' });

  await phone.tapButton('Keep trying');
  await phone.updateDevice({ hasDialer: false });
  await phone.tapButton(/^Call 112$/);
  await checkScene(phone, 'alarm-dialer-failed', {
    text: 'Dial 112 yourself',
    action: 'Call 112',
  });

  await phone.closeApp();
  const attemptId = await readAttemptId(phone);
  await advanceClock(20 * MINUTE_MS);
  await phone.openApp();
  await checkScene(phone, 'alarm-old-attempt', {
    action: 'Send the alarm now',
  });

  await phone.tapButton('No, do not send it');
  await openTab(phone, 'History');
  await checkScene(phone, 'history-offline', {
    text: 'This could not be loaded',
  });

  await phone.tapButton(/^Alarm, /);
  await checkScene(phone, 'history-unsent', { text: 'Save the recording' });

  browserMonitor.allowMessage(/ENOSPC/);
  await phone.updateDevice({ isStorageFull: true });
  await phone.tapButton('Save the recording');
  await checkScene(phone, 'history-copy-failed', {
    text: 'The copy could not be made',
    action: 'Save the recording',
  });

  // Stands for a request that reached the server, but whose response was lost.
  await phone.member.request('POST', '/alarms', {
    id: attemptId,
    sentAt: server.context.clock.now().toISOString(),
    location: null,
  });
  await phone.updateDevice({ isStorageFull: false, connectivity: 'online' });
  await checkScene(phone, 'alarm-sent-before-stop', {
    text: 'The alarm got through',
    action,
  });
});

test('requests without an answer', async ({ openPhone, checkScene }) => {
  const phone = await openPhone({ permissions: { camera: 'blocked' } });
  await disableTimers(phone, 4 * SECOND_MS);
  await phone.setConnectivity('droppingTraffic');
  await openTab(phone, 'History');
  await phone.app.getByRole('progressbar').waitFor();
  await checkScene(phone, 'history-loading', {});

  await openTab(phone, 'Home');
  await phone.holdSos();
  await checkScene(phone, 'alarm-sending', {
    text: 'Contacting Bavn',
    action: 'Call 112',
  });
});
