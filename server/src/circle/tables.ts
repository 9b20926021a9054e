import type { Generated } from 'kysely';

export interface CircleTables {
  /** One-way: the contact receives the owner's alarms and walks. */
  circleLinks: {
    id: Generated<string>;
    ownerKey: number;
    contactKey: number;
    status: 'pending' | 'accepted';
    /** The time of the request, then of the acceptance. */
    createdAt: Date;
  };
  inviteCodes: { memberKey: number; code: string; expiresAt: Date };
  inviteCodeGuesses: { memberKey: number; guessCount: number; resetsAt: Date };
}
