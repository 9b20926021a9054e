import { ChangePinScreen } from '../../screens/settings/ChangePinScreen';
import { PermissionsScreen } from '../../screens/settings/PermissionsScreen';
import { Stack } from '../routes';

export const settingsScreens = (
  <>
    <Stack.Screen name="Permissions" component={PermissionsScreen} />
    <Stack.Screen name="ChangePin" component={ChangePinScreen} />
  </>
);
