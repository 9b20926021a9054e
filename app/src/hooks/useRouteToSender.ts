import { useAppSelector } from '../store/hooks';
import {
  type AlarmSummary,
  selectAlarmPosition,
} from '../store/selectors/alarmSelectors';
import { selectLatestFix } from '../store/slices/ownPositionSlice';
import { useWalkingRoute } from './useWalkingRoute';

/** Only a helper who is going requests a route, so that an alarm's recipients do not all request one at once. */
export function useRouteToSender({ id, response }: AlarmSummary) {
  const ownPosition = useAppSelector(selectLatestFix);
  const senderPosition = useAppSelector(state =>
    selectAlarmPosition(state, id),
  );
  const origin = response.state === 'going' ? ownPosition : null;
  const route = useWalkingRoute(origin, senderPosition);
  return { ownPosition, senderPosition, route };
}
