import { ChangePinScreen } from '../../screens/settings/ChangePinScreen';
import { PaywallScreen } from '../../screens/settings/PaywallScreen';
import { PermissionsScreen } from '../../screens/settings/PermissionsScreen';
import { SubscriptionScreen } from '../../screens/settings/SubscriptionScreen';
import { Stack } from '../routes';

export const settingsScreens = (
  <>
    <Stack.Screen name="Permissions" component={PermissionsScreen} />
    <Stack.Screen name="ChangePin" component={ChangePinScreen} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    <Stack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{ animation: 'none' }}
    />
  </>
);
