// Node 20 cannot start a worker thread from a TypeScript file. In the built
// server, routingWorker.cjs is the compiled routingTask.ts (see build.ts).
const { register } = require('tsx/esm/api');

register();

// Piscina awaits an exported promise.
module.exports = import('./routingTask.ts').then(task => task.default);
