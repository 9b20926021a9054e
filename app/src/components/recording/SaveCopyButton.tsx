import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSaveCopy } from '../../hooks/useSaveCopy';
import { formatFailure } from '../../i18n/formatFailure';
import type { CopySource } from '../../services/recording/saveCopy';
import { sizes, space } from '../../theme/metrics';
import { Button, type ButtonVariant } from '../common/Button';
import { Callout } from '../common/Callout';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

interface Props {
  source: CopySource;
  label: string;
  variant?: ButtonVariant;
}

/** Turns into a progress bar while the archive is built. */
export function SaveCopyButton({ source, label, variant }: Props) {
  const { t } = useTranslation();
  const { percent, failure, startSaving, cancelSaving } = useSaveCopy(source);
  useAnnouncement(percent === null ? null : t('recording.copy.preparing'));

  if (percent === null) {
    return (
      <>
        {failure && (
          <Callout
            announced
            message={
              failure.code === 'internal'
                ? t('recording.copy.failed')
                : formatFailure(t, failure)
            }
          />
        )}
        <Button
          icon="download"
          label={label}
          variant={variant}
          onPress={() => void startSaving()}
        />
      </>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <View style={styles.labels}>
          <Text variant="detailStrong">{t('recording.copy.preparing')}</Text>
          <Text variant="detail" tabular>
            {t('recording.copy.progress', { percent })}
          </Text>
        </View>
        <ProgressBar
          label={t('recording.copy.preparing')}
          fraction={percent / 100}
        />
      </View>
      <IconButton
        icon="close"
        label={t('recording.copy.cancel')}
        onPress={cancelSaving}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  progress: { flex: 1, gap: space.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
