import { useAnnouncement } from '../../hooks/useAnnouncement';
import { DoneButton } from '../common/DoneButton';
import { StatusMessage } from '../common/StatusMessage';
import { Screen } from '../layout/Screen';

export function SuccessScreen({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  useAnnouncement(title);
  return (
    <Screen footer={<DoneButton />}>
      <StatusMessage icon="check" tone="safe" title={title} message={message} />
    </Screen>
  );
}
