import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@bavn/protocol';
import { Gauge } from 'prom-client';
import { alarmSweeps } from './alarms/sweeps';
import { billingSweeps } from './billing/sweeps';
import { circleSweeps } from './circle/sweeps';
import type { ServerContext } from './context';
import type { HttpServer } from './http/createHttpServer';
import { identitySweeps } from './identity/sweeps';
import { locationSweeps } from './locations/sweeps';
import { realtimeSweeps } from './realtime/sweeps';
import { recordingSweeps } from './recordings/sweeps';
import { safetySweeps } from './safety/sweeps';
import { walkSweeps } from './walks/sweeps';

/** Idempotent, and safe to run on several servers at once. */
type Sweep = (context: ServerContext) => Promise<unknown>;

const SWEEP_INTERVAL_MS = 3 * SECOND_MS;

export const sweeps = {
  ...identitySweeps,
  ...locationSweeps,
  ...alarmSweeps,
  ...recordingSweeps,
  ...circleSweeps,
  ...walkSweeps,
  ...billingSweeps,
  ...safetySweeps,
  ...realtimeSweeps,
} satisfies Record<string, Sweep>;

/** Runs every sweep once, in order. Rejects at the first failure. */
export async function runSweeps(context: ServerContext): Promise<void> {
  // A push whose success is not stored yet would be redelivered.
  await context.backgroundTasks.waitForRunningTasks();
  for (const sweep of Object.values(sweeps)) {
    await sweep(context);
  }
}

/** Registers the lag gauge, and returns the function that records a sweep's success. */
function trackSweepLag({ metrics }: ServerContext): (name: string) => void {
  const succeededAtMsByName = new Map(
    Object.keys(sweeps).map(name => [name, performance.now()]),
  );
  new Gauge({
    name: 'bavn_sweep_lag_seconds',
    help: 'Time since the sweep last succeeded on this server',
    labelNames: ['sweep'],
    registers: [metrics.registry],
    collect() {
      for (const [sweep, succeededAtMs] of succeededAtMsByName) {
        this.set({ sweep }, (performance.now() - succeededAtMs) / SECOND_MS);
      }
    },
  });
  return name => succeededAtMsByName.set(name, performance.now());
}

/** Gives each sweep its own loop, so a slow or failing one delays no other. */
export function scheduleSweeps(
  server: HttpServer,
  context: ServerContext,
): void {
  const recordSuccess = trackSweepLag(context);
  const shutdown = new AbortController();
  const loops = Promise.allSettled(
    Object.entries(sweeps).map(async ([name, sweep]) => {
      // A signal per loop stays under EventTarget's listener limit.
      const signal = AbortSignal.any([shutdown.signal]);
      while (!signal.aborted) {
        try {
          await sweep(context);
          recordSuccess(name);
        } catch (err) {
          context.log.error({ err, sweep: name }, 'sweep failed');
        }
        await sleep(SWEEP_INTERVAL_MS, undefined, { signal });
      }
    }),
  );
  server.addHook('preClose', async () => {
    shutdown.abort();
    await loops;
  });
}
