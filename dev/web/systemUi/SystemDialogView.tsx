import type {
  PermissionName,
  PermissionStatus,
} from '@bavn/app/src/ports/permissions';
import type { SystemDialog } from '../device/deviceState';
import { setPermission } from '../device/permissionChanges';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import type { OperatingSystem } from '../device/startOperatingSystem';
import { PermissionList } from './PermissionList';
import { PERMISSION_TEXTS } from './permissionTexts';
import { SystemBrowser } from './SystemBrowser';
import { SystemSheet } from './SystemSheet';
import './systemDialogs.css';

const EXTERNAL_APP_TEXTS = {
  dialer: { icon: 'call', title: 'Dialler', note: 'No call is made.' },
  sms: { icon: 'sms', title: 'New text message', note: 'Nothing is sent.' },
  share: { icon: 'share', title: 'Share', note: 'Nothing is sent.' },
  link: { icon: 'public', title: 'Open link', note: 'The page is not loaded.' },
};

function PermissionPrompt(props: {
  device: SimulatedDevice;
  name: PermissionName;
}) {
  const { icon, action } = PERMISSION_TEXTS[props.name];
  function answerPrompt(status: PermissionStatus) {
    setPermission(props.device, props.name, status);
    props.device.dismissDialog();
  }
  return (
    <SystemSheet icon={icon} title={`Allow Bavn to ${action}?`}>
      <button onClick={() => answerPrompt('granted')}>Allow</button>
      <button onClick={() => answerPrompt('blocked')}>Don’t allow</button>
    </SystemSheet>
  );
}

interface Props {
  system: OperatingSystem;
  dialog: SystemDialog;
}

export function SystemDialogView({ system, dialog }: Props) {
  const { device } = system;
  switch (dialog.kind) {
    case 'browser':
      return (
        <SystemBrowser key={dialog.url} system={system} url={dialog.url} />
      );
    case 'permission':
      return <PermissionPrompt device={device} name={dialog.name} />;
    case 'settings':
      return (
        <SystemSheet icon="settings" title="System settings">
          <PermissionList device={device} />
          <button onClick={device.dismissDialog}>Back to Bavn</button>
        </SystemSheet>
      );
    case 'incomingCall':
      return (
        <SystemSheet icon="ring_volume" title="Incoming call">
          <small>Bavn is out of focus until the call ends.</small>
          <button onClick={device.dismissDialog}>End call</button>
        </SystemSheet>
      );
    default: {
      const { icon, title, note } = EXTERNAL_APP_TEXTS[dialog.kind];
      return (
        <SystemSheet icon={icon} title={title}>
          <p className={dialog.kind}>{dialog.text}</p>
          <small>This phone is simulated. {note}</small>
          <button onClick={device.dismissDialog}>Back to Bavn</button>
        </SystemSheet>
      );
    }
  }
}
