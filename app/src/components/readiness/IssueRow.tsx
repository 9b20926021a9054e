import { StyleSheet, View } from 'react-native';
import { useIssueAction } from '../../hooks/useIssueAction';
import type { ReadinessIssue } from '../../services/readiness/assessReadiness';
import { useHasLargeText } from '../../theme/fontScaleLimits';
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
  const hasIcon = !useHasLargeText();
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
          style={[styles.action, hasIcon && styles.indented]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { marginHorizontal: space.lg, marginBottom: space.md },
  indented: { marginLeft: space.lg + sizes.tile + space.md },
});
