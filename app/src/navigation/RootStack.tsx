import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../store/hooks';
import { usePalette } from '../theme/usePalette';
import { circleScreens } from './groups/circleScreens';
import { helperScreens } from './groups/helperScreens';
import { historyScreens } from './groups/historyScreens';
import {
  permissionSetupScreens,
  pinSetupScreens,
  signedOutScreens,
} from './groups/joinScreens';
import { safetyScreens } from './groups/safetyScreens';
import { senderScreens } from './groups/senderScreens';
import { settingsScreens } from './groups/settingsScreens';
import { walkScreens } from './groups/walkScreens';
import { Stack } from './routes';
import { type AppPhase, selectAppPhase } from './selectAppPhase';
import { Tabs } from './Tabs';
import { useNotificationNavigation } from './useNotificationNavigation';

/** Only the current phase's screens exist, so going back cannot leave an alarm. */
const SCREENS_BY_PHASE: Record<AppPhase, ReactElement> = {
  signedOut: signedOutScreens,
  pinSetup: pinSetupScreens,
  permissionSetup: permissionSetupScreens,
  ownAlarm: senderScreens,
  main: (
    <>
      <Stack.Screen name="Tabs" component={Tabs} />
      {helperScreens}
      {historyScreens}
      {circleScreens}
      {walkScreens}
      {settingsScreens}
      {safetyScreens}
    </>
  ),
};

export function RootStack() {
  const phase = useAppSelector(selectAppPhase);
  const palette = usePalette();
  const { navigationRef, handleReady } = useNotificationNavigation();
  const colors = {
    ...DefaultTheme.colors,
    primary: palette.action,
    background: palette.page,
    card: palette.card,
    text: palette.text,
    border: palette.line,
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={handleReady}
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SCREENS_BY_PHASE[phase]}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
