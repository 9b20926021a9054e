import { HOUR_MS, offsetCoordinates, SECOND_MS } from '@bavn/protocol';
import { expect, test } from 'vitest';
import { COPENHAGEN, reportPosition } from '../support/alarms';
import { PIN } from '../support/alarmScenario';
import {
  DURESS_PIN,
  setDuressPin,
  TRY_LATER_RESPONSE,
} from '../support/duress';
import { startTestServer } from '../support/testServer';
import { createWalkRequest, startFollowedWalk } from '../support/walks';

const server = await startTestServer();

async function submitDuressPin(action: 'arrive' | 'extend') {
  const scenario = await startFollowedWalk(server, { pin: PIN });
  await setDuressPin(scenario.walker);
  await scenario.reportFix(200);
  const response = await scenario.walker.post(`${scenario.path}/${action}`, {
    pin: DURESS_PIN,
  });
  return { ...scenario, response };
}

test('the walker reads an arrival by PIN, with no alarm in her history', async () => {
  const { walker, response } = await submitDuressPin('arrive');

  expect(response.body).toMatchObject({
    state: 'arrived',
    arrivalMethod: 'pin',
  });
  expect((await walker.get('/history')).body.entries).toMatchObject([
    { kind: 'walk', state: 'arrived' },
  ]);
});

test('a follower gets an alarm at the last position, and no arrival', async () => {
  const { follower, path, response, readNoticeTypes } =
    await submitDuressPin('arrive');

  expect((await follower.get('/alarms')).body.alarms).toMatchObject([
    { duressAt: expect.any(String), lastLocation: response.body.lastLocation },
  ]);
  expect(await readNoticeTypes()).toEqual(['walk.started', 'alarm.duress']);
  expect((await follower.get(path)).status).toBe(404);
});

test('the walker gets no overdue notice afterwards', async () => {
  const { walker, readNoticeTypes } = await submitDuressPin('arrive');

  await server.advanceClock(HOUR_MS);

  expect(await readNoticeTypes(walker)).toEqual([]);
});

test('a later walk arrives by geofence for the walker only', async () => {
  const { walker, readNoticeTypes } = await submitDuressPin('arrive');
  await walker.post('/walks', createWalkRequest());

  for (const northM of [200, 10, 10]) {
    await server.advanceClock(15 * SECOND_MS, { shouldSweep: false });
    await reportPosition(
      server,
      walker,
      offsetCoordinates(COPENHAGEN, { northM }),
    );
  }

  expect(await readNoticeTypes(walker)).toEqual(['walk.arrived']);
  expect(await readNoticeTypes()).not.toContain('walk.arrived');
});

test.each([PIN, DURESS_PIN])(
  'a later walk arrives by PIN %s for the walker only',
  async pin => {
    const { walker, readNoticeTypes } = await submitDuressPin('arrive');
    const { body: walk } = await walker.post('/walks', createWalkRequest());

    const { body } = await walker.post(`/walks/${walk.id}/arrive`, { pin });

    expect(body.state).toBe('arrived');
    expect(await readNoticeTypes()).not.toContain('walk.arrived');
  },
);

test('the duress PIN does not extend a walk', async () => {
  const { walk, response, readWalk } = await submitDuressPin('extend');

  expect(response).toMatchObject(TRY_LATER_RESPONSE);
  expect((await readWalk()).etaAt).toBe(walk.etaAt);
});
