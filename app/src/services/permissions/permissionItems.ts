import type {
  PermissionName,
  PermissionStatuses,
} from '../../ports/permissions';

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
  requestedNames: PermissionName[],
): PermissionItem {
  const names = group === 'location' ? LOCATION_NAMES : [group];
  const name = names.find(candidate => statuses[candidate] !== 'granted');
  if (!name) {
    return { group, name: group, isRequestable: false, state: 'granted' };
  }
  const isRequestable = statuses[name] === 'requestable';
  if (name !== group) {
    return { group, name, isRequestable, state: 'limited' };
  }
  // Android still reports `requestable` after a first denial.
  const isDenied = !isRequestable || requestedNames.includes(name);
  return {
    group,
    name,
    isRequestable,
    state: isDenied ? 'denied' : 'unrequested',
  };
}

/** The battery exemption is listed only while it is missing, which is never on iOS. */
export function getPermissionItems(
  statuses: PermissionStatuses,
  requestedNames: PermissionName[],
): PermissionItem[] {
  return GROUPS.map(group => getItem(group, statuses, requestedNames)).filter(
    ({ group, state }) =>
      group !== 'unrestrictedBattery' || state !== 'granted',
  );
}
