import {
  alarmSchema,
  blockListSchema,
  blockRequestSchema,
  helperListSchema,
  idParamsSchema,
  misuseReportRequestSchema,
  pinRequestSchema,
  signalParamsSchema,
  suspensionSchema,
} from '@bavn/protocol';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { blockMember, removeBlock } from './changeBlocks';
import { retractSignal, sendSignal } from './changeSignals';
import { listAlarmHelpers } from './encounters';
import { readBlockList } from './readBlocks';
import { reportMisuse } from './reportMisuse';
import { readSuspension } from './suspensions';

export function registerSafetyRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  server.get(
    '/blocks',
    {
      schema: {
        summary: 'List my blocks, and the members I have recently met',
        response: { 200: blockListSchema },
      },
    },
    ({ caller }) => readBlockList(context, caller.memberKey),
  );

  server.post(
    '/blocks',
    {
      schema: {
        summary: 'Block a member from my circle or from an alarm',
        body: blockRequestSchema,
        response: { 200: blockListSchema },
      },
    },
    ({ caller, body }) => blockMember(context, caller, body),
  );

  server.delete(
    '/blocks/:id',
    {
      schema: {
        summary: 'Remove a block',
        params: idParamsSchema,
        body: pinRequestSchema,
        response: { 200: blockListSchema },
      },
    },
    ({ caller, params, body }) =>
      removeBlock(context, caller, params.id, body.pin),
  );

  server.put(
    '/alarms/:id/signals/:kind',
    {
      schema: {
        summary: 'Send a signal on an active alarm',
        params: signalParamsSchema,
        response: { 200: alarmSchema },
      },
    },
    ({ caller, params }) => sendSignal(context, caller, params.id, params.kind),
  );

  server.delete(
    '/alarms/:id/signals/:kind',
    {
      schema: {
        summary: 'Retract my signal',
        params: signalParamsSchema,
        response: { 200: alarmSchema },
      },
    },
    ({ caller, params }) =>
      retractSignal(context, caller, params.id, params.kind),
  );

  server.get(
    '/alarms/:id/helpers',
    {
      schema: {
        summary: 'List the helpers of my alarm, including those who withdrew',
        params: idParamsSchema,
        response: { 200: helperListSchema },
      },
    },
    ({ caller, params }) =>
      listAlarmHelpers(context, caller.memberKey, params.id),
  );

  server.post(
    '/alarms/:id/misuse-reports',
    {
      schema: {
        summary: "Report an alarm's sender, or one of my helpers",
        params: idParamsSchema,
        body: misuseReportRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, params, body }, reply) => {
      await reportMisuse(context, caller, params.id, body);
      return reply.status(204).send();
    },
  );

  server.get(
    '/me/suspension',
    {
      schema: {
        summary: "Read whether I am suspended from strangers' alarms",
        response: { 200: suspensionSchema },
      },
    },
    ({ caller }) => readSuspension(context.db, caller.memberKey),
  );
}
