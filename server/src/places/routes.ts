import {
  coordinatesSchema,
  nearestPlaceResponseSchema,
  placeSearchRequestSchema,
  placeSearchResponseSchema,
  walkingRouteRequestSchema,
  walkingRouteSchema,
} from '@bavn/protocol';
import type { ServerContext } from '../context';
import { connectLimitedDatabase } from '../db/database';
import type { HttpServer } from '../http/createHttpServer';
import { findNearestPlace } from './findNearestPlace';
import { createRouter } from './routing/createRouter';
import { searchPlaces } from './search/searchPlaces';
import { insertTowns } from './towns';

export function registerPlaceRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const { DATABASE_URL } = context.settings;
  const mapDb = connectLimitedDatabase(DATABASE_URL, err =>
    context.log.warn({ err }, 'map database connection lost'),
  );
  const router = createRouter(context);
  server.addHook('onReady', () => insertTowns(context.db, 'maps'));
  server.addHook('onClose', () =>
    Promise.all([router.close(), mapDb.destroy()]),
  );

  server.post(
    '/places/search',
    {
      schema: {
        summary: 'Search addresses, streets, stations, landmarks and towns',
        body: placeSearchRequestSchema,
        response: { 200: placeSearchResponseSchema },
      },
    },
    async ({ body }) => ({ places: await searchPlaces(mapDb, body) }),
  );

  server.post(
    '/places/nearest',
    {
      schema: {
        summary: 'Find the place that best describes a position',
        body: coordinatesSchema,
        response: { 200: nearestPlaceResponseSchema },
      },
    },
    async ({ body }) => ({ place: await findNearestPlace(mapDb, body) }),
  );

  server.post(
    '/routes',
    {
      schema: {
        summary: 'Plan the shortest walk between two positions',
        body: walkingRouteRequestSchema,
        response: { 200: walkingRouteSchema },
      },
    },
    ({ body }) => router.planRoute(body),
  );
}
