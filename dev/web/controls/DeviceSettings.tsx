import { createPermissions } from '../device/deviceState';
import { resetDevice } from '../device/installation';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { useDeviceState } from '../device/useDeviceState';
import { Field } from '../Field';
import { PermissionList } from '../systemUi/PermissionList';
import { StoreControls } from './StoreControls';

interface Props {
  device: SimulatedDevice;
  onClose: () => void;
}

export function DeviceSettings({ device, onClose }: Props) {
  const { batteryLevel, fontScale, isScreenReaderEnabled, usesRealCamera } =
    useDeviceState(device);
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
        <Field icon="accessibility_new" label="Screen reader">
          <input
            type="checkbox"
            checked={isScreenReaderEnabled}
            onChange={({ target }) =>
              device.updateState({ isScreenReaderEnabled: target.checked })
            }
          />
        </Field>
        <Field icon="photo_camera_front" label="This computer’s camera and mic">
          <input
            type="checkbox"
            checked={usesRealCamera}
            onChange={({ target }) =>
              device.updateState({ usesRealCamera: target.checked })
            }
          />
        </Field>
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
