import type {
  PermissionName,
  PermissionStatus,
} from '@bavn/app/src/ports/permissions';
import { setPermission } from '../device/permissionChanges';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { useDeviceState } from '../device/useDeviceState';
import { Field } from '../Field';
import { PERMISSION_TEXTS } from './permissionTexts';

const PERMISSION_NAMES = Object.keys(PERMISSION_TEXTS) as PermissionName[];

export function PermissionList({ device }: { device: SimulatedDevice }) {
  const { permissions } = useDeviceState(device);
  return (
    <div className="permission-list">
      {PERMISSION_NAMES.map(name => (
        <Field
          key={name}
          icon={PERMISSION_TEXTS[name].icon}
          label={PERMISSION_TEXTS[name].label}
        >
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
        </Field>
      ))}
    </div>
  );
}
