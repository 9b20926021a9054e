import { createInMemoryPorts } from '../../../dev/inMemory/createInMemoryPorts';
import type { Ports } from '../../src/ports';
import { startServices } from '../../src/services/startServices';
import { sessionStarted } from '../../src/store/actions';
import { createRuntime } from '../../src/store/createRuntime';
import { createFakeHttpServer } from './fakeHttpServer';
import { member as defaultMember } from './fixtures';

/** Advances the fake timers and the device clock, and settles pending promises. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** An in-memory device. Observe its ports with `jest.spyOn`; a second `launchApp` is a restart. */
export function createTestDevice(overrides: Partial<Ports> = {}) {
  const http = createFakeHttpServer();
  const device = createInMemoryPorts(overrides);
  device.ports.network.fetch = http.fetch;
  let stopApp: (() => Promise<void>) | undefined;

  async function launchApp() {
    await stopApp?.();
    const runtime = createRuntime(device.ports);
    const stopServices = startServices(runtime);
    stopApp = async () => {
      await runtime.flushState();
      runtime.persistor.pause();
      stopServices();
    };
    await advanceTime();
    return runtime;
  }

  async function launchSignedIn(member = defaultMember) {
    const runtime = await launchApp();
    await device.ports.tokenStore.writeToken('session-token');
    runtime.store.dispatch(sessionStarted({ token: 'session-token', member }));
    await advanceTime();
    return runtime;
  }

  return { ...device, http, launchApp, launchSignedIn };
}
