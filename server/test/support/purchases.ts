import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@bavn/protocol';
import type { VerifiedPurchase } from '../../src/dependencies';
import type { TestServer } from './testServer';

/** A verifier that answers from a map. An `Error` answer stands for an unreachable store. */
export function createTestStore() {
  const answerByProof = new Map<string, VerifiedPurchase | Error | null>();
  return {
    verifier: {
      async verify(proof: string) {
        const answer = answerByProof.get(proof) ?? null;
        if (answer instanceof Error) {
          throw answer;
        }
        return answer;
      },
    },
    /** A renewing monthly plan whose period ends in 30 days. */
    createPurchase(
      server: TestServer,
      overrides: Partial<VerifiedPurchase> = {},
    ) {
      const proof = randomUUID();
      const purchase: VerifiedPurchase = {
        purchaseId: randomUUID(),
        plan: 'monthly',
        periodEndsAt: new Date(server.getTimestamp(30 * DAY_MS)),
        willRenew: true,
        ...overrides,
      };
      answerByProof.set(proof, purchase);
      return {
        proof,
        updateAnswer: (changes: Partial<VerifiedPurchase>) =>
          answerByProof.set(proof, { ...purchase, ...changes }),
        invalidateProof: () => answerByProof.set(proof, null),
        failVerification: () =>
          answerByProof.set(proof, new Error('connect ETIMEDOUT')),
      };
    },
  };
}

export type TestStore = ReturnType<typeof createTestStore>;
