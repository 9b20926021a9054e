import { useAppSelector } from '../../store/hooks';
import { selectSosAttempt } from '../../store/slices/sosSlice';
import { LiveAlarmView } from './LiveAlarmView';
import { NotSentView } from './NotSentView';
import { OldAttemptView } from './OldAttemptView';

export function ActiveAlarmScreen() {
  const attempt = useAppSelector(selectSosAttempt);
  switch (attempt?.phase) {
    case 'sending':
    case 'active':
      return <LiveAlarmView isSending={attempt.phase === 'sending'} />;
    case 'notSent':
      return <NotSentView />;
    case 'needsConfirmation':
      return <OldAttemptView startedAtMs={attempt.startedAtMs} />;
    default:
      return null;
  }
}
