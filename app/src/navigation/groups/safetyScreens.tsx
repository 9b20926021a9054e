import { PracticeScreen } from '../../screens/practice/PracticeScreen';
import { DiscreetModeScreen } from '../../screens/safety/DiscreetModeScreen';
import { DuressPinScreen } from '../../screens/safety/DuressPinScreen';
import { TestPinScreen } from '../../screens/safety/TestPinScreen';
import { Stack } from '../routes';

export const safetyScreens = (
  <>
    <Stack.Screen name="Practice" component={PracticeScreen} />
    <Stack.Screen name="DiscreetMode" component={DiscreetModeScreen} />
    <Stack.Screen name="TestPin" component={TestPinScreen} />
    <Stack.Screen name="DuressPin" component={DuressPinScreen} />
  </>
);
