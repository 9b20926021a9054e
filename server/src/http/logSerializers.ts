import type { FastifyError, FastifyRequest } from 'fastify';

/** Allow-lists: URLs, addresses, error causes and PostgreSQL's `detail` hold personal data. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({
    method: request.method,
    url: request.routeOptions.url,
  }),
  err: (error: FastifyError) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack ?? '',
  }),
};
