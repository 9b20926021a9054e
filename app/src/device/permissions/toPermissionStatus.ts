import type { PermissionStatus as NativeStatus } from 'react-native-permissions';
import type { PermissionStatus } from '../../ports/permissions';

const STATUSES: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export function toPermissionStatus(status: NativeStatus): PermissionStatus {
  return STATUSES[status];
}
