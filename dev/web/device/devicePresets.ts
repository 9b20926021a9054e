import { type Coordinates, offsetCoordinates } from '@bavn/protocol';
import { testIdentities } from '../../broker/testIdentities';
import { DISTRICT_CENTER } from './deviceState';

export interface DevicePreset {
  id: string;
  /** The test member whom the page suggests signing in as. */
  suggestedName: string;
  position: Coordinates;
}

/** Phone 2 is within the default alert radius of phone 1; phone 3 is outside that of both. */
export const DEVICE_PRESETS = [
  {
    id: '1',
    suggestedName: testIdentities.freja.displayName,
    position: offsetCoordinates(DISTRICT_CENTER, { eastM: -560 }),
  },
  {
    id: '2',
    suggestedName: testIdentities.mads.displayName,
    position: offsetCoordinates(DISTRICT_CENTER, { northM: 393, eastM: -484 }),
  },
  {
    id: '3',
    suggestedName: testIdentities.amina.displayName,
    position: offsetCoordinates(DISTRICT_CENTER, { northM: -480, eastM: 1500 }),
  },
] as const satisfies DevicePreset[];
