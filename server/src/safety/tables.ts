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
  misuseReports: {
    alarmId: string;
    reporterKey: number;
    reportedKey: number;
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
