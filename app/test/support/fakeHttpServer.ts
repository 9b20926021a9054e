import {
  type ErrorCode,
  SERVER_TIME_HEADER,
  STATUS_BY_ERROR_CODE,
} from '@bavn/protocol';

function createJsonResponse(body: unknown, status = 200) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { [SERVER_TIME_HEADER]: new Date().toISOString() },
  });
}

export function createErrorResponse(code: ErrorCode, details = {}) {
  return createJsonResponse(
    { error: { code, message: code, ...details } },
    STATUS_BY_ERROR_CODE[code],
  );
}

/** Routes are written as `POST /alarms`. One without a handler fails like an offline request. */
export function createFakeHttpServer() {
  const handlers = new Map();
  const requests: { route: string; body: unknown }[] = [];
  return {
    /** Every request so far, oldest first. */
    requests,
    clearRequests: () => void requests.splice(0),
    /** `handler` receives the parsed request body and returns a JSON body or a `Response`. */
    setHandler: (route: string, handler) => void handlers.set(route, handler),
    getRequestBodies: (route: string) =>
      requests
        .filter(request => request.route === route)
        .map(({ body }) => body),
    async fetch(request: Request) {
      const route = `${request.method} ${new URL(request.url).pathname}`;
      const body = JSON.parse((await request.text()) || 'null');
      requests.push({ route, body });
      if (!handlers.has(route)) {
        throw new TypeError('Network request failed');
      }
      const result = await handlers.get(route)(body);
      return result instanceof Response ? result : createJsonResponse(result);
    },
  };
}
