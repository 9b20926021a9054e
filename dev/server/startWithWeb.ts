import { runDevServer } from './runDevServer';
import { exitWithStartupError } from './startupErrors';
import { createViteMiddleware } from './viteMiddleware';

const url =
  await runDevServer(createViteMiddleware).catch(exitWithStartupError);
console.log(`Bavn is running. Open ${url}`);
