import { randomInt } from 'node:crypto';
import getPort from 'get-port';

/** Below the ephemeral range, so no outgoing connection takes the port before the server binds it. */
const PORT_RANGE = [20_000, 32_000] as const;

export function findFreePort(): Promise<number> {
  return getPort({ host: '127.0.0.1', port: randomInt(...PORT_RANGE) });
}
