import { DuressPinScreen } from '../../screens/safety/DuressPinScreen';
import { TestPinScreen } from '../../screens/safety/TestPinScreen';
import { Stack } from '../routes';

export const safetyScreens = (
  <>
    <Stack.Screen name="TestPin" component={TestPinScreen} />
    <Stack.Screen name="DuressPin" component={DuressPinScreen} />
  </>
);
