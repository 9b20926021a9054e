import { StyleSheet, View } from 'react-native';
import { useIssueAction } from '../../hooks/useIssueAction';
import type { ReadinessIssue } from '../../services/readiness/assessReadiness';
import { sizes, space } from '../../theme/metrics';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { APPEARANCE_BY_ISSUE } from './issueAppearance';

interface Props {
  issue: ReadinessIssue;
  title: string;
  detail: string;
}

export function IssueRow({ issue, title, detail }: Props) {
  const action = useIssueAction(issue);
  return (
    <View>
      <ListRow
        leading={<IconTile {...APPEARANCE_BY_ISSUE[issue]} />}
        title={title}
        detail={detail}
      />
      {action && (
        <Button
          {...action}
          variant="tonal"
          size="small"
          accessibilityLabel={`${action.label}: ${title}`}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    marginLeft: space.lg + sizes.tile + space.md,
    marginRight: space.lg,
    marginBottom: space.md,
  },
});
