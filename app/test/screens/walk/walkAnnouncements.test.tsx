import { MINUTE_MS, SECOND_MS } from '@bavn/protocol';
import { fireEvent, screen } from '@testing-library/react-native';
import { walkFetched } from '../../../src/store/slices/walksSlice';
import { ORIGIN } from '../../support/alarmScenario';
import { runningWalk } from '../../support/fixtures';
import {
  advanceRenderedTime,
  pressButton,
  renderSignedIn,
} from '../../support/renderSignedIn';

const place = {
  ...ORIGIN,
  kind: 'address',
  name: 'Elmegade 14',
  label: 'Elmegade 14, 2200 København N',
  locality: '2200 København N',
  distanceM: 0,
};

let app;
let announce;
beforeEach(async () => {
  app = await renderSignedIn();
  announce = jest.spyOn(app.ports.screenReader, 'announce');
});

async function searchPlaces(places) {
  app.http.setHandler('POST /places/search', () => ({ places }));
  await pressButton(/^Walk home/);
  fireEvent.changeText(screen.getByLabelText('Address or place'), 'elmegade');
  await advanceRenderedTime(SECOND_MS);
}

test.each([
  ['0 places found', []],
  ['1 place found', [place]],
])('a search announces "%s"', async (expected, places) => {
  await searchPlaces(places);

  expect(announce.mock.calls).toEqual([[expected]]);
});

test('the selected destination is announced', async () => {
  await searchPlaces([place]);

  await pressButton(/^Elmegade 14/);

  expect(announce).toHaveBeenCalledWith('Destination: Elmegade 14');
});

test('a running walk is announced once', async () => {
  await app.dispatch(walkFetched(runningWalk));
  await advanceRenderedTime(5 * SECOND_MS);
  await app.dispatch(walkFetched({ ...runningWalk, batteryLevel: 0.4 }));

  expect(announce.mock.calls).toEqual([
    [expect.stringMatching(/^Your walk is running/)],
  ]);
});

test('a new arrival time is announced', async () => {
  await app.dispatch(walkFetched(runningWalk));
  await advanceRenderedTime();
  announce.mockClear();
  const etaMs = Date.parse(runningWalk.etaAt) + 10 * MINUTE_MS;

  await app.dispatch(
    walkFetched({ ...runningWalk, etaAt: new Date(etaMs).toISOString() }),
  );

  expect(announce.mock.calls).toEqual([
    [expect.stringMatching(/expected at \d\d:\d\d/)],
  ]);
});
