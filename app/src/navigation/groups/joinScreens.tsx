import { WelcomeScreen } from '../../screens/join/WelcomeScreen';
import { Stack } from '../routes';

export const signedOutScreens = (
  <Stack.Screen name="Welcome" component={WelcomeScreen} />
);

export const pinSetupScreens = <></>;

export const permissionSetupScreens = <></>;
