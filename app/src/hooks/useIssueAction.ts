import { DEFAULT_ALERT_RADIUS_KM } from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { memberApi } from '../api/memberApi';
import {
  openPermissionSettings,
  requestPermissions,
} from '../services/permissions/permissionRequests';
import type { ReadinessIssue } from '../services/readiness/assessReadiness';
import { retryChecks } from '../services/readiness/retryChecks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useCommand } from './useCommand';

interface IssueAction {
  label: string;
  onPress: () => void;
  busy?: boolean;
}

/** The props of the button that resolves `issue`; `undefined` if it resolves by itself. */
export function useIssueAction(issue: ReadinessIssue): IssueAction | undefined {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { statuses, deniedNames } = useAppSelector(state => state.permissions);
  const retry = useCommand();
  const [updateMember, memberUpdate] = memberApi.useUpdateMemberMutation();

  switch (issue) {
    case 'connecting':
    case 'locating':
      return undefined;
    case 'offline':
    case 'stalePosition':
      return {
        label: t('readiness.actions.retry'),
        busy: retry.isPending,
        onPress: () => retry.runCommand(retryChecks()),
      };
    case 'subscriptionExpired':
    case 'subscriptionEnding':
      return {
        label: t('readiness.actions.subscribe'),
        onPress: () => navigation.navigate('Subscription'),
      };
    case 'suspended':
      return {
        label: t('readiness.actions.contactOperator'),
        onPress: () => navigation.navigate('ProblemReport'),
      };
    case 'radiusOff':
      return {
        label: t(
          `readiness.actions.${memberUpdate.isError ? 'retry' : 'enableRadius'}`,
        ),
        busy: memberUpdate.isLoading,
        onPress: () =>
          void updateMember({ alertRadiusKm: DEFAULT_ALERT_RADIUS_KM }),
      };
    case 'emptyCircle':
      return {
        label: t('readiness.actions.addContact'),
        onPress: () => navigation.navigate('AddContact'),
      };
    case 'backgroundLocation':
      // That screen shows the disclosure, which must precede the system prompt.
      return {
        label: t('readiness.actions.allow'),
        onPress: () => navigation.navigate('Permissions'),
      };
    default:
      // Android reports `requestable` even when it shows no further prompt.
      return statuses?.[issue] === 'requestable' && !deniedNames.includes(issue)
        ? {
            label: t('readiness.actions.allow'),
            onPress: () => void dispatch(requestPermissions([issue])),
          }
        : {
            label: t('readiness.actions.openSettings'),
            onPress: () => dispatch(openPermissionSettings(issue)),
          };
  }
}
