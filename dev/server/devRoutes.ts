import { DAY_MS, pinSchema, SECOND_MS } from '@bavn/protocol';
import type { ServerContext } from '@bavn/server/src/context';
import type { HttpServer } from '@bavn/server/src/http/createHttpServer';
import { runSweeps } from '@bavn/server/src/sweeps';
import { z } from 'zod';
import { createSignedInMember } from './devMembers';
import type { OffsetClock } from './offsetClock';

const MAX_ADVANCE_SECONDS = (3650 * DAY_MS) / SECOND_MS;

const memberRequestSchema = z.object({
  /** `null` creates a member with name protection. */
  name: z
    .string()
    .trim()
    .regex(/^\P{Cc}{1,200}$/u, 'must be 1 to 200 printable characters')
    .nullable(),
  pin: pinSchema,
});

const clockRequestSchema = z.object({
  advanceSeconds: z.number().min(0).max(MAX_ADVANCE_SECONDS),
});

export function registerDevRoutes(
  server: HttpServer,
  context: ServerContext,
  clock: OffsetClock,
): void {
  const config = { access: 'public', rateLimit: false } as const;
  const readClock = () => ({
    now: clock.now().toISOString(),
    offsetMs: clock.offsetMs,
  });

  server.post(
    '/dev/members',
    { config, schema: { hide: true, body: memberRequestSchema } },
    ({ body }) => createSignedInMember(context, body.name, body.pin),
  );

  server.get('/dev/clock', { config, schema: { hide: true } }, readClock);

  server.post(
    '/dev/clock',
    { config, schema: { hide: true, body: clockRequestSchema } },
    async ({ body }) => {
      const durationMs = Math.round(body.advanceSeconds * SECOND_MS);
      await clock.advanceTime(context.db, durationMs);
      await runSweeps(context);
      return readClock();
    },
  );
}
