import { languageSchema } from '@bavn/protocol';
import { addSeconds } from 'date-fns/addSeconds';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { createToken, hashToken } from './tokens';

/** Longer than a broker keeps its own page open, so it never cuts a person short. */
export const SIGN_IN_TTL_SECONDS = 30 * 60;

const signInStateSchema = z.object({
  codeVerifier: z.string(),
  nonce: z.string(),
  /** Base64. */
  instanceSecretHash: z.string(),
  language: languageSchema,
  /** Where the broker's result is sent. */
  client: z.enum(['app', 'deletionPage']),
});

/** Travels encrypted in the `state` parameter, so an anonymous request stores nothing. */
export type SignInState = z.infer<typeof signInStateSchema>;

export type SignInOptions = Pick<SignInState, 'language' | 'client'>;

export function createSignInState(
  instanceSecret: string,
  options: SignInOptions,
): SignInState {
  return {
    codeVerifier: createToken(),
    nonce: createToken(),
    instanceSecretHash: hashToken(instanceSecret).toString('base64'),
    ...options,
  };
}

export function encryptSignInState(
  { keys, clock }: ServerContext,
  state: SignInState,
): Promise<string> {
  return new EncryptJWT(state)
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime(addSeconds(clock.now(), SIGN_IN_TTL_SECONDS))
    .encrypt(keys.signInState);
}

/** Resolves `null` when `encryptedState` is invalid or has expired. */
export async function decryptSignInState(
  { keys, clock }: ServerContext,
  encryptedState: string,
): Promise<SignInState | null> {
  try {
    const { payload } = await jwtDecrypt(encryptedState, keys.signInState, {
      currentDate: clock.now(),
    });
    return signInStateSchema.parse(payload);
  } catch {
    return null;
  }
}
