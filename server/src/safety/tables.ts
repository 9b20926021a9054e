import type { MisuseReason, SignalKind } from '@bavn/protocol';
import type { Generated } from 'kysely';

export interface SafetyTables {
  /** Refers to the blocked member only by hash, so it outlasts that member's account. */
  blocks: {
    id: Generated<string>;
    blockerKey: number;
    identityHash: Buffer;
    createdAt: Date;
  };
  /** One row for each side of a removed circle link, so that leaving does not prevent a block. */
  formerLinks: {
    memberKey: number;
    otherKey: number;
    removedAt: Date;
  };
  suspensions: {
    identityHash: Buffer;
    createdAt: Date;
  };
  /** The reporter's record. Of a deleted reported member, only the hash remains. */
  misuseReports: {
    id: Generated<string>;
    alarmId: string | null;
    reporterKey: number;
    reportedKey: number | null;
    reportedIdentityHash: Buffer;
    reportedRole: 'sender' | 'helper';
    reason: MisuseReason;
    createdAt: Date;
  };
  /** Deleted with the alarm's trail. */
  signals: {
    alarmId: string;
    memberKey: number;
    kind: SignalKind;
    sentAt: Date;
    sendCount: Generated<number>;
    isRetracted: Generated<boolean>;
  };
  /** Counts the signals that are not retracted. Counting them per read would be quadratic. */
  signalTotals: {
    alarmId: string;
    kind: SignalKind;
    count: number;
    sentAt: Date;
  };
}
