import { PermissionSetupScreen } from '../../screens/join/PermissionSetupScreen';
import { PinSetupScreen } from '../../screens/join/PinSetupScreen';
import { WelcomeScreen } from '../../screens/join/WelcomeScreen';
import { LegalDocumentScreen } from '../../screens/settings/LegalDocumentScreen';
import { Stack } from '../routes';

export const signedOutScreens = (
  // The key closes a document that is open when the session starts or ends.
  <Stack.Group navigationKey="signedOut">
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
  </Stack.Group>
);

export const pinSetupScreens = (
  <Stack.Screen name="PinSetup" component={PinSetupScreen} />
);

export const permissionSetupScreens = (
  <Stack.Screen name="PermissionSetup" component={PermissionSetupScreen} />
);
