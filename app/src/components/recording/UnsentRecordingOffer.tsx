import { RECORDING_RETENTION_MS } from '@bavn/protocol';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/formatTime';
import { useAppSelector } from '../../store/hooks';
import { selectUnsentRecordings } from '../../store/selectors/recordingSelectors';
import type { ButtonVariant } from '../common/Button';
import { Text } from '../common/Text';
import { SaveCopyButton } from './SaveCopyButton';

interface Props {
  localId: string;
  variant?: ButtonVariant;
}

/** Offers to save the recording of an alarm that was never sent. Renders nothing when there is none. */
export function UnsentRecordingOffer({ localId, variant }: Props) {
  const { t } = useTranslation();
  const unsentRecording = useAppSelector(state =>
    selectUnsentRecordings(state).find(
      recording => recording.localId === localId,
    ),
  );
  if (!unsentRecording) {
    return null;
  }
  const deleteAtMs = unsentRecording.startedAtMs + RECORDING_RETENTION_MS;
  return (
    <>
      <Text>
        {t('recording.unsent.explanation', {
          time: formatDate(t, deleteAtMs, 'dateTime'),
        })}
      </Text>
      <SaveCopyButton
        source={{ unsentRecording }}
        label={t('recording.unsent.save')}
        variant={variant}
      />
    </>
  );
}
