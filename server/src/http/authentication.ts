import type { ServerContext } from '../context';
import {
  type Caller,
  findCaller,
  findCallerInBatch,
} from '../identity/sessions';
import { createFailureLimiter } from './authenticationFailures';
import type { HttpServer } from './createHttpServer';
import { RequestError } from './RequestError';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Omitted: a full session is required. `upload` also admits upload-only sessions. */
    access?: 'public' | 'upload';
    /** The pool for the token lookup, if the route has a reserved one. */
    pool?: 'sosDb' | 'senderDb' | 'recipientDb';
  }
  interface FastifyRequest {
    /** Unset on routes with `access: 'public'`. */
    caller: Caller;
  }
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export function registerAuthentication(
  server: HttpServer,
  context: ServerContext,
): void {
  const failureLimiter = createFailureLimiter(server);
  server.decorateRequest('caller');
  server.addHook('onRequest', async (request, reply) => {
    const { access, pool = 'db' } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const token = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    const lookUpCaller =
      pool === 'recipientDb' ||
      pool === 'senderDb' ||
      (await failureLimiter.isFlooded(request))
        ? findCallerInBatch
        : findCaller;
    const caller = token
      ? await lookUpCaller({ db: context[pool] }, token)
      : undefined;
    if (!caller || (caller.isUploadOnly && access !== 'upload')) {
      await failureLimiter.countFailure(request, reply);
      throw new RequestError(
        'unauthenticated',
        'The Authorization header has no valid bearer token',
      );
    }
    request.caller = caller;
  });
}
