import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetHistoryInfiniteQuery } from '../../api/historyApi';
import { Button } from '../../components/common/Button';
import { Callout } from '../../components/common/Callout';
import { QueryStatus } from '../../components/common/QueryStatus';
import { StatusMessage } from '../../components/common/StatusMessage';
import { Text } from '../../components/common/Text';
import { HistoryList } from '../../components/history/HistoryList';
import { UnsentRecordingList } from '../../components/history/UnsentRecordingList';
import { Screen } from '../../components/layout/Screen';
import { formatFailure } from '../../i18n/formatFailure';
import { useAppSelector } from '../../store/hooks';
import { selectUnsentRecordings } from '../../store/selectors/recordingSelectors';

export function HistoryScreen() {
  const { t } = useTranslation();
  const unsentRecordings = useAppSelector(selectUnsentRecordings);
  const query = useGetHistoryInfiniteQuery();
  const entries = query.data?.pages.flatMap(page => page.entries);
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return (
    <Screen>
      <Text role="heading" variant="title">
        {t('common.tabs.history')}
      </Text>
      {unsentRecordings.length > 0 && (
        <UnsentRecordingList recordings={unsentRecordings} />
      )}
      {entries ? (
        <HistoryList entries={entries} />
      ) : (
        <QueryStatus query={query} />
      )}
      {entries?.length === 0 && unsentRecordings.length === 0 && (
        <StatusMessage
          icon="history"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      )}
      {entries && query.isError && (
        <Callout
          announced
          icon="cloud-off"
          message={formatFailure(t, query.error)}
        >
          <Button
            size="small"
            variant="outlined"
            label={t('common.retry')}
            onPress={() => void refetch()}
          />
        </Callout>
      )}
      {query.hasNextPage && (
        <Button
          variant="outlined"
          label={t('history.showOlder')}
          busy={query.isFetching}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
