import { AboutScreen } from '../../screens/settings/AboutScreen';
import { ChangePinScreen } from '../../screens/settings/ChangePinScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { ExportDataScreen } from '../../screens/settings/ExportDataScreen';
import { LegalDocumentScreen } from '../../screens/settings/LegalDocumentScreen';
import { PaywallScreen } from '../../screens/settings/PaywallScreen';
import { PermissionsScreen } from '../../screens/settings/PermissionsScreen';
import { ProblemReportScreen } from '../../screens/settings/ProblemReportScreen';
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
    <Stack.Screen name="ExportData" component={ExportDataScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="ProblemReport" component={ProblemReportScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
  </>
);
