import { MINUTE_MS } from '@bavn/protocol';
import { addCircleContact } from '../support/circle';
import { expect, test as base } from '../support/fixtures';
import { startWalk } from '../support/walks';

const test = base.extend({
  walker: async ({ openPhone }, use) => use(await openPhone()),
  follower: async ({ openPhone, walker }, use) => {
    const follower = await openPhone({ name: 'Ida Skov' });
    await addCircleContact(walker.member, follower.member);
    await use(follower);
  },
});

test('acceptance 8: a walk is overdue after 21 minutes and the circle is notified', async ({
  walker,
  follower,
  advanceClock,
}) => {
  await startWalk(walker.member, { durationMin: 10, graceMin: 10 });
  await expect(walker.app.getByText(/Position sent/)).toBeVisible();
  await walker.closeApp();

  await advanceClock(21 * MINUTE_MS);

  await follower.tapNotification(/Freja Lund is overdue/);
  await expect(
    follower.app.getByText(/No arrival has been confirmed/),
  ).toBeVisible();
  await expect(follower.app.getByText(/^Near Bavnebrogade/)).toBeVisible();
  await walker.openApp();
  await expect(walker.app.getByText(/You are overdue/)).toBeVisible();
});

test('a walk to a map pin arrives automatically', async ({
  walker,
  follower,
  advanceClock,
}) => {
  await walker.tapButton(/Walk home/);
  await walker.app.getByTestId('map').click({ position: { x: 30, y: 130 } });
  await walker.tapButton('Start');
  await expect(walker.app.getByText(/Position sent/)).toBeVisible();

  const { walks } = await walker.member.request('GET', '/walks');
  await advanceClock(2 * MINUTE_MS);
  await walker.moveTo({
    lat: walks[0].destination.lat,
    lng: walks[0].destination.lng,
  });

  // Arrival takes two positions, 15 s apart.
  await expect(walker.app.getByText('You have arrived')).toBeVisible({
    timeout: MINUTE_MS,
  });
  await expect
    .poll(() => follower.getOutputs('notification'))
    .toContainEqual(expect.stringContaining('Freja Lund has arrived'));
});

test('the PIN adds 10 minutes', async ({ walker }) => {
  await startWalk(walker.member, { durationMin: 10 });

  await walker.tapButton('+10 min');
  await walker.typePin('1234');
  await walker.tapButton('Add 10 minutes');

  await expect(walker.app.getByText(/^(19|20) min left/)).toBeVisible();
});

test('a 20-minute walk across the end of summer time shows 02:10', async ({
  openPhone,
  server,
  advanceClock,
}) => {
  await advanceClock(
    Date.parse('2027-10-31T00:45Z') - server.context.clock.now().getTime(),
  );
  const walker = await openPhone();
  await advanceClock(
    Date.parse('2027-10-31T00:50:01Z') - server.context.clock.now().getTime(),
  );
  await startWalk(walker.member, { durationMin: 20 });

  await expect(walker.app.getByText('20 min left')).toBeVisible();
  await expect(walker.app.getByText('Expected 02:10')).toBeVisible();
});
