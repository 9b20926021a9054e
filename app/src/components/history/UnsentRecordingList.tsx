import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/formatTime';
import type { LocalRecording } from '../../store/slices/uploadsSlice';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Sheet } from '../layout/Sheet';
import { SaveCopyButton } from '../recording/SaveCopyButton';
import { UnsentRecordingNotice } from '../recording/UnsentRecordingNotice';

export function UnsentRecordingList({
  recordings,
}: {
  recordings: LocalRecording[];
}) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  const openRecording = recordings.find(({ localId }) => localId === openId);
  const formatTitle = ({ startedAtMs }: LocalRecording) =>
    t('history.alarmTitle', { time: formatDate(t, startedAtMs, 'dateTime') });

  return (
    <Section title={t('history.onlyOnPhone')}>
      <ListGroup>
        {recordings.map(recording => (
          <ListRow
            key={recording.localId}
            leading={<IconTile icon="signal-cellular-off" tone="caution" />}
            title={formatTitle(recording)}
            detail={t('history.notSent')}
            onPress={() => setOpenId(recording.localId)}
          />
        ))}
      </ListGroup>
      {openRecording && (
        <Sheet
          title={formatTitle(openRecording)}
          onClose={() => setOpenId(null)}
          footer={
            <SaveCopyButton
              source={{ unsentRecording: openRecording }}
              label={t('recording.unsent.save')}
            />
          }
        >
          <UnsentRecordingNotice recording={openRecording} />
        </Sheet>
      )}
    </Section>
  );
}
