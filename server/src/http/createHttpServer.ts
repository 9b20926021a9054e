import { MINUTE_MS, SERVER_TIME_HEADER } from '@bavn/protocol';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import manifest from '../../package.json' with { type: 'json' };
import type { ServerDependencies } from '../dependencies';
import { handleError } from './errorHandler';
import { logSerializers } from './logSerializers';
import { RequestError } from './RequestError';

const JSON_BODY_LIMIT_BYTES = 64 * 1024;
/** The time to receive a whole request. Longer than the app's timeout for a chunk upload. */
const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

/** The server's pages have inline styles, and no scripts. */
const CONTENT_SECURITY_DIRECTIVES = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
  imgSrc: ['data:'],
  styleSrc: ["'unsafe-inline'"],
};

export async function createHttpServer({
  settings,
  clock,
  logStream,
}: ServerDependencies) {
  const server = fastify({
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: handleError,
    logger: {
      level: settings.LOG_LEVEL,
      stream: logStream,
      serializers: logSerializers,
    },
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(request => {
    throw new RequestError(
      'not_found',
      `No ${request.method} route matches the URL`,
    );
  });
  server.addHook('onSend', (_request, reply, payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now().toISOString());
    reply.header('cache-control', 'no-store');
    // A keep-alive connection that was busy when the shutdown began would block it.
    if (!server.server.listening) {
      reply.header('connection', 'close');
    }
    done(null, payload);
  });

  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: CONTENT_SECURITY_DIRECTIVES,
    },
  });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bavn', version: manifest.version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
      security: [{ bearer: [] }],
    },
    transform: jsonSchemaTransform,
  });
  server.get(
    '/openapi.json',
    {
      config: { access: 'public' },
      schema: { summary: 'Read this document', security: [] },
    },
    () => server.swagger(),
  );

  return server;
}

export type HttpServer = Awaited<ReturnType<typeof createHttpServer>>;
