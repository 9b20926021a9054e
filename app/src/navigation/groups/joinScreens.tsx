import { PermissionSetupScreen } from '../../screens/join/PermissionSetupScreen';
import { PinSetupScreen } from '../../screens/join/PinSetupScreen';
import { WelcomeScreen } from '../../screens/join/WelcomeScreen';
import { Stack } from '../routes';

export const signedOutScreens = (
  <Stack.Screen name="Welcome" component={WelcomeScreen} />
);

export const pinSetupScreens = (
  <Stack.Screen name="PinSetup" component={PinSetupScreen} />
);

export const permissionSetupScreens = (
  <Stack.Screen name="PermissionSetup" component={PermissionSetupScreen} />
);
