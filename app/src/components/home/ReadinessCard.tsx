import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIssueAction } from '../../hooks/useIssueAction';
import { useReadiness } from '../../hooks/useReadiness';
import type { ReadinessIssue } from '../../services/readiness/assessReadiness';
import { Button } from '../common/Button';
import { APPEARANCE_BY_ISSUE } from '../readiness/issueAppearance';
import { SlotCard, type SlotCardLayout } from './SlotCard';

interface IssueCardProps extends SlotCardLayout {
  issue: ReadinessIssue;
  title: string;
  detail: string;
  onPress: () => void;
}

function IssueCard({ issue, detail, ...cardProps }: IssueCardProps) {
  const action = useIssueAction(issue);
  // Beside its button, a narrow card fits only the title.
  const isTitleOnly = cardProps.isNarrow && action !== undefined;
  return (
    <SlotCard
      {...cardProps}
      {...APPEARANCE_BY_ISSUE[issue]}
      detail={isTitleOnly ? undefined : detail}
      wrappingText={isTitleOnly ? 'title' : 'detail'}
      action={
        action && (
          <Button
            {...action}
            variant="tonal"
            size="small"
            accessibilityLabel={`${action.label}: ${cardProps.title}`}
          />
        )
      }
    />
  );
}

/** Names the most serious issue, and opens the list of all. */
export function ReadinessCard({ isNarrow }: SlotCardLayout) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { issues, textValues } = useReadiness();
  const [issue] = issues;
  const openScreen = () => navigation.navigate('Readiness');
  useAnnouncement(
    issues.includes('offline') ? t('readiness.issues.offline.title') : null,
  );
  return issue ? (
    <IssueCard
      issue={issue}
      title={t(`readiness.issues.${issue}.title`, textValues)}
      detail={
        issue === 'emptyCircle'
          ? t('readiness.ready.emptyCircleDetail')
          : t(`readiness.issues.${issue}.detail`)
      }
      isNarrow={isNarrow}
      onPress={openScreen}
    />
  ) : (
    <SlotCard
      icon="verified-user"
      tone="safe"
      title={t('readiness.ready.title')}
      detail={t('readiness.ready.detail', textValues)}
      wrappingText="detail"
      isNarrow={isNarrow}
      onPress={openScreen}
    />
  );
}
