import { beforeAll, describe, expect, test } from 'vitest';
import {
  measureRouteAccuracy,
  measureSearchAccuracy,
  readReferenceRoutes,
} from '../../../bench/places/accuracy';
import {
  readElements,
  sampleAddresses,
} from '../../../bench/places/addressSamples';
import { runWithDatabase } from '../../src/db/database';
import { importMapData } from '../../src/places/import/importMapData';
import { openExtract } from '../../src/places/osm/openExtract';
import { planRoute } from '../../src/places/routing/planRoute';
import { searchPlaces } from '../../src/places/search/searchPlaces';
import { startTestServer } from '../support/testServer';

const extractPath = process.env.MAP_EXTRACT ?? '';
const referenceRoutes = readReferenceRoutes(extractPath);
const { db, settings } = (await startTestServer()).context;

describe.runIf(extractPath)('the extract in MAP_EXTRACT', () => {
  beforeAll(async () => {
    const source = await openExtract(extractPath);
    await runWithDatabase(settings.DATABASE_URL, importDb =>
      importMapData(importDb, source),
    );
  }, 180_000);

  test('99% of the searches for sampled addresses find the address first', async () => {
    const addresses = sampleAddresses(
      await readElements(await openExtract(extractPath)),
    );
    const { firstHitFraction, misses } = await measureSearchAccuracy(
      addresses,
      async request => ({
        places: await searchPlaces(db, request),
      }),
    );
    expect(firstHitFraction, misses.join('\n')).toBeGreaterThanOrEqual(0.99);
  }, 180_000);

  test.runIf(referenceRoutes.length > 0)(
    '90% of the reference routes are within 5%, and none is 15% off',
    async () => {
      const accuracy = await measureRouteAccuracy(referenceRoutes, request =>
        planRoute(db, request),
      );
      expect(accuracy.fractionWithin5Percent).toBeGreaterThanOrEqual(0.9);
      expect(accuracy.maxRelativeError).toBeLessThan(0.15);
    },
  );
});
