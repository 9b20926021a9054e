import { useTranslation } from 'react-i18next';
import { DoneButton } from '../../components/common/DoneButton';
import { StatusMessage } from '../../components/common/StatusMessage';
import { MapSheetScreen } from '../../components/layout/MapSheetScreen';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { TrailMap } from '../../components/walk/TrailMap';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatDate } from '../../i18n/formatTime';
import { formatWalkResult } from '../../i18n/formatWalkResult';
import type { WalkSummary } from '../../store/selectors/walkSelectors';

/** How a walk finished, with its trail for as long as the reader may see it. */
export function FinishedWalkView({
  walk,
  endedAt,
}: {
  walk: WalkSummary;
  endedAt: string;
}) {
  const { t } = useTranslation();
  const { title, body } = formatWalkResult(t, { ...walk, endedAt });
  useAnnouncement(title);

  const header = (
    <TitleBar
      title={t('walk.result.title', {
        date: formatDate(t, walk.startedAt, 'dateTime'),
      })}
    />
  );
  const footer = <DoneButton />;
  const hasArrived = walk.state === 'arrived';
  const result = (
    <StatusMessage
      icon={hasArrived ? 'check-circle' : 'help'}
      tone={hasArrived ? 'safe' : 'caution'}
      title={title}
      message={body}
    />
  );
  return walk.destination ? (
    <MapSheetScreen
      header={header}
      footer={footer}
      map={<TrailMap walk={walk} />}
    >
      {result}
    </MapSheetScreen>
  ) : (
    <Screen header={header} footer={footer}>
      {result}
    </Screen>
  );
}
