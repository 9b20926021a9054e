import { Readable } from 'node:stream';
import {
  CHUNK_DURATION_HEADER,
  CHUNK_START_HEADER,
  chunkHeadersSchema,
  chunkListSchema,
  chunkParamsSchema,
  chunkReceiptSchema,
  idParamsSchema,
  MINUTE_MS,
  STATUS_BY_ERROR_CODE,
} from '@bavn/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { handleError, toErrorResponse } from '../http/errorHandler';
import { RequestError } from '../http/RequestError';
import { readMediaFile } from './mediaFiles';
import {
  parseByteRange,
  parseMediaType,
  stripMediaTypeParameters,
} from './mediaHeaders';
import { getChunk, listChunks } from './readChunks';
import { storeChunk } from './storeChunk';

const UPLOAD_IDLE_TIMEOUT_MS = MINUTE_MS;

/** The app drops a chunk on a 4xx, so every transient failure becomes a 503. */
function handleUploadError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const status = STATUS_BY_ERROR_CODE[toErrorResponse(error).error.code];
  if (status < 500 && status !== 429) {
    handleError(error, request, reply);
    return;
  }
  // A client that disconnects is not a failure of the server, so nothing is logged.
  if (request.socket.destroyed) {
    reply.status(STATUS_BY_ERROR_CODE.unavailable).send();
    return;
  }
  request.log.error({ err: error }, 'chunk upload failed');
  handleError(
    new RequestError('unavailable', 'The chunk was not stored'),
    request,
    reply,
  );
}

/** A failed system call may be transient, unlike a segment that fails authentication. */
function handleDownloadError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (!('syscall' in error)) {
    handleError(error, request, reply);
    return;
  }
  request.log.error({ err: error }, 'chunk download failed');
  reply.removeHeader('content-type').removeHeader('content-range');
  handleError(
    new RequestError('unavailable', 'The chunk could not be read'),
    request,
    reply,
  );
}

function registerUploadRoute(server: HttpServer, context: ServerContext): void {
  // Leaves the body unread, for the handler to stream.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', (_request, _body, done) => done(null));
  // Recorders send `video/webm;codecs=vp8,opus`, whose unquoted comma Fastify refuses.
  server.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    headers['content-type'] = stripMediaTypeParameters(headers['content-type']);
    done();
  });

  server.put(
    '/alarms/:id/recordings/:seq',
    {
      config: { access: 'upload' },
      errorHandler: handleUploadError,
      schema: {
        summary: 'Store a chunk: raw bytes, typed audio/* or video/*',
        params: chunkParamsSchema,
        headers: chunkHeadersSchema,
        response: { 200: chunkReceiptSchema },
      },
    },
    async ({ caller, params, headers, raw }) => {
      raw.setTimeout(UPLOAD_IDLE_TIMEOUT_MS);
      try {
        return await storeChunk(context, caller, {
          ...params,
          ...parseMediaType(headers['content-type']),
          startedAt: headers[CHUNK_START_HEADER],
          durationMs: headers[CHUNK_DURATION_HEADER],
          declaredBytes: Number(headers['content-length'] ?? 0),
          body: raw.iterator({ destroyOnReturn: false }),
        });
      } finally {
        // Native HTTP clients read a refusal only after sending the whole body, so discard the rest.
        raw.resume();
      }
    },
  );
}

export function registerRecordingRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  server.register((scope: HttpServer, _options, done) => {
    registerUploadRoute(scope, context);
    done();
  });

  server.get(
    '/alarms/:id/recordings',
    {
      schema: {
        summary: 'List the stored chunks of an own alarm',
        params: idParamsSchema,
        response: { 200: chunkListSchema },
      },
    },
    async ({ caller, params }) => ({
      chunks: await listChunks(context, caller, params.id),
    }),
  );

  server.get(
    '/alarms/:id/recordings/:seq',
    {
      errorHandler: handleDownloadError,
      schema: {
        summary: 'Read the bytes of a chunk, or one range of them',
        params: chunkParamsSchema,
      },
    },
    async ({ caller, params, headers }, reply) => {
      const { storageKey, mimeType, sizeBytes } = await getChunk(
        context,
        caller,
        params,
      );
      const range = parseByteRange(sizeBytes, headers.range);
      if (range === 'unsatisfiable') {
        reply.header('content-range', `bytes */${sizeBytes}`);
        throw new RequestError(
          'range_not_satisfiable',
          `The chunk has ${sizeBytes} bytes`,
        );
      }
      const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
      if (range) {
        reply
          .status(206)
          .header('content-range', `bytes ${start}-${end}/${sizeBytes}`);
      }
      reply.headers({
        'accept-ranges': 'bytes',
        'content-length': end - start + 1,
        'content-type': mimeType,
        'x-content-type-options': 'nosniff',
      });
      return Readable.from(readMediaFile(context, storageKey, { start, end }), {
        objectMode: false,
      });
    },
  );
}
