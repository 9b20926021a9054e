import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';

interface CoalescedTask {
  /** Requests with equal keys share runs. */
  key: string;
  intervalMs: number;
  /** Collected from the requests, and passed to the run that serves them. */
  memberKeys?: number[];
  run(memberKeys: number[]): Promise<void>;
}

/** In-process work that no response waits for. A failure is logged, not retried. */
export class BackgroundTasks {
  private readonly runningTasks = new Set<Promise<void>>();
  private readonly pendingRequestsByKey = new Map<string, CoalescedTask[]>();
  private isClosed = false;

  constructor(private readonly log: FastifyBaseLogger) {}

  start(run: () => Promise<void>): void {
    void this.trackTask(run);
  }

  /** Runs `task` at once if its key is idle, and otherwise at most once per `intervalMs`. */
  coalesce(task: CoalescedTask): void {
    const pendingRequests = this.pendingRequestsByKey.get(task.key);
    if (pendingRequests) {
      pendingRequests.push(task);
    } else {
      void this.drainRequests(task);
    }
  }

  /** Waits for the tasks that are running, but not for those that await their interval. */
  async waitForRunningTasks(): Promise<void> {
    await Promise.all(this.runningTasks);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.waitForRunningTasks();
  }

  private async drainRequests(task: CoalescedTask): Promise<void> {
    const pendingRequests = [task];
    this.pendingRequestsByKey.set(task.key, pendingRequests);
    while (pendingRequests.length > 0 && !this.isClosed) {
      const memberKeys = pendingRequests
        .splice(0)
        .flatMap(request => request.memberKeys ?? []);
      await this.trackTask(() => task.run(memberKeys));
      await sleep(task.intervalMs, undefined, { ref: false });
    }
    this.pendingRequestsByKey.delete(task.key);
  }

  private async trackTask(run: () => Promise<void>): Promise<void> {
    const task = run().catch((err: unknown) =>
      this.log.error({ err }, 'background task failed'),
    );
    this.runningTasks.add(task);
    await task;
    this.runningTasks.delete(task);
  }
}
