import {
  type ErrorCode,
  type ErrorResponse,
  STATUS_BY_ERROR_CODE,
} from '@bavn/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailableError } from '../db/DatabaseUnavailableError';
import { RequestError } from './RequestError';

const RETRY_AFTER_SECONDS = 5;

const CODE_BY_FASTIFY_STATUS: Record<number, ErrorCode> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

export function toErrorResponse(
  error: Error & { statusCode?: number },
): ErrorResponse {
  if (error instanceof RequestError) {
    return {
      error: { code: error.code, message: error.message, ...error.details },
    };
  }
  if (error instanceof DatabaseUnavailableError) {
    return {
      error: { code: 'unavailable', message: 'The database is unavailable' },
    };
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const code = CODE_BY_FASTIFY_STATUS[error.statusCode] ?? 'invalid_request';
    return { error: { code, message: error.message } };
  }
  return { error: { code: 'internal', message: 'Internal server error' } };
}

export function handleError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = toErrorResponse(error);
  const status = STATUS_BY_ERROR_CODE[response.error.code];
  if (status === STATUS_BY_ERROR_CODE.internal) {
    request.log.error({ err: error }, 'request failed');
  } else if (status === STATUS_BY_ERROR_CODE.unavailable) {
    request.log.warn({ err: error }, 'dependency unavailable');
    reply.header('retry-after', RETRY_AFTER_SECONDS);
  }
  reply.status(status).send(response);
}
