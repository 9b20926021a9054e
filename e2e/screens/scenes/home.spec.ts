import { createPermissions } from '@bavn/dev/web/device/deviceState';
import { SECOND_MS } from '@bavn/protocol';
import {
  reinstateMember,
  suspendMember,
} from '@bavn/server/src/safety/suspensions';
import { addCircleContact } from '../../support/circle';
import { test } from '../support/fixtures';
import {
  closeSheet,
  createPosition,
  disableTimers,
  goBack,
  LONG_NAME,
} from '../support/sceneSteps';

const action = /^SOS$/;

test('Home', async ({ server, openPhone, createMember, checkScene }) => {
  const { db, clock } = server.context;
  const phone = await openPhone();
  for (const name of ['Karen Lund', 'Ida Skov']) {
    await addCircleContact(phone.member, await createMember({ name }));
  }
  await checkScene(phone, 'home-ready', { text: 'You are ready', action });

  await phone.tapButton(/^You are ready/);
  await checkScene(phone, 'safety-ready', { text: 'In order' });

  await goBack(phone);
  await phone.updateDevice({ hasDialer: false });
  await phone.tapButton('Call 112');
  await checkScene(phone, 'home-dialer-failed', {
    text: 'Dial 112 yourself',
    action,
  });

  // In rising order of severity, since Home shows the most serious issue.
  await phone.sendAppToBackground();
  await phone.member.request('PATCH', '/me', { alertRadiusKm: null });
  await phone.openApp();
  await checkScene(phone, 'home-radius-off', {
    text: 'Nearby alarms are off',
    action,
  });

  await phone.tapButton(/^Turn on/);
  await phone.sendAppToBackground();
  await suspendMember(db, phone.member.id, clock.now());
  await phone.openApp();
  await checkScene(phone, 'home-suspended', {
    text: 'No alarms from strangers',
    action,
  });

  await reinstateMember(db, phone.member.id);
  for (const [permission, name, text] of [
    ['unrestrictedBattery', 'home-battery', 'Battery use is restricted'],
    ['backgroundLocation', 'home-foreground-only', 'Only while Bavn is open'],
    ['notifications', 'home-no-notifications', 'Notifications are off'],
    ['preciseLocation', 'home-approximate', 'Location is approximate'],
  ]) {
    await phone.sendAppToBackground();
    await phone.setPermissions({ [permission]: 'blocked' });
    await phone.openApp();
    await checkScene(phone, name, { text, action });
  }

  await phone.setPermissions(createPermissions('granted'));
  await phone.setConnectivity('flightMode');
  await checkScene(phone, 'home-offline', { text: 'No connection', action });

  await phone.setConnectivity('online');
  const sender = await createMember({ name: LONG_NAME });
  await sender.raiseAlarm(createPosition(250, -310));
  await checkScene(phone, 'home-alarm-long-name', {
    text: 'needs help',
    action,
  });

  for (const name of ['Amina Hassan', null]) {
    await (await createMember({ name })).raiseAlarm(createPosition(900, 0));
  }
  await checkScene(phone, 'home-three-alarms', { text: '+2', action });

  await phone.tapButton(/^2 more/);
  await checkScene(phone, 'home-three-alarms-list', { action: /^Close$/ });

  await closeSheet(phone);
  await disableTimers(phone, SECOND_MS);
  await phone.app.getByRole('button', { name: action }).hover();
  await phone.page.mouse.down();
  await checkScene(phone, 'home-holding', { text: 'Keep holding', action });
});

test('Home without location', async ({ openPhone, checkScene }) => {
  const phone = await openPhone({
    permissions: {
      location: 'blocked',
      microphone: 'blocked',
      camera: 'blocked',
    },
  });
  await checkScene(phone, 'home-no-location', {
    text: 'Helpers cannot find you',
    action,
  });

  await phone.tapButton(/^Location is not allowed/);
  await checkScene(phone, 'safety-readiness', { text: 'In order' });

  await goBack(phone);
  await phone.holdSos();
  await checkScene(phone, 'alarm-no-permissions', {
    text: 'Nobody has been alerted',
    action: 'Call 112',
  });
});
