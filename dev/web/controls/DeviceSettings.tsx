import { createPermissions } from '../device/deviceState';
import { resetDevice } from '../device/installation';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { useDeviceState } from '../device/useDeviceState';
import { Field } from '../Field';
import { PermissionList } from '../systemUi/PermissionList';
import { StoreControls } from './StoreControls';

const CHECKBOXES = [
  ['isScreenReaderEnabled', 'accessibility_new', 'Screen reader'],
  ['usesRealCamera', 'photo_camera_front', 'This computer’s camera and mic'],
  ['hasDialer', 'call', 'Dialler'],
  ['hasMap', 'map', 'Map, from the next launch'],
  ['isStorageFull', 'sd_card_alert', 'Storage full'],
] as const;

interface Props {
  device: SimulatedDevice;
  onClose: () => void;
}

export function DeviceSettings({ device, onClose }: Props) {
  const state = useDeviceState(device);
  const { batteryLevel, fontScale } = state;
  const batteryPercent = Math.round(batteryLevel * 100);
  return (
    <>
      <div>
        <PermissionList device={device} />
        <Field icon="battery_std" label={`Battery ${batteryPercent}%`}>
          <input
            type="range"
            min={1}
            value={batteryPercent}
            onChange={({ target }) =>
              device.updateState({ batteryLevel: target.valueAsNumber / 100 })
            }
          />
        </Field>
        <Field
          icon="format_size"
          label={`Text size ${Math.round(fontScale * 100)}%`}
        >
          <input
            type="range"
            min={0.8}
            max={2}
            step={0.1}
            value={fontScale}
            onChange={({ target }) =>
              device.updateState({ fontScale: target.valueAsNumber })
            }
          />
        </Field>
        {CHECKBOXES.map(([key, icon, label]) => (
          <Field key={key} icon={icon} label={label}>
            <input
              type="checkbox"
              checked={state[key]}
              onChange={({ target }) =>
                device.updateState({ [key]: target.checked })
              }
            />
          </Field>
        ))}
        <StoreControls device={device} />
      </div>
      <div className="button-row">
        <button onClick={onClose}>Back</button>
        <button
          onClick={() =>
            device.updateState({
              permissions: createPermissions('requestable'),
            })
          }
        >
          Set all to Ask
        </button>
        <button onClick={() => void resetDevice(device)}>Reset phone</button>
      </div>
    </>
  );
}
