import type { WalkEntry } from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatFacts } from '../../i18n/formatList';
import { formatDate, formatEstimate } from '../../i18n/formatTime';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function WalkEntryRow({ entry }: { entry: WalkEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasArrived = entry.state === 'arrived';
  const durationMs = Date.parse(entry.endedAt) - Date.parse(entry.startedAt);
  return (
    <ListRow
      leading={
        <IconTile
          icon="directions-walk"
          tone={hasArrived ? 'info' : 'caution'}
        />
      }
      title={t('walk.result.title', {
        date: formatDate(t, entry.startedAt, 'dateTime'),
      })}
      detail={formatFacts(
        t(`walk.status.${entry.state}`),
        hasArrived && formatEstimate(t, durationMs),
      )}
      onPress={() => navigation.navigate('WalkDetail', { walkId: entry.id })}
    />
  );
}
