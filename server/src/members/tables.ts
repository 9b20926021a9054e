import type { Language, Plan } from '@bavn/protocol';
import type { Generated, Selectable } from 'kysely';

export interface MemberTables {
  members: {
    id: Generated<string>;
    /** Compact internal key for foreign keys and fan-out. Never leaves the server. */
    key: Generated<number>;
    issuer: string;
    pseudonymId: string;
    /** Keyed hash of `issuer` and `pseudonymId`. Equal for every account that one person opens. */
    identityHash: Buffer;
    displayName: string | null;
    pinHash: string | null;
    duressPinHash: string | null;
    /** Attempts since the last reset or the last lockout. */
    pinAttemptCount: Generated<number>;
    pinLockedUntil: Date | null;
    /** The end of an alarm or a walk has requested a reset of `pinAttemptCount`. */
    isPinAttemptsResetPending: Generated<boolean>;
    /** When a pending reset was last applied. */
    pinAttemptsResetAt: Date | null;
    alertRadiusKm: number | null;
    language: Language;
    pushToken: string | null;
    trialEndsAt: Date;
    subscriptionPlan: Plan | null;
    subscriptionRenewsAt: Date | null;
    subscriptionWillRenew: Generated<boolean>;
    /** Until when the member may start an alarm or a walk. Billing maintains it. */
    accessEndsAt: Date;
    createdAt: Date;
  };
}

export type MemberRow = Selectable<MemberTables['members']>;
