import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { Callout } from './Callout';

/** Shows `message` while the socket is down. */
export function OfflineCallout({ message }: { message: string }) {
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline && <Callout announced icon="cloud-off" message={message} />;
}
