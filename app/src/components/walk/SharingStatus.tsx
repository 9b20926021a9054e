import { isPositionStale } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import { formatFollowerNames } from '../../i18n/formatFollowerNames';
import { formatAge } from '../../i18n/formatTime';
import { useAppSelector } from '../../store/hooks';
import {
  selectWalkPosition,
  type WalkSummary,
} from '../../store/selectors/walkSelectors';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

/** Who follows, and the age of the newest position that the server has confirmed. */
export function SharingStatus({ walk }: { walk: WalkSummary }) {
  const { t } = useTranslation();
  const { followers } = walk;
  const lastLocation = useAppSelector(state =>
    selectWalkPosition(state, walk.id),
  );
  const nowMs = useServerTime();
  if (followers.length === 0) {
    return (
      <ListRow
        leading={<IconTile icon="group-off" tone="caution" />}
        title={t('walk.nobodyFollows.title')}
        detail={t('walk.nobodyFollows.detail')}
      />
    );
  }
  const ageMs = lastLocation && nowMs - Date.parse(lastLocation.at);
  const isLive = ageMs !== null && !isPositionStale(ageMs, 'walk');
  return (
    <ListRow
      leading={
        isLive ? (
          <IconTile icon="visibility" tone="safe" />
        ) : (
          <IconTile icon="location-disabled" tone="caution" />
        )
      }
      title={t('walk.active.sharedWith', {
        names: formatFollowerNames(t, followers),
      })}
      detail={
        ageMs === null
          ? t('walk.active.noPositionSent')
          : t(
              isLive ? 'walk.active.positionSent' : 'walk.active.positionStale',
              { age: formatAge(t, ageMs) },
            )
      }
    />
  );
}
