import { PracticeScreen } from '../../screens/practice/PracticeScreen';
import { BlockMemberScreen } from '../../screens/safety/BlockMemberScreen';
import { DiscreetModeScreen } from '../../screens/safety/DiscreetModeScreen';
import { DuressPinScreen } from '../../screens/safety/DuressPinScreen';
import { MisuseScreen } from '../../screens/safety/MisuseScreen';
import { ReadinessScreen } from '../../screens/safety/ReadinessScreen';
import { ReportAlarmScreen } from '../../screens/safety/ReportAlarmScreen';
import { TestPinScreen } from '../../screens/safety/TestPinScreen';
import { UnblockScreen } from '../../screens/safety/UnblockScreen';
import { VisibilityScreen } from '../../screens/safety/VisibilityScreen';
import { Stack } from '../routes';

export const safetyScreens = (
  <>
    <Stack.Screen name="Practice" component={PracticeScreen} />
    <Stack.Screen name="DiscreetMode" component={DiscreetModeScreen} />
    <Stack.Screen name="TestPin" component={TestPinScreen} />
    <Stack.Screen name="DuressPin" component={DuressPinScreen} />
    <Stack.Screen name="Readiness" component={ReadinessScreen} />
    <Stack.Screen name="Visibility" component={VisibilityScreen} />
    <Stack.Screen name="BlockMember" component={BlockMemberScreen} />
    <Stack.Screen name="Unblock" component={UnblockScreen} />
    <Stack.Screen name="Misuse" component={MisuseScreen} />
    <Stack.Screen name="ReportAlarm" component={ReportAlarmScreen} />
  </>
);
