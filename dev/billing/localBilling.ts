import type { Billing } from '@bavn/app/src/ports/billing';
import type { Network } from '@bavn/app/src/ports/network';
import { SECOND_MS } from '@bavn/protocol';
import { getStoreAccountPath } from './storeProtocol';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** A client of the dev server's `LocalStore`. `accountId` stands for the device's store login. */
export function createLocalBilling(
  network: Network,
  accountId: string,
): Billing {
  async function sendStoreRequest<Result>(
    path: string,
    body?: object,
  ): Promise<Result> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const request = new Request(
      network.serverUrl + getStoreAccountPath(accountId) + path,
      {
        method: body ? 'POST' : 'GET',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
        signal: controller.signal,
      },
    );
    const response = await network
      .fetch(request)
      .finally(() => clearTimeout(timer));
    if (!response.ok) {
      throw new Error(`The store returned ${response.status} for ${path}`);
    }
    return (await response.json()) as Result;
  }

  return {
    getPlans: () => sendStoreRequest('/plans'),
    purchase: plan => sendStoreRequest('/purchase', { plan }),
    restore: () => sendStoreRequest('/purchase'),
    status: () => sendStoreRequest('/purchase'),
  };
}
