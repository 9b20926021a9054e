import {
  idParamsSchema,
  MAX_WALK_PATH_POINTS,
  pinRequestSchema,
  trailSchema,
  walkListSchema,
  walkRequestSchema,
  walkSchema,
} from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { confirmArrival, extendWalk } from './pinActions';
import { listOpenWalks, readWalk, readWalkTrail } from './readWalks';
import { startWalk } from './startWalk';

const MAX_POINT_BYTES = 64;

export function registerWalkRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const pinActionSchema = {
    params: idParamsSchema,
    body: pinRequestSchema,
    response: { 200: walkSchema },
  };

  server.post(
    '/walks',
    {
      bodyLimit: MAX_WALK_PATH_POINTS * MAX_POINT_BYTES,
      schema: {
        summary: 'Start a walk',
        body: walkRequestSchema,
        response: { 200: walkSchema },
      },
    },
    ({ caller, body }) => startWalk(context, caller, body),
  );

  server.get(
    '/walks',
    {
      schema: {
        summary: 'List the open walks that I walk or follow',
        response: { 200: walkListSchema },
      },
    },
    ({ caller }) => listOpenWalks(context, caller),
  );

  server.get(
    '/walks/:id',
    {
      schema: {
        summary: 'Read a walk',
        params: idParamsSchema,
        response: { 200: walkSchema },
      },
    },
    ({ caller, params }) => readWalk(context, caller, params.id),
  );

  server.get(
    '/walks/:id/trail',
    {
      schema: {
        summary: "Read a walk's positions",
        params: idParamsSchema,
        response: { 200: trailSchema },
      },
    },
    ({ caller, params }) => readWalkTrail(context, caller, params.id),
  );

  server.post(
    '/walks/:id/extend',
    { schema: { summary: 'Add 10 minutes to my walk', ...pinActionSchema } },
    ({ caller, params, body }) =>
      extendWalk(context, caller, params.id, body.pin),
  );

  server.post(
    '/walks/:id/arrive',
    { schema: { summary: 'End my walk with the PIN', ...pinActionSchema } },
    ({ caller, params, body }) =>
      confirmArrival(context, caller, params.id, body.pin),
  );
}
