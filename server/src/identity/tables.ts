import type { Language } from '@bavn/protocol';
import type { Generated } from 'kysely';

export interface IdentityTables {
  sessions: {
    id: Generated<string>;
    memberKey: number;
    tokenHash: Buffer;
    /** A replaced session that may only upload to the alarms that it raised. */
    isUploadOnly: Generated<boolean>;
    /** Until when the session may replace the member's PIN. */
    pinGrantExpiresAt: Date | null;
    createdAt: Date;
  };
  /** A verified identity, between the broker's callback and the app's exchange. */
  assertions: {
    id: Generated<string>;
    instanceSecretHash: Buffer;
    issuer: string;
    pseudonymId: string;
    displayName: string | null;
    language: Language;
    expiresAt: Date;
  };
}
