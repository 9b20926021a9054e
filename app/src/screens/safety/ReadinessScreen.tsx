import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { StatusMessage } from '../../components/common/StatusMessage';
import { Text } from '../../components/common/Text';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { IssueRow } from '../../components/readiness/IssueRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReadiness } from '../../hooks/useReadiness';
import { usePalette } from '../../theme/usePalette';

export function ReadinessScreen() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { issues, passedChecks, textValues } = useReadiness();
  const isReady = issues.length === 0;
  useAnnouncement(isReady ? t('readiness.ready.title') : null);
  return (
    <Screen header={<TitleBar title={t('readiness.title')} />}>
      {isReady ? (
        <StatusMessage
          icon="verified-user"
          tone="safe"
          title={t('readiness.ready.title')}
          message={t('readiness.ready.detail', textValues)}
        />
      ) : (
        <Section title={t('readiness.sections.issues')}>
          <ListGroup>
            {issues.map(issue => (
              <IssueRow
                key={issue}
                issue={issue}
                title={t(`readiness.issues.${issue}.title`, textValues)}
                detail={t(`readiness.issues.${issue}.detail`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {passedChecks.length > 0 && (
        <Section title={t('readiness.sections.passed')}>
          <ListGroup>
            {passedChecks.map(check => (
              <ListRow
                key={check}
                leading={
                  <Icon name="check-circle" color={palette.safe.foreground} />
                }
                title={
                  <Text>{t(`readiness.checks.${check}`, textValues)}</Text>
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Text variant="detail">{t('readiness.limits')}</Text>
    </Screen>
  );
}
