import type { Ports } from '../ports';

/** Runs a port call whose result nobody awaits. A throw or rejection is reported, never propagated. */
export function callPort({ crashReporter }: Ports, call: () => unknown): void {
  new Promise(resolve => resolve(call())).catch((error: unknown) =>
    crashReporter.reportError(error),
  );
}
