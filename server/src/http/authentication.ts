import type { FastifyRequest } from 'fastify';
import { LruMap } from 'toad-cache';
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
    /** Skips the lookup of a known token. The handler must then refuse a revoked session. */
    acceptsCachedCaller?: boolean;
  }
  interface FastifyRequest {
    /** Unset on routes with `access: 'public'`. */
    caller: Caller;
  }
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;
const CALLER_CACHE_SIZE = 100_000;

function readBearerToken({ headers }: FastifyRequest): string | undefined {
  return BEARER_PATTERN.exec(headers.authorization ?? '')?.[1];
}

export function registerAuthentication(
  server: HttpServer,
  context: ServerContext,
): void {
  const failureLimiter = createFailureLimiter(server);
  const callersByToken = new LruMap<Caller>(CALLER_CACHE_SIZE);

  async function identifyCaller(request: FastifyRequest, token: string) {
    const { pool = 'db', acceptsCachedCaller } = request.routeOptions.config;
    const cachedCaller = acceptsCachedCaller && callersByToken.get(token);
    if (cachedCaller) {
      return cachedCaller;
    }
    const lookUpCaller =
      pool === 'recipientDb' ||
      pool === 'senderDb' ||
      (await failureLimiter.isFlooded(request))
        ? findCallerInBatch
        : findCaller;
    const caller = await lookUpCaller({ db: context[pool] }, token);
    if (caller) {
      callersByToken.set(token, caller);
    }
    return caller;
  }

  server.decorateRequest('caller');
  server.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const token = readBearerToken(request);
    const caller = token ? await identifyCaller(request, token) : undefined;
    if (!caller || (caller.isUploadOnly && access !== 'upload')) {
      await failureLimiter.countFailure(request, reply);
      throw new RequestError(
        'unauthenticated',
        'The Authorization header has no valid bearer token',
      );
    }
    request.caller = caller;
  });
  // A revoked token that stayed cached would reach the SOS pool without counting as a failure.
  server.addHook('onError', (request, _reply, error, done) => {
    const token = readBearerToken(request);
    if (token && error.code === 'unauthenticated') {
      callersByToken.delete(token);
    }
    done();
  });
}
