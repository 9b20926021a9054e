import { SECOND_MS } from '@bavn/protocol';
import type { SimulatedDevice } from './SimulatedDevice';

async function applyServerOffset(
  devices: SimulatedDevice[],
  response: Response,
) {
  if (!response.ok) {
    throw new Error(`/dev/clock returned ${response.status}`);
  }
  const { offsetMs } = (await response.json()) as { offsetMs: number };
  devices.forEach(device => device.updateState({ clockOffsetMs: offsetMs }));
}

export async function synchronizeClock(device: SimulatedDevice): Promise<void> {
  await applyServerOffset([device], await fetch('/dev/clock'));
}

export async function advanceClocks(
  devices: SimulatedDevice[],
  durationMs: number,
): Promise<void> {
  const response = await fetch('/dev/clock', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ advanceSeconds: durationMs / SECOND_MS }),
  });
  await applyServerOffset(devices, response);
}
