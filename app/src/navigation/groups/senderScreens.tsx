import { ActiveAlarmScreen } from '../../screens/alarm/ActiveAlarmScreen';
import { CancelAlarmScreen } from '../../screens/alarm/CancelAlarmScreen';
import { BlockMemberScreen } from '../../screens/safety/BlockMemberScreen';
import { palettes } from '../../theme/palette';
import { ColorSchemeContext } from '../../theme/usePalette';
import { Stack } from '../routes';

/** Always dark, so that the screen does not light the sender up at night. */
export const senderScreens = (
  <Stack.Group
    screenOptions={{
      animation: 'none',
      contentStyle: { backgroundColor: palettes.dark.page },
    }}
    screenLayout={({ children }) => (
      <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
    )}
  >
    <Stack.Screen name="ActiveAlarm" component={ActiveAlarmScreen} />
    <Stack.Screen name="CancelAlarm" component={CancelAlarmScreen} />
    <Stack.Screen name="BlockHelper" component={BlockMemberScreen} />
  </Stack.Group>
);
