import { useAppSelector } from '../../store/hooks';
import { selectConnectionStatus } from '../../store/slices/connectionSlice';
import { Callout } from './Callout';

/** Shows `message` while the socket is down. */
export function OfflineCallout({ message }: { message: string }) {
  const isOffline = useAppSelector(selectConnectionStatus) === 'disconnected';
  return isOffline && <Callout announced icon="cloud-off" message={message} />;
}
