import { setTimeout as sleep } from 'node:timers/promises';

/** For `Promise.race` with a dependency's call, which takes no `AbortSignal`. */
export async function rejectAfterTimeout(
  callName: string,
  timeoutMs: number,
): Promise<never> {
  await sleep(timeoutMs, undefined, { ref: false });
  throw new Error(`${callName} exceeded ${timeoutMs} ms`);
}
