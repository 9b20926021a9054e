import type { Walk } from '@bavn/protocol';
import {
  resyncRequested,
  serverEventReceived,
} from '../../../src/store/actions';
import {
  selectOwnRunningWalkId,
  selectWalk,
} from '../../../src/store/selectors/walkSelectors';
import { walkFetched } from '../../../src/store/slices/walksSlice';
import { createErrorResponse } from '../../support/fakeHttpServer';
import { runningWalk as walk } from '../../support/fixtures';
import { advanceTime, createTestDevice } from '../../support/testDevice';

const { startedAt } = walk;
const arrivedWalk: Walk = {
  ...walk,
  state: 'arrived',
  arrivalMethod: 'pin',
  endedAt: startedAt,
};

async function launchWithWalk() {
  const device = createTestDevice();
  const { store } = await device.launchSignedIn();
  store.dispatch(walkFetched(walk));
  return { device, store };
}

test('a restart keeps the running walk without a network', async () => {
  const { device } = await launchWithWalk();
  const { store } = await device.launchApp();
  expect(selectOwnRunningWalkId(store.getState())).toBe(walk.id);
});

test('a late snapshot does not restart a finished walk', async () => {
  const { store } = await launchWithWalk();
  store.dispatch(walkFetched(arrivedWalk));
  store.dispatch(walkFetched(walk));
  expect(selectWalk(store.getState(), walk.id)?.state).toBe('arrived');
});

test('a walk event is followed by fetches until one succeeds', async () => {
  const { device, store } = await launchWithWalk();
  store.dispatch(
    serverEventReceived({ type: 'walk.updated', walkId: walk.id }),
  );
  await advanceTime();
  device.http.setHandler('GET /walks', () => ({
    walks: [{ ...walk, state: 'overdue' }],
  }));
  await advanceTime(1000);
  expect(selectWalk(store.getState(), walk.id)?.state).toBe('overdue');
});

test('a walk that is no longer readable is removed', async () => {
  const { device, store } = await launchWithWalk();
  device.http.setHandler('GET /walks', () => ({ walks: [] }));
  device.http.setHandler(`GET /walks/${walk.id}`, () =>
    createErrorResponse('not_found'),
  );
  store.dispatch(resyncRequested());
  await advanceTime();
  expect(selectWalk(store.getState(), walk.id)).toBeUndefined();
});

describe('after a second walk replaces the first', () => {
  const secondWalk = { ...walk, id: '00000000-0000-4000-8000-0000000000a2' };

  test('a point every 15 s goes to the second walk only', async () => {
    const { device, store } = await launchWithWalk();
    store.dispatch(walkFetched(arrivedWalk));
    store.dispatch(walkFetched(secondWalk));
    for (let second = 0; second < 59; second += 1) {
      device.emitFix({
        lat: 55.6761,
        lng: 12.5683,
        accuracyM: 10,
        timestampMs: Date.now(),
      });
      await advanceTime(1000);
    }
    expect(
      store.getState().tracking.queue.map(({ parentId }) => parentId),
    ).toEqual(Array(4).fill(secondWalk.id));
  });

  test('there is one location watch', async () => {
    const device = createTestDevice();
    const stopWatch = jest.fn();
    const watchPosition = jest
      .spyOn(device.ports.location, 'watchPosition')
      .mockReturnValue(stopWatch);
    const { store } = await device.launchSignedIn();
    [walk, arrivedWalk, secondWalk].forEach(snapshot =>
      store.dispatch(walkFetched(snapshot)),
    );
    expect(watchPosition).toHaveBeenLastCalledWith(
      'walk',
      expect.any(Function),
    );
    expect(stopWatch).toHaveBeenCalledTimes(
      watchPosition.mock.calls.length - 1,
    );
  });
});
