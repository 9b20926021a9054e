import {
  type ErrorCode,
  type ErrorResponse,
  STATUS_BY_ERROR_CODE,
} from '@bavn/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RequestError } from './RequestError';

const CODE_BY_FASTIFY_STATUS: Record<number, ErrorCode> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function toErrorResponse(error: FastifyError | RequestError): ErrorResponse {
  if (error instanceof RequestError) {
    return {
      error: { code: error.code, message: error.message, ...error.details },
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
  if (response.error.code === 'internal') {
    request.log.error({ err: error }, 'request failed');
  }
  reply.status(STATUS_BY_ERROR_CODE[response.error.code]).send(response);
}
