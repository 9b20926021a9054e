import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { space } from '../../theme/metrics';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

/** A short screen leaves out the icon, so that the position stays in view. */
export function UnsentHeadline({ icon, title, message }: Props) {
  const isCompact = useIsCompactScreen();
  useAnnouncement(title);
  return (
    <View style={styles.headline}>
      {!isCompact && <IconTile hero icon={icon} tone="caution" />}
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      <Text variant="detail" centered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, justifyContent: 'center', gap: space.md },
});
