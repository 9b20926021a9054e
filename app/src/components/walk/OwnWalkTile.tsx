import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcceptedContacts } from '../../hooks/useAcceptedContacts';
import { useAppSelector } from '../../store/hooks';
import {
  selectOwnRunningWalk,
  selectOwnRunningWalkId,
} from '../../store/selectors/walkSelectors';
import { ActionTile } from '../home/ActionTile';
import { TONE_BY_WALK_STATUS } from './walkStatusTones';

export function OwnWalkTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const walkId = useAppSelector(selectOwnRunningWalkId);
  const walkState = useAppSelector(state => selectOwnRunningWalk(state)?.state);
  const isCircleEmpty = useAcceptedContacts()?.length === 0;
  const idleDetailKey = isCircleEmpty ? 'emptyCircleDetail' : 'startDetail';

  // A launch, or the end of an alarm, returns to the running walk.
  useEffect(() => {
    if (walkId) {
      navigation.navigate('OwnWalk', undefined, { pop: true });
    }
  }, [navigation, walkId]);

  return (
    <ActionTile
      icon="directions-walk"
      tone={TONE_BY_WALK_STATUS[walkState ?? 'active']}
      title={t(walkState ? 'walk.active.title' : 'walk.setup.title')}
      detail={t(
        walkState ? `walk.status.${walkState}` : `walk.tile.${idleDetailKey}`,
      )}
      isHighlighted={walkState !== undefined}
      onPress={() => navigation.navigate('OwnWalk')}
    />
  );
}
