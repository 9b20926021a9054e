import type { Position } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCoordinates } from '../../i18n/formatDistance';
import { formatClockTime } from '../../i18n/formatTime';
import { space } from '../../theme/metrics';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { LiveMap } from '../map/LiveMap';

export function AlarmTrail({ trail }: { trail: Position[] }) {
  const { t } = useTranslation();
  const lastPosition = trail.at(-1);
  if (!lastPosition) {
    return null;
  }
  return (
    <Section title={t('history.trail.title')}>
      <Card style={styles.card}>
        <View style={styles.map}>
          <LiveMap
            markers={[{ id: 'end', kind: 'self', position: lastPosition }]}
            lines={[{ id: 'trail', path: trail }]}
            bottomInset={0}
          />
        </View>
        <Text variant="detail" style={styles.summary}>
          {t('history.trail.summary', {
            time: formatClockTime(t, lastPosition.at),
            coordinates: formatCoordinates(t, lastPosition),
          })}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  map: { height: 220 },
  summary: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
