import type { ArrivalMethod, Walk, WalkState } from '@bavn/protocol';
import type { Generated, Selectable } from 'kysely';

export interface WalkTables {
  walks: {
    id: string;
    walkerKey: number;
    state: WalkState;
    arrivalMethod: ArrivalMethod | null;
    startedAt: Date;
    etaAt: Date;
    graceMin: number;
    overdueAt: Date;
    /** `null` while the walk is running. */
    endedAt: Date | null;
    /** The time of the newest position, or the start. */
    lastContactAt: Date;
    isContactLost: Generated<boolean>;
    /** It arrived during a concealed alarm, which followers must not read as safe. */
    isHiddenFromFollowers: Generated<boolean>;
    batteryLevel: number | null;
    hasBeenOutsideGeofence: Generated<boolean>;
    geofenceFixCount: Generated<number>;
  };
  /** Separate from `walks`, so that it is deleted with the trail. */
  walkPlans: {
    walkId: string;
    plan: Pick<Walk, 'destination' | 'path' | 'isPathEstimated'>;
  };
}

export type WalkRow = Selectable<WalkTables['walks']>;
