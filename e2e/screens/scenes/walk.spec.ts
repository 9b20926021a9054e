import { DAY_MS, MINUTE_MS } from '@bavn/protocol';
import { addCircleContact } from '../../support/circle';
import { startWalk } from '../../support/walks';
import { test } from '../support/fixtures';
import {
  createPosition,
  goBack,
  LONG_NAME,
  openTab,
  submitPin,
} from '../support/sceneSteps';

test('walking home', async ({
  openPhone,
  createMember,
  advanceClock,
  checkScene,
}) => {
  const phone = await openPhone({ position: createPosition(-450, 420) });
  for (const name of ['Karen Lund', 'Ida Skov']) {
    await addCircleContact(phone.member, await createMember({ name }));
  }
  await phone.tapButton(/Walk home/);
  await checkScene(phone, 'walk-setup', { text: 'Where are you going?' });

  await phone.setConnectivity('flightMode');
  await phone.app.getByRole('searchbox').fill('elmegade');
  await checkScene(phone, 'walk-search-offline', {
    text: 'This could not be loaded',
  });

  await phone.setConnectivity('online');
  await phone.app.getByRole('searchbox').fill('xqzxqz');
  await checkScene(phone, 'walk-search-empty', { text: 'No place found' });

  await phone.app.getByRole('searchbox').fill('bavnebrogade 14');
  await checkScene(phone, 'walk-search', { action: /^Bavnebrogade 14/ });

  await phone.tapButton(/^Bavnebrogade 14B/);
  await checkScene(phone, 'walk-route', { text: 'on foot', action: 'Start' });

  await phone.tapButton(/^There at/);
  await checkScene(phone, 'walk-times', { action: 'Done' });

  await phone.tapButton('Done');
  await phone.tapButton('Start');
  await checkScene(phone, 'walk-active', {
    text: /^Position sent/,
    action: 'I’ve arrived',
  });

  await phone.tapButton('+10 min');
  await checkScene(phone, 'walk-extend', { action: 'Add 10 minutes' });

  await goBack(phone);
  await advanceClock(45 * MINUTE_MS);
  await phone.app.getByText('You are overdue').waitFor();
  await phone.setConnectivity('flightMode');
  await checkScene(phone, 'walk-overdue-offline', {
    text: 'The walk is still running',
    action: /^SOS$/,
  });

  await phone.setConnectivity('online');
  await phone.tapButton('I’ve arrived');
  await checkScene(phone, 'walk-pin', { action: 'End walk' });

  await submitPin(phone, '1234', 'End walk');
  await checkScene(phone, 'walk-ended', { action: 'Done' });

  await phone.tapButton('Done');
  await openTab(phone, 'History');
  await checkScene(phone, 'history-walk', { action: /^Walk, / });

  await openTab(phone, 'Home');
  const { lat, lng } = (await startWalk(phone.member)).destination;
  await phone.app.getByText(/^Position sent/).waitFor();
  await advanceClock(2 * MINUTE_MS);
  await phone.moveTo({ lat, lng });
  // Arrival takes two positions, which the phone would send 15 s apart.
  await phone.member.reportPosition({ lat, lng });
  await phone.member.reportPosition({ lat, lng });
  await checkScene(phone, 'walk-arrived', {
    text: 'You have arrived',
    action: 'Done',
  });

  await phone.moveTo(createPosition(20_000, 0));
  await phone.tapButton('Done');
  await phone.tapButton(/Walk home/);
  await phone.app.getByRole('searchbox').fill('bavnebrogade 14');
  await phone.tapButton(/^Bavnebrogade 14B/);
  await checkScene(phone, 'walk-route-estimated', {
    text: 'no street route here',
    action: 'Start',
  });
});

test('following a walk', async ({
  openPhone,
  createMember,
  advanceClock,
  checkScene,
}) => {
  const phone = await openPhone();
  const walker = await createMember({ name: LONG_NAME });
  await addCircleContact(walker, phone.member);
  const { id: walkId, path } = await startWalk(walker);
  await walker.reportPosition(path[0]);
  await checkScene(phone, 'home-followed-walk', { action: /Walking now/ });

  await phone.tapButton(/Walking now/);
  await advanceClock(2 * MINUTE_MS);
  await walker.reportPosition(path[2]);
  await checkScene(phone, 'follow-active', { text: 'To Elmegade 14' });

  await advanceClock(6 * MINUTE_MS);
  await checkScene(phone, 'follow-contact-lost', {
    text: 'No position has come',
    action: 'Call 112',
  });

  await advanceClock(30 * MINUTE_MS);
  await checkScene(phone, 'follow-overdue', {
    text: 'No arrival has been confirmed',
    action: 'Call 112',
  });

  await walker.request('POST', `/walks/${walkId}/arrive`, { pin: '1234' });
  await checkScene(phone, 'follow-arrived', { action: 'Done' });

  await phone.tapButton('Done');
  await startWalk(walker);
  await walker.reportPosition(path[2]);
  await phone.tapButton(/Walking now/);
  const alarm = await walker.raiseAlarm(path[2]);
  await checkScene(phone, 'follow-alarm', { action: 'See the alarm' });

  await walker.request('POST', `/alarms/${alarm.id}/cancel`, { pin: '1234' });
  await advanceClock(2 * DAY_MS);
  await checkScene(phone, 'follow-unconfirmed', {
    text: 'ended after 24 hours',
    action: 'Call 112',
  });

  await walker.request('POST', '/blocks', {
    memberId: phone.member.id,
    pin: '1234',
  });
  await checkScene(phone, 'follow-unavailable', {
    text: 'not shared with you',
    action: 'Done',
  });
});
