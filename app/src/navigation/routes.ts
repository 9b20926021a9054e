import type { MemberSummary } from '@bavn/protocol';
import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { WalkPinAction } from '../api/walksApi';

export type TabParams = {
  Home: undefined;
  Circle: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  PinSetup: undefined;
  PermissionSetup: undefined;

  ActiveAlarm: undefined;
  CancelAlarm: undefined;
  /** `BlockMember` under its own name: a shared name would keep the screen across a change of phase. */
  BlockHelper: { member: MemberSummary };

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AlarmDetail: { alarmId: string };
  AlarmHistory: { alarmId: string };

  AddContact: undefined;
  InviteCode: undefined;

  OwnWalk: undefined;
  WalkDetail: { walkId: string };
  WalkPin: { walkId: string; action: WalkPinAction };

  Permissions: undefined;
  ChangePin: undefined;
  Subscription: undefined;
  Paywall: { isAfterSos: boolean } | undefined;
  ExportData: undefined;
  DeleteAccount: undefined;
  ProblemReport: undefined;
  About: undefined;
  LegalDocument: { document: 'privacy' | 'terms' };

  Readiness: undefined;
  Practice: undefined;
  DiscreetMode: undefined;
  TestPin: undefined;
  DuressPin: undefined;
  Visibility: undefined;
  BlockMember: { member: MemberSummary };
  Unblock: { blockId: string };
  Misuse: undefined;
  /** `sender` is absent for the member's own alarm. */
  ReportAlarm: { alarmId: string; sender?: MemberSummary };
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export const Stack = createNativeStackNavigator<StackParams>();

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParams {}
  }
}
