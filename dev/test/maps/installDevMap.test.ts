import { getDistanceM, offsetCoordinates } from '@bavn/protocol';
import { findNearestPlace } from '@bavn/server/src/places/findNearestPlace';
import { planRoute } from '@bavn/server/src/places/routing/planRoute';
import { searchPlaces } from '@bavn/server/src/places/search/searchPlaces';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { BASEMAP_PATH } from '../../maps/basemap/basemap';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../server/databaseAdmin';
import { DISTRICT_CENTER } from '../../web/device/deviceState';
import { startTemporaryDevServer } from '../support/temporaryDevServer';

const databaseUrl = await createTemporaryDatabase();
const server = await startTemporaryDevServer(databaseUrl);
const { db } = server.context;
const basemap = await (await fetch(server.url + BASEMAP_PATH)).json();

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

async function findPlace(text: string) {
  return (await searchPlaces(db, { text, near: DISTRICT_CENTER }))[0];
}

test('the center of the sample district is on Bavnebrogade', async () => {
  const place = await findNearestPlace(db, DISTRICT_CENTER);
  expect(place.label).toBe('Bavnebrogade 91A, 2010 Bavneby N');
});

test('every position in the sample district has a street route from the center', async () => {
  const offsetM = fc.integer({ min: -1000, max: 1000 });
  await fc.assert(
    fc.asyncProperty(offsetM, offsetM, async (eastM, northM) => {
      const to = offsetCoordinates(DISTRICT_CENTER, { eastM, northM });
      const route = await planRoute(db, { from: DISTRICT_CENTER, to });
      expect(route.estimated).toBe(false);
    }),
    { numRuns: 30 },
  );
});

test("a route across the sample's canal detours over a bridge", async () => {
  const from = await findPlace('Nørre Kanalkaj 51');
  const to = offsetCoordinates(from, { eastM: 60, northM: -100 });
  const route = await planRoute(db, { from, to });
  expect(route.estimated).toBe(false);
  expect(route.distanceM).toBeGreaterThan(3 * getDistanceM(from, to));
});

test('the basemap is labeled as a sample', () => {
  expect(basemap.credit).toMatch(/^Sample map/);
});

test('the basemap has the street that search finds', () => {
  expect(
    basemap.features.find(({ name }) => name === 'Bavnebrogade'),
  ).toMatchObject({ layer: 'mainStreet' });
});

test('a second start does not import the same data again', async () => {
  await db
    .deleteFrom('maps.searchTerms')
    .where('name', '=', 'Café Natuglen')
    .execute();
  await (await startTemporaryDevServer(databaseUrl)).stop();
  expect(await findPlace('Café Natuglen')).toBeUndefined();
});
