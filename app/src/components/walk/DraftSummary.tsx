import {
  type Destination,
  MAX_WALK_DURATION_MIN,
  MINUTE_MS,
} from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAcceptedContacts } from '../../hooks/useAcceptedContacts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { WalkDraft } from '../../hooks/useWalkDraft';
import { formatDistance } from '../../i18n/formatDistance';
import { formatFollowerNames } from '../../i18n/formatFollowerNames';
import { formatDuration } from '../../i18n/formatTime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { homeChanged, selectHome } from '../../store/slices/savedPlacesSlice';
import { space } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { ArrivalTimeRow } from './ArrivalTimeRow';

interface Props {
  draft: WalkDraft;
  destination: Destination;
}

function getWarningKey({ durationMin, route, isRouteLoading }: WalkDraft) {
  if (durationMin > MAX_WALK_DURATION_MIN) {
    return 'walk.setup.tooFar';
  }
  if (route) {
    return route.estimated ? 'walk.setup.estimated' : null;
  }
  return isRouteLoading ? null : 'walk.setup.noRoute';
}

export function DraftSummary({ draft, destination }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const followers = useAcceptedContacts();
  const home = useAppSelector(selectHome);
  const isHome = home?.lat === destination.lat && home.lng === destination.lng;
  const isCircleEmpty = followers?.length === 0;
  const warningKey = getWarningKey(draft);
  const { route } = draft;
  useAnnouncement(
    t('walk.setup.selected', { place: destination.label ?? t('walk.mapPin') }),
  );
  return (
    <>
      <View style={styles.headline}>
        <View style={styles.figures}>
          <Text role="heading" variant="title">
            {draft.isRouteLoading
              ? t('walk.setup.findingRoute')
              : formatDuration(t, draft.durationMin * MINUTE_MS)}
          </Text>
          {route && (
            <Text variant="detail">
              {t(
                route.estimated
                  ? 'walk.setup.estimatedDistance'
                  : 'walk.setup.distance',
                { distance: formatDistance(t, route.distanceM) },
              )}
            </Text>
          )}
        </View>
        <Button
          variant={isHome ? 'outlined' : 'tonal'}
          size="small"
          icon="home"
          label={t(isHome ? 'walk.setup.forgetHome' : 'walk.setup.saveHome')}
          onPress={() => dispatch(homeChanged(isHome ? null : destination))}
        />
      </View>
      {warningKey && <Callout announced icon="info" message={t(warningKey)} />}
      <ListGroup>
        {!draft.isRouteLoading && (
          <ArrivalTimeRow draft={draft} hasFollowers={!isCircleEmpty} />
        )}
        {isCircleEmpty && (
          <ListRow
            leading={<IconTile icon="group-off" tone="caution" />}
            title={t('walk.nobodyFollows.title')}
            detail={t('walk.nobodyFollows.detail')}
          />
        )}
        {followers && !isCircleEmpty && (
          <ListRow
            leading={<IconTile icon="groups" />}
            title={t('walk.setup.followers', {
              names: formatFollowerNames(t, followers),
            })}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  figures: { flexGrow: 1 },
});
