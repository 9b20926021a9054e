import { z } from 'zod';
import { languageSchema, timestampSchema } from './common';
import { memberSchema } from './members';
import { pinRequestSchema } from './pin';

export const SIGN_IN_CALLBACK_PATH = '/sign-in/callback';

/** Body of `POST /sign-in`. */
export const signInRequestSchema = z.object({ language: languageSchema });

export const signInAttemptSchema = z.object({
  authorizationUrl: z.url(),
  /** Stays in the app instance that began the sign-in. No URL contains it. */
  instanceSecret: z.string(),
});
export type SignInAttempt = z.infer<typeof signInAttemptSchema>;

/** Body of `POST /sessions`. */
export const assertionRequestSchema = z.object({
  assertion: z.string().max(1024),
  instanceSecret: z.string().max(128),
});
export type AssertionRequest = z.infer<typeof assertionRequestSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  member: memberSchema,
});
export type Session = z.infer<typeof sessionSchema>;

/** Body of `POST /me/pin/grant`: the current PIN, or a new broker sign-in. */
export const pinGrantRequestSchema = z.union([
  pinRequestSchema,
  assertionRequestSchema,
]);
export type PinGrantRequest = z.infer<typeof pinGrantRequestSchema>;

/** Until `expiresAt`, the session may replace the PIN once with `PUT /me/pin`. */
export const pinGrantSchema = z.object({ expiresAt: timestampSchema });
export type PinGrant = z.infer<typeof pinGrantSchema>;

export const brokerFailureSchema = z.enum([
  'cancelled',
  'refused',
  'unreachable',
  'expired',
]);
export type BrokerFailure = z.infer<typeof brokerFailureSchema>;

export type SignInResult = { assertion: string } | { failure: BrokerFailure };

const SIGN_IN_LINK_PATTERN =
  /^bavn:\/\/sign-in\/?\?(assertion|failure)=([\w.-]+)/;

export function formatSignInLink(result: SignInResult): string {
  return 'assertion' in result
    ? `bavn://sign-in?assertion=${result.assertion}`
    : `bavn://sign-in?failure=${result.failure}`;
}

/** Returns `null` when `link` carries no sign-in result. */
export function parseSignInLink(link: string): SignInResult | null {
  const [, parameter, value] = SIGN_IN_LINK_PATTERN.exec(link) ?? [];
  if (value === undefined) {
    return null;
  }
  return parameter === 'assertion'
    ? { assertion: value }
    : { failure: brokerFailureSchema.catch('refused').parse(value) };
}
