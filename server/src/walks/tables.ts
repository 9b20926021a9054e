import type { ArrivalMethod, WalkState } from '@bavn/protocol';
import type { Generated } from 'kysely';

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
    batteryLevel: number | null;
    hasBeenOutsideGeofence: Generated<boolean>;
    geofenceFixCount: Generated<number>;
  };
}
