import { setTimeout as sleep } from 'node:timers/promises';

const MIN_DURATION_MS = 250;

/** Hides which branch ran: a duress PIN or a concealed alarm changes the amount of work. */
export async function padDuration(
  operation: () => Promise<void>,
): Promise<void> {
  await Promise.all([operation(), sleep(MIN_DURATION_MS)]);
}
