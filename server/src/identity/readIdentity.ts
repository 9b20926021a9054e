import type { VerifiedIdentity } from '../members/upsertMember';
import type { Settings } from '../settings';
import { BrokerError } from './BrokerError';

const NAME_PROTECTION_PATTERN = /adressebeskytte/i;
const CPR_NUMBER_PATTERN = /\d{6}[- ]?\d{4}/;

/** A broker marks name protection with a placeholder text, or omits the claim. */
function readDisplayName(claim: unknown): string | null {
  if (
    typeof claim !== 'string' ||
    NAME_PROTECTION_PATTERN.test(claim) ||
    CPR_NUMBER_PATTERN.test(claim)
  ) {
    return null;
  }
  return (
    claim
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim() || null
  );
}

/** The allow-list: every other claim is dropped unread. */
export function readIdentity(
  settings: Settings,
  claims: { sub: string } & Record<string, unknown>,
): VerifiedIdentity {
  const assurance = claims[settings.OIDC_ASSURANCE_CLAIM];
  if (!settings.OIDC_ASSURANCE_LEVELS.some(level => level === assurance)) {
    throw new BrokerError(
      'refused',
      `Claim ${settings.OIDC_ASSURANCE_CLAIM} is not one of OIDC_ASSURANCE_LEVELS`,
    );
  }
  return {
    issuer: settings.OIDC_ISSUER,
    pseudonymId: claims.sub,
    displayName: readDisplayName(claims[settings.OIDC_NAME_CLAIM]),
  };
}
