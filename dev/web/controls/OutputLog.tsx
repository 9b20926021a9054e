import type { HapticPattern } from '@bavn/app/src/ports/feedback';
import type { DeviceOutput, DeviceState } from '../device/deviceState';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import { useDeviceState } from '../device/useDeviceState';
import { MaterialIcon } from '../MaterialIcon';

const ICON_BY_KIND: Record<DeviceOutput['kind'], string> = {
  speech: 'volume_up',
  announcement: 'accessibility_new',
  notification: 'notifications',
  vibration: 'vibration',
  dialer: 'call',
  sms: 'sms',
  share: 'share',
  link: 'public',
};

const LABEL_BY_PATTERN: Record<HapticPattern, string> = {
  tick: 'tick',
  holdCompleted: 'hold completed',
  sent: 'alarm sent',
  notSent: 'alarm not sent',
  helperComing: 'helper coming',
  ended: 'ended',
};

function formatOutput({ kind, text }: DeviceOutput): string {
  switch (kind) {
    case 'speech':
      return `“${text}”`;
    case 'vibration':
      return `Vibration: ${LABEL_BY_PATTERN[text as HapticPattern]}`;
    case 'dialer':
      return `Dialler opened with ${text}`;
    default:
      return text;
  }
}

function selectVisibleOutputs({ outputs, isScreenReaderEnabled }: DeviceState) {
  return outputs
    .filter(({ kind }) => kind !== 'announcement' || isScreenReaderEnabled)
    .toReversed();
}

/** What the phone spoke, notified, vibrated and opened, newest first. */
export function OutputLog({ device }: { device: SimulatedDevice }) {
  const outputs = selectVisibleOutputs(useDeviceState(device));
  return (
    <div
      role="log"
      aria-label={`Output of phone ${device.preset.id}`}
      tabIndex={0}
      className="output-log"
    >
      {outputs.map(output => (
        <p key={output.id} data-kind={output.kind}>
          <MaterialIcon name={ICON_BY_KIND[output.kind]} />
          {formatOutput(output)}
        </p>
      ))}
      {outputs.length === 0 && (
        <small>
          Silent so far. Speech, notifications and vibration show up here.
        </small>
      )}
    </div>
  );
}
