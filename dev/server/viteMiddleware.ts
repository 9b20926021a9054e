import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer as createHttpServer } from 'node:http';
import { join } from 'node:path';
import { createServer, mergeConfig } from 'vite';
import { viteConfig } from '../web/viteConfig';
import type { WebMiddleware } from './browserBridge';
import { LOOPBACK_ADDRESS } from './startDevServer';

const LIVE_RELOAD_PORT_OFFSET = 1;

export async function createViteMiddleware(
  apiPort: number,
): Promise<WebMiddleware> {
  // The API handles every upgrade on its own port, so Vite's socket needs another.
  const clientPort = apiPort + LIVE_RELOAD_PORT_OFFSET;
  const liveReloadServer = createHttpServer().listen(
    clientPort,
    LOOPBACK_ADDRESS,
  );
  await once(liveReloadServer, 'listening');

  const vite = await createServer(
    mergeConfig(viteConfig, {
      appType: 'custom',
      server: {
        middlewareMode: true,
        warmup: { clientFiles: ['./main.ts', './bootDevice.tsx'] },
        ws: { server: liveReloadServer, clientPort },
      },
    }),
  );
  const template = await readFile(join(vite.config.root, 'index.html'), 'utf8');
  const html = await vite.transformIndexHtml('/', template);

  return (request, response, next) => {
    if (request.url?.split('?')[0] === '/') {
      response.setHeader('content-type', 'text/html; charset=utf-8').end(html);
    } else {
      vite.middlewares(request, response, next);
    }
  };
}
