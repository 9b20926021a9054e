import { addCircleContact } from '../../support/circle';
import { startWalk } from '../../support/walks';
import { test } from '../support/fixtures';
import { createPosition, goBack } from '../support/sceneSteps';

test('a phone without a map', async ({
  openPhone,
  createMember,
  checkScene,
}) => {
  const position = createPosition(320, 240);
  const phone = await openPhone({ position, device: { hasMap: false } });
  const contact = await createMember({ name: 'Amina Hassan' });
  await addCircleContact(contact, phone.member);
  const { path } = await startWalk(contact);
  await contact.reportPosition(path[0]);
  await phone.tapButton(/Walking now/);
  await checkScene(phone, 'follow-no-map', { text: 'To Elmegade 14' });

  await goBack(phone);
  await contact.raiseAlarm();
  await phone.tapButton(/needs help/);
  await checkScene(phone, 'help-no-map', {
    text: /^Near /,
    action: 'I’m going',
  });

  await goBack(phone);
  await phone.tapButton(/Walk home/);
  await checkScene(phone, 'walk-setup-no-map', {
    text: 'Search for an address.',
  });

  await phone.app.getByRole('searchbox').fill('xqzxqz');
  await checkScene(phone, 'walk-search-empty-no-map', {
    text: 'try a street nearby',
  });

  await phone.app.getByRole('searchbox').fill('bavnebrogade 14');
  await phone.tapButton(/^Bavnebrogade 14B/);
  await phone.tapButton('Start');
  await checkScene(phone, 'walk-active-no-map', { action: 'I’ve arrived' });

  const helper = await createMember({ name: null });
  await helper.reportPosition(createPosition(170, 240));
  const { id } = await phone.member.raiseAlarm(position);
  await helper.request('PUT', `/alarms/${id}/response`, { state: 'going' });
  await checkScene(phone, 'alarm-no-map', {
    text: '150 m away',
    action: 'Cancel with PIN',
  });
});
