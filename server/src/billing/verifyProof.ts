import { SECOND_MS } from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { VerifiedPurchase } from '../dependencies';
import { RequestError } from '../http/RequestError';
import { rejectAfterTimeout } from '../rejectAfterTimeout';

const VERIFY_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Resolves `null` for an invalid `proof`, and for every proof if there is no verifier.
 * @throws RequestError `unavailable` when the store does not answer.
 */
export async function verifyProof(
  { purchaseVerifier, log }: ServerContext,
  proof: string,
): Promise<VerifiedPurchase | null> {
  if (!purchaseVerifier) {
    return null;
  }
  try {
    return await Promise.race([
      purchaseVerifier.verify(proof),
      rejectAfterTimeout('purchaseVerifier.verify', VERIFY_TIMEOUT_MS),
    ]);
  } catch (err) {
    log.warn({ err }, 'purchase verification failed');
    throw new RequestError('unavailable', 'The store is unreachable');
  }
}
