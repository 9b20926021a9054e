import { MINUTE_MS } from '@bavn/protocol';
import { addCircleContact } from '../../support/circle';
import { startWalk } from '../../support/walks';
import { test } from '../support/fixtures';
import { createPosition, LONG_NAME, submitPin } from '../support/sceneSteps';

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
  const { path } = await startWalk(walker);
  await walker.reportPosition(path[0]);
  await checkScene(phone, 'home-followed-walk', { action: /Walking now/ });

  await phone.tapButton(/Walking now/);
  await advanceClock(2 * MINUTE_MS);
  await walker.reportPosition(path[2]);
  await checkScene(phone, 'follow-active', { text: 'To Elmegade 14' });

  await advanceClock(30 * MINUTE_MS);
  await checkScene(phone, 'follow-overdue', {
    text: 'No arrival has been confirmed',
    action: 'Call 112',
  });
});
