import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { formatFailure } from '../../i18n/formatFailure';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

interface Props {
  query: { error?: unknown; isFetching: boolean; refetch: () => unknown };
}

/** Shown while a query has no data: a spinner, or the failure and a retry. */
export function QueryStatus({ query }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!query.error) {
    return (
      <ActivityIndicator
        accessible
        // The native spinner ignores aria-label.
        accessibilityLabel={t('common.loading')}
        size="large"
        color={palette.action}
        style={styles.spinner}
      />
    );
  }
  return (
    <StatusMessage
      icon="cloud-off"
      tone="caution"
      title={t('common.loadFailed')}
      message={formatFailure(t, query.error)}
    >
      <Button
        variant="tonal"
        label={t('common.retry')}
        busy={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xxl },
});
