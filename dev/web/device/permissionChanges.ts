import type {
  PermissionName,
  PermissionStatus,
} from '@bavn/app/src/ports/permissions';
import type { SimulatedDevice } from './SimulatedDevice';

/** As on a phone, precise and background location follow the location permission. */
export function setPermission(
  device: SimulatedDevice,
  name: PermissionName,
  status: PermissionStatus,
): void {
  const permissions = { ...device.getState().permissions, [name]: status };
  if (name === 'location') {
    permissions.preciseLocation = status;
    permissions.backgroundLocation =
      status === 'blocked' ? status : 'requestable';
  }
  device.updateState({ permissions });
}
