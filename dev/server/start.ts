import { runDevServer } from './runDevServer';
import { exitWithStartupError } from './startupErrors';

const url = await runDevServer().catch(exitWithStartupError);
console.log(`Bavn's dev server is running at ${url}`);
