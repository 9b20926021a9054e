import {
  alarmListSchema,
  alarmRequestSchema,
  alarmSchema,
  contactRequestSchema,
  idParamsSchema,
  ownAlarmSchema,
  pinRequestSchema,
  responseRequestSchema,
  trailSchema,
} from '@bavn/protocol';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { cancelAlarm } from './cancelAlarm';
import { confirmContact } from './confirmContact';
import { getAlarmTrail } from './getAlarmTrail';
import { raiseAlarm } from './raiseAlarm';
import { getAlarm, listAlarms } from './readAlarms';
import { storeReceipt } from './receipts';
import { respondToAlarm } from './responses';

export function registerAlarmRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const recipientContext = { ...context, db: context.recipientDb };

  server.post(
    '/alarms',
    {
      config: { pool: 'sosDb', acceptsCachedCaller: true },
      schema: {
        summary: 'Raise an alarm, or return the one that is already active',
        body: alarmRequestSchema,
        response: { 200: ownAlarmSchema },
      },
    },
    ({ caller, body }) => raiseAlarm(context, caller, body),
  );

  server.get(
    '/alarms',
    {
      config: { pool: 'recipientDb' },
      schema: {
        summary: 'List the active alarms that I raised or was alerted to',
        response: { 200: alarmListSchema },
      },
    },
    ({ caller }) => listAlarms(recipientContext, caller),
  );

  server.get(
    '/alarms/:id',
    {
      config: { pool: 'recipientDb' },
      schema: {
        summary: 'Read an alarm',
        params: idParamsSchema,
        response: { 200: alarmSchema },
      },
    },
    ({ caller, params }) => getAlarm(recipientContext, caller, params.id),
  );

  server.get(
    '/alarms/:id/trail',
    {
      schema: {
        summary: "Read an alarm's positions, oldest first",
        params: idParamsSchema,
        response: { 200: trailSchema },
      },
    },
    ({ caller, params }) => getAlarmTrail(context, caller, params.id),
  );

  server.put(
    '/alarms/:id/receipt',
    {
      config: { pool: 'recipientDb' },
      schema: {
        summary: 'Acknowledge that this device received an alarm',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, params }, reply) => {
      await storeReceipt(recipientContext, caller, params.id);
      return reply.status(204).send();
    },
  );

  server.put(
    '/alarms/:id/response',
    {
      config: { pool: 'recipientDb' },
      schema: {
        summary: 'Respond to an alarm, or change the response',
        params: idParamsSchema,
        body: responseRequestSchema,
        response: { 200: alarmSchema },
      },
    },
    ({ caller, params, body }) =>
      respondToAlarm(recipientContext, caller, params.id, body),
  );

  server.post(
    '/alarms/:id/contact',
    {
      schema: {
        summary: 'Confirm safe contact, as the sender or as the helper',
        params: idParamsSchema,
        body: contactRequestSchema,
        response: { 200: alarmSchema },
      },
    },
    ({ caller, params, body }) =>
      confirmContact(context, caller, params.id, body.helperId),
  );

  server.post(
    '/alarms/:id/cancel',
    {
      schema: {
        summary: 'End my alarm with the PIN',
        params: idParamsSchema,
        body: pinRequestSchema,
        response: { 200: alarmSchema },
      },
    },
    ({ caller, params, body }) =>
      cancelAlarm(context, caller, params.id, body.pin),
  );
}
