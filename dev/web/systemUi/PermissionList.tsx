import type {
  PermissionName,
  PermissionStatus,
} from '@bavn/app/src/ports/permissions';
import { setPermission } from '../device/permissionChanges';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { useDeviceState } from '../device/useDeviceState';
import { MaterialIcon } from '../MaterialIcon';
import { PERMISSION_TEXTS } from './permissionTexts';

const PERMISSION_NAMES = Object.keys(PERMISSION_TEXTS) as PermissionName[];

export function PermissionList({ device }: { device: SimulatedDevice }) {
  const { permissions } = useDeviceState(device);
  return (
    <div className="permission-list">
      {PERMISSION_NAMES.map(name => (
        <label key={name} className="field">
          <MaterialIcon name={PERMISSION_TEXTS[name].icon} />
          <span>{PERMISSION_TEXTS[name].label}</span>
          <select
            value={permissions[name]}
            onChange={({ target }) =>
              setPermission(device, name, target.value as PermissionStatus)
            }
          >
            <option value="granted">Allowed</option>
            <option value="requestable">Ask</option>
            <option value="blocked">Denied</option>
          </select>
        </label>
      ))}
    </div>
  );
}
