// Node 20 cannot start a worker thread from a TypeScript file. In the built
// server, routingWorker.js is the compiled routingTask.ts (see build.ts).
import { register } from 'tsx/esm/api';

register();
const { default: runRoutingTask } = await import('./routingTask.ts');

export default runRoutingTask;
