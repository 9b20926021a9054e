// Node 20 cannot start a worker thread from a TypeScript file. In the built
// server, routingWorker.cjs is the compiled routingTask.ts (see build.ts).
async function loadRoutingTask() {
  const { register } = await import('tsx/esm/api');
  register();
  const { default: runRoutingTask } = await import('./routingTask.ts');
  return runRoutingTask;
}

// Piscina awaits an exported promise.
module.exports = loadRoutingTask();
