import { MINUTE_MS } from '@bavn/protocol';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { HttpServer } from './createHttpServer';

export const MAX_REQUESTS_PER_MINUTE = 1200;
export const MAX_CPU_BOUND_REQUESTS_PER_MINUTE = 300;
export const MAX_FRAMES_PER_MINUTE = 1200;

/** These routes hash a PIN or search the street graph, on threads that all members share. */
export const CPU_BOUND_ROUTES = [
  'POST /routes',
  'PUT /me/pin',
  'POST /me/pin/grant',
  'POST /me/pin/test',
  'POST /me/pin/practice',
  'PUT /me/duress-pin',
  'POST /me/export',
  'DELETE /me',
  'POST /blocks',
  'DELETE /blocks/:id',
  'POST /alarms/:id/cancel',
  'POST /walks/:id/arrive',
  'POST /walks/:id/extend',
];

/** Phones share addresses, so an address is the key only where no member is known. */
function getRateLimitKey(request: FastifyRequest): string | number {
  const { access, acceptsCachedCaller } = request.routeOptions.config;
  if (access === 'public') {
    return normalizeIP(request.ip);
  }
  // A cached session may be revoked, and must not use up the limit of its successor.
  return acceptsCachedCaller
    ? request.caller.sessionId
    : request.caller.memberKey;
}

/**
 * Gives each route that is registered afterwards its own counters, so that no other
 * route's traffic can refuse an SOS or a PIN. Windows follow the system clock.
 */
export async function registerRateLimits(server: HttpServer): Promise<void> {
  server.addHook('onRoute', route => {
    const max = CPU_BOUND_ROUTES.includes(
      `${String(route.method)} ${route.url}`,
    )
      ? MAX_CPU_BOUND_REQUESTS_PER_MINUTE
      : MAX_REQUESTS_PER_MINUTE;
    route.config = { rateLimit: { max }, ...route.config };
  });
  await server.register(rateLimit, {
    timeWindow: MINUTE_MS,
    keyGenerator: getRateLimitKey,
  });
}

/** The returned function counts one frame of a socket's member, and resolves whether it is allowed. */
export function createFrameLimiter(server: HttpServer) {
  const countFrame = server.createRateLimit({ max: MAX_FRAMES_PER_MINUTE });
  return async (upgradeRequest: FastifyRequest): Promise<boolean> => {
    const status = await countFrame(upgradeRequest);
    return status.isAllowed || !status.isExceeded;
  };
}
