import type { StoredChunk } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDuration } from '../../i18n/formatTime';
import { hasMissingChunks } from '../../services/recording/sequence';
import { Callout } from '../common/Callout';
import { RecordingPlayer } from '../recording/RecordingPlayer';

interface Props {
  alarmId: string;
  deleteAtMs: number;
  chunks: StoredChunk[];
  /** Chunks that this device has yet to upload. */
  queuedCount: number;
  hasDroppedChunks: boolean;
}

function DeletionCountdown({ deleteAtMs }: { deleteAtMs: number }) {
  const { t } = useTranslation();
  const duration = formatDuration(t, deleteAtMs - useServerTime());
  return (
    <Callout
      icon="timer"
      title={t('recording.deletion.title', { duration })}
      message={t('recording.deletion.message')}
    />
  );
}

export function RecordingSection({
  alarmId,
  deleteAtMs,
  chunks,
  queuedCount,
  hasDroppedChunks,
}: Props) {
  const { t } = useTranslation();
  const isIncomplete =
    hasDroppedChunks || (queuedCount === 0 && hasMissingChunks(chunks));
  return (
    <>
      {chunks.length > 0 && (
        <RecordingPlayer alarmId={alarmId} chunks={chunks} />
      )}
      <DeletionCountdown deleteAtMs={deleteAtMs} />
      {queuedCount > 0 && (
        <Callout
          tone="info"
          icon="cloud-upload"
          message={t('recording.uploading', { count: queuedCount })}
        />
      )}
      {isIncomplete && (
        <Callout
          tone="neutral"
          icon="cloud-off"
          message={t('recording.incomplete')}
        />
      )}
    </>
  );
}
