import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { DoneButton } from '../../components/common/DoneButton';
import { QueryStatus } from '../../components/common/QueryStatus';
import { StatusMessage } from '../../components/common/StatusMessage';
import { Screen } from '../../components/layout/Screen';
import { TitleBar } from '../../components/layout/TitleBar';
import { useFetchOnMount } from '../../hooks/useFetchOnMount';
import type { ScreenProps } from '../../navigation/routes';
import { fetchWalk } from '../../services/walk/walkCommands';
import { useAppSelector } from '../../store/hooks';
import { selectReceivedAlarms } from '../../store/selectors/alarmSelectors';
import { selectWalkSummary } from '../../store/selectors/walkSelectors';
import { WalkView } from './WalkView';

export function WalkDetailScreen({
  navigation,
  route,
}: ScreenProps<'WalkDetail'>) {
  const { walkId } = route.params;
  const { t } = useTranslation();
  const walk = useAppSelector(
    state => selectWalkSummary(state, walkId),
    shallowEqual,
  );
  const query = useFetchOnMount(fetchWalk, walkId);
  const [walkerId, setWalkerId] = useState(walk?.walker.id);
  if (walk && walk.walker.id !== walkerId) {
    setWalkerId(walk.walker.id);
  }
  // A walk that is ended under duress becomes unreadable, and its alarm replaces it.
  const alarmId = useAppSelector(state =>
    walk
      ? undefined
      : selectReceivedAlarms(state).find(({ sender }) => sender.id === walkerId)
          ?.id,
  );
  useEffect(() => {
    if (alarmId) {
      navigation.replace('AlarmDetail', { alarmId });
    }
  }, [alarmId, navigation]);

  if (walk) {
    return <WalkView walk={walk} />;
  }
  return (
    <Screen
      header={<TitleBar title={t('walk.follow.title')} />}
      footer={query.isSuccess && <DoneButton />}
    >
      {query.isSuccess ? (
        <StatusMessage
          icon="visibility-off"
          tone="neutral"
          title={t('walk.follow.unavailableTitle')}
          message={t('walk.follow.unavailableMessage')}
        />
      ) : (
        <QueryStatus query={query} />
      )}
    </Screen>
  );
}
