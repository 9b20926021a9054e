import { clientFrameSchema, errorResponseSchema } from '@bavn/protocol';
import fc from 'fast-check';
import { afterEach, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { createMember } from '../support/members';
import { listOperations } from '../support/openApi';
import { startServerWithBroker } from '../support/signIn';
import { connectSocket } from '../support/socketClient';
import { createAccessScenario } from './accessScenario';
import { assertForMalformedFields, EDGE_STRINGS } from './malformedValues';
import { ROUTE_EXPECTATIONS } from './routeExpectations';
import { createRouteRequest, sendRouteRequest } from './routeRequest';

const ERROR_LOG_LEVEL = 50;
/** These reach their insert only for a member who has no alarm or walk yet. */
const CREATING_ROUTES = ['POST /alarms', 'POST /walks'];
const MALFORMED_TEXTS = [
  '',
  '{',
  'null',
  '{"__proto__":{"pin":"0427"}}',
  '{"lat":1e999,"lng":1e999}',
  '['.repeat(20_000) + ']'.repeat(20_000),
];

const server = await startServerWithBroker();
const operations = await listOperations(server);
const scenario = await createAccessScenario(server);
const senderToken = scenario.tokensByRole.sender;

async function expectOrderlyResponse(request, token = senderToken) {
  const { status, text } = await sendRouteRequest(request, token);
  expect(status, server.logLines.slice(-2).join('')).toBeLessThan(500);
  if (status >= 400) {
    errorResponseSchema.parse(JSON.parse(text));
  }
}

afterEach(async () => {
  await server.context.backgroundTasks.waitForRunningTasks();
  const errorLines = server.logLines
    .splice(0)
    .filter(line => line.includes(`"level":${ERROR_LOG_LEVEL}`));
  expect(errorLines).toEqual([]);
});

describe.each(operations.filter(({ bodySchema }) => bodySchema))(
  'the body of $name',
  ({ name, bodySchema }) => {
    test('a malformed field causes no server error', () =>
      assertForMalformedFields(
        bodySchema,
        () => ROUTE_EXPECTATIONS[name].createBody(scenario),
        async body => {
          // A point with the previous timestamp would be skipped as a replay.
          await server.advanceClock(1, { shouldSweep: false });
          const request = { ...createRouteRequest(scenario, name), body };
          const token = CREATING_ROUTES.includes(name)
            ? (await createMember(server)).token
            : senderToken;
          await expectOrderlyResponse(request, token);
        },
      ));

    test('malformed JSON causes no server error', async () => {
      for (const body of MALFORMED_TEXTS) {
        await expectOrderlyResponse({
          ...createRouteRequest(scenario, name),
          body,
        });
      }
    });
  },
);

test.each(operations.filter(({ parameters }) => parameters.length > 0))(
  'a malformed parameter of $name causes no server error',
  async ({ name, parameters }) => {
    for (const parameter of parameters) {
      // `fetch` refuses to send other characters in a header.
      const values = EDGE_STRINGS.filter(
        value => parameter.in !== 'header' || /^[ -~]*$/.test(value),
      );
      for (const value of values) {
        const request = createRouteRequest(scenario, name);
        request[parameter.in][parameter.name] = value;
        await expectOrderlyResponse(request);
      }
    }
  },
);

describe('socket frames', async () => {
  const frameFactoriesByType = {
    ping: () => ({}),
    location: () => ({
      requestId: 1,
      ...ROUTE_EXPECTATIONS['PUT /me/location'].createBody(scenario),
    }),
    'alarm.ack': () => ({ alarmId: scenario.ids.alarms }),
  };
  const client = await connectSocket(server, { token: senderToken });

  async function expectOrderlyReply(data: string | Uint8Array) {
    await server.advanceClock(1, { shouldSweep: false });
    client.socket.send(data);
    const errorFrames = await client.readFrames('error');
    expect(
      errorFrames.filter(({ error }) => error.code !== 'invalid_request'),
    ).toEqual([]);
  }

  test.each(
    clientFrameSchema.options.map(schema => [schema.shape.type.value, schema]),
  )('a malformed field of %s causes no server error', (type, schema) =>
    assertForMalformedFields(
      z.toJSONSchema(schema, { io: 'input' }),
      () => ({ type, ...frameFactoriesByType[type]() }),
      expectOrderlyReply,
    ),
  );

  test('arbitrary text or bytes cause no server error', () =>
    fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string({ unit: 'binary' }), fc.json(), fc.uint8Array()),
        expectOrderlyReply,
      ),
      { examples: MALFORMED_TEXTS.map(text => [text]) },
    ));
});
