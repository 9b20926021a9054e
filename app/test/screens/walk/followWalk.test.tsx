import { screen } from '@testing-library/react-native';
import { walkFetched } from '../../../src/store/slices/walksSlice';
import {
  createEndEvent,
  createId,
  createReceivedAlarm,
} from '../../support/alarmScenario';
import { runningWalk } from '../../support/fixtures';
import { pressButton, renderSignedIn } from '../../support/renderSignedIn';

const walker = { id: createId(900), displayName: 'Karen Lund' };

function createAlarmEvent(sender = walker) {
  return {
    type: 'alarm.new',
    alarm: createReceivedAlarm({ sender, role: 'circle' }),
  };
}

async function renderFollowWalk(overrides = {}) {
  const app = await renderSignedIn();
  await app.dispatch(
    walkFetched({ ...runningWalk, role: 'follower', walker, ...overrides }),
  );
  await pressButton(/Karen/);
  return app;
}

test("the walker's alarm replaces the status until it ends", async () => {
  const app = await renderFollowWalk();
  await app.receiveEvent(createAlarmEvent());
  expect(screen.getByText('Needs help')).toBeVisible();
  await app.receiveEvent(createEndEvent({ sender: walker }));
  expect(screen.getByText('Walking now')).toBeVisible();
});

test("the walker's alarm opens from the walk", async () => {
  const app = await renderFollowWalk();
  await app.receiveEvent(createAlarmEvent());
  await pressButton('See the alarm');
  expect(screen.getByRole('button', { name: /I.m going/ })).toBeVisible();
});

test("another member's alarm leaves the status unchanged", async () => {
  const app = await renderFollowWalk();
  await app.receiveEvent(
    createAlarmEvent({ id: createId(901), displayName: 'Ida Skov' }),
  );
  expect(screen.getByText('Walking now')).toBeVisible();
});

test('the advice names no last position when there is none', async () => {
  await renderFollowWalk({ state: 'overdue', lastLocation: null });
  expect(screen.getByText(/fear for their safety, call 112\.$/)).toBeVisible();
});
