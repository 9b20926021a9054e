import type { Generated } from 'kysely';

export interface CircleTables {
  /** One-way: the contact receives the owner's alarms and walks. */
  circleLinks: {
    id: Generated<string>;
    ownerKey: number;
    contactKey: number;
    status: 'pending' | 'accepted';
    createdAt: Date;
  };
}
