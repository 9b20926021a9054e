import type { IncomingMessage, ServerResponse } from 'node:http';
import type { HttpServer } from '@bavn/server/src/http/createHttpServer';
import { TOKEN_SUBPROTOCOL } from '../web/tokenSubprotocol';

export type WebMiddleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

/** A browser cannot set a socket's headers, so it offers the token as a subprotocol. */
function acceptTokenSubprotocol(server: HttpServer): void {
  server.server.prependListener('upgrade', ({ headers }: IncomingMessage) => {
    const [name, token] = headers['sec-websocket-protocol']?.split(/, */) ?? [];
    if (name === TOKEN_SUBPROTOCOL && token) {
      headers.authorization = `Bearer ${token}`;
    }
  });
}

/** The simulated system browser is an iframe, which the security headers forbid. */
function allowFraming(server: HttpServer): void {
  server.addHook('onSend', (request, reply, payload, done) => {
    if (request.headers['sec-fetch-dest'] === 'iframe') {
      reply.removeHeader('content-security-policy');
      reply.removeHeader('x-frame-options');
      reply.removeHeader('origin-agent-cluster');
      // It leads to `bavn://`, which an iframe cannot follow.
      reply.removeHeader('refresh');
    }
    done(null, payload);
  });
}

/** Serves the simulator from the API's origin, for GET requests that match no route. */
function serveSimulator(
  server: HttpServer,
  publicUrl: string,
  middleware: WebMiddleware,
): void {
  server.addHook('onRequest', (request, reply, done) => {
    if (!request.is404 || request.method !== 'GET') {
      return done();
    }
    // On another host name, the broker's iframe is cross-site and loses its cookies.
    const isPageLoad = request.headers['sec-fetch-dest'] === 'document';
    if (isPageLoad && request.hostname !== new URL(publicUrl).hostname) {
      return void reply.redirect(publicUrl + request.url);
    }
    // The API's security headers forbid scripts and frames.
    reply.raw.getHeaderNames().forEach(name => reply.raw.removeHeader(name));
    middleware(request.raw, reply.raw, () => done());
  });
}

/** Adapts the server, which expects phones, to simulated devices in a browser. */
export function registerBrowserBridge(
  server: HttpServer,
  publicUrl: string,
  middleware: WebMiddleware,
): void {
  acceptTokenSubprotocol(server);
  allowFraming(server);
  serveSimulator(server, publicUrl, middleware);
}
