import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { HttpServer } from './createHttpServer';
import { RequestError } from './RequestError';

export const MAX_AUTHENTICATION_FAILURES_PER_MINUTE = 300;

/** Phones share addresses, so only a request that has already failed authentication is refused. */
export function createFailureLimiter(server: HttpServer) {
  const max = MAX_AUTHENTICATION_FAILURES_PER_MINUTE;
  const countForAddress = server.createRateLimit({
    max,
    keyGenerator: request => normalizeIP(request.ip),
  });
  const countForServer = server.createRateLimit({
    max,
    keyGenerator: () => 'server',
  });

  return {
    /** Whether all addresses together have reached the limit. Token lookups must then share queries. */
    async isFlooded(request: FastifyRequest): Promise<boolean> {
      const status = await countForServer(request, { increment: false });
      return !status.isAllowed && status.isExceeded;
    },

    /** @throws `rate_limited` if the address of `request` is over the limit. */
    async countFailure(
      request: FastifyRequest,
      reply: FastifyReply,
    ): Promise<void> {
      await countForServer(request);
      const status = await countForAddress(request);
      if (!status.isAllowed && status.isExceeded) {
        reply.header('retry-after', status.ttlInSeconds);
        throw new RequestError(
          'rate_limited',
          `An address may fail authentication ${max} times per minute`,
        );
      }
    },
  };
}
