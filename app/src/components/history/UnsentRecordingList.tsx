import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/formatTime';
import type { LocalRecording } from '../../store/slices/uploadsSlice';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Sheet } from '../layout/Sheet';
import { UnsentRecordingOffer } from '../recording/UnsentRecordingOffer';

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
        >
          <UnsentRecordingOffer localId={openRecording.localId} />
        </Sheet>
      )}
    </Section>
  );
}
