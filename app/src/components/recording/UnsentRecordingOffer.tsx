import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectUnsentRecordings } from '../../store/selectors/recordingSelectors';
import { SaveCopyButton } from './SaveCopyButton';
import { UnsentRecordingNotice } from './UnsentRecordingNotice';

/** Offers to save the recording of an alarm that was never sent. Renders nothing when there is none. */
export function UnsentRecordingOffer({ localId }: { localId: string }) {
  const { t } = useTranslation();
  const unsentRecording = useAppSelector(state =>
    selectUnsentRecordings(state).find(
      recording => recording.localId === localId,
    ),
  );
  if (!unsentRecording) {
    return null;
  }
  return (
    <>
      <UnsentRecordingNotice recording={unsentRecording} />
      <SaveCopyButton
        source={{ unsentRecording }}
        label={t('recording.unsent.save')}
        variant="tonal"
      />
    </>
  );
}
