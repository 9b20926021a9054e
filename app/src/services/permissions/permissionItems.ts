import { createSelector } from '@reduxjs/toolkit';
import type {
  PermissionName,
  PermissionStatuses,
} from '../../ports/permissions';
import type { RootState } from '../../store/rootReducer';

export type PermissionGroup = Exclude<
  PermissionName,
  'backgroundLocation' | 'preciseLocation'
>;

export interface PermissionItem {
  group: PermissionGroup;
  state: 'granted' | 'unrequested' | 'limited' | 'denied';
  /** The permission to obtain next. It equals `group` unless `state` is `limited`. */
  name: PermissionName;
  isRequestable: boolean;
  wasDenied: boolean;
}

const GROUPS: PermissionGroup[] = [
  'location',
  'notifications',
  'microphone',
  'camera',
  'unrestrictedBattery',
];

/** In request order: the OS offers the later ones only after the first is granted. */
const LOCATION_NAMES: PermissionName[] = [
  'location',
  'preciseLocation',
  'backgroundLocation',
];

function getItem(
  group: PermissionGroup,
  statuses: PermissionStatuses,
  deniedNames: PermissionName[],
): PermissionItem {
  const names = group === 'location' ? LOCATION_NAMES : [group];
  const name = names.find(candidate => statuses[candidate] !== 'granted');
  if (!name) {
    return {
      group,
      name: group,
      isRequestable: false,
      wasDenied: false,
      state: 'granted',
    };
  }
  const isRequestable = statuses[name] === 'requestable';
  // Android still reports `requestable` after a first denial.
  const wasDenied = !isRequestable || deniedNames.includes(name);
  const item = { group, name, isRequestable, wasDenied };
  if (name !== group) {
    return { ...item, state: 'limited' };
  }
  return { ...item, state: wasDenied ? 'denied' : 'unrequested' };
}

/** Location comes first. The battery exemption is listed only while it is missing. */
export const selectPermissionItems = createSelector(
  (state: RootState) => state.permissions,
  ({ statuses, deniedNames }) =>
    statuses
      ? GROUPS.map(group => getItem(group, statuses, deniedNames)).filter(
          ({ group, state }) =>
            group !== 'unrestrictedBattery' || state !== 'granted',
        )
      : [],
);
