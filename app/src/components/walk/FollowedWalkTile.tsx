import { DAY_MS, MINUTE_MS } from '@bavn/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import { formatFirstName } from '../../i18n/formatName';
import { useAppSelector } from '../../store/hooks';
import {
  selectFollowedWalks,
  selectWalkStatus,
} from '../../store/selectors/walkSelectors';
import { ActionTile } from '../home/ActionTile';
import { TONE_BY_WALK_STATUS } from './walkStatusTones';

/** After this, a walk that ended not confirmed safe is listed under Circle only. */
const ENDED_WALK_VISIBILITY_MS = 2 * DAY_MS;

/** The most urgent followed walk. With several, it opens Circle, which lists them all. */
export function FollowedWalkTile({ fallback }: { fallback: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cutoffMs = useServerTime(MINUTE_MS) - ENDED_WALK_VISIBILITY_MS;
  const [walk, ...otherWalks] = useAppSelector(selectFollowedWalks).filter(
    ({ endedAt }) => !endedAt || Date.parse(endedAt) > cutoffMs,
  );
  const status = useAppSelector(state => walk && selectWalkStatus(state, walk));
  if (!walk || !status) {
    return fallback;
  }
  const name = formatFirstName(t, walk.walker.displayName);
  const hasOthers = otherWalks.length > 0;
  return (
    <ActionTile
      icon="near-me"
      tone={TONE_BY_WALK_STATUS[status]}
      title={
        hasOthers
          ? t('walk.tile.nameAndOthers', { name, count: otherWalks.length })
          : name
      }
      detail={t(`walk.status.${status}`)}
      isHighlighted
      onPress={() =>
        hasOthers
          ? navigation.navigate('Tabs', { screen: 'Circle' })
          : navigation.navigate('WalkDetail', { walkId: walk.id })
      }
    />
  );
}
