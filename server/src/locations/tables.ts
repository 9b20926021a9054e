import type { Position } from '@bavn/protocol';
import type { Generated } from 'kysely';

export type ParentType = 'alarm' | 'walk';

export interface LocationTables {
  /** A member's last position, for matching. The nullable columns are null with the radius off. */
  presences: {
    memberKey: number;
    lat: number | null;
    lng: number | null;
    accuracyM: number | null;
    locatedAt: Date | null;
    radiusM: number | null;
    reportedAt: Date;
    /** Distance between consecutive reports, summed by epoch minute of receipt. */
    metersByMinute: Generated<Record<string, number>>;
  };
  /** The positions of one alarm or walk. */
  trails: {
    parentId: string;
    parentType: ParentType;
    memberKey: number;
    /** The newest plausible position. It does not change after the end. */
    lastLocation: Position | null;
    /** The newest point, if it implied an impossible speed. */
    outlier: Position | null;
    startedAt: Date;
    /** `null` while the alarm or walk is running. */
    deleteAt: Date | null;
  };
  locationPoints: {
    parentId: string;
    /** The point's `at` by the device clock; the idempotency key. */
    deviceTimeMs: number;
    lat: number;
    lng: number;
    accuracyM: number;
    at: Date;
  };
}
