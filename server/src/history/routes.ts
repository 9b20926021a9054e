import {
  alarmHistorySchema,
  historyPageSchema,
  historyQuerySchema,
  idParamsSchema,
} from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { getAlarmHistory } from './getAlarmHistory';
import { listHistory } from './listHistory';

export function registerHistoryRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  server.get(
    '/history',
    {
      schema: {
        summary: "List a page of the caller's history, newest first",
        querystring: historyQuerySchema,
        response: { 200: historyPageSchema },
      },
    },
    ({ caller, query }) => listHistory(context, caller, query.cursor),
  );

  server.get(
    '/history/alarms/:id',
    {
      schema: {
        summary: 'Read the events and the trail of an own alarm that has ended',
        params: idParamsSchema,
        response: { 200: alarmHistorySchema },
      },
    },
    ({ caller, params }) => getAlarmHistory(context, caller, params.id),
  );
}
