import { circleApi } from '../../api/circleApi';
import type { Unsubscribe } from '../../ports/common';
import { resyncRequested, serverEventReceived } from '../../store/actions';
import type { Runtime } from '../../store/createRuntime';

export function startCircleServices({ startListening }: Runtime): Unsubscribe {
  return startListening({
    actionCreator: serverEventReceived,
    effect({ payload: event }, { dispatch }) {
      if (
        event.type === 'circle.requested' ||
        event.type === 'circle.updated'
      ) {
        dispatch(circleApi.util.invalidateTags(['Circle']));
      }
      // An accepted or removed link changes which alarms and walks are readable.
      if (event.type === 'circle.updated') {
        dispatch(resyncRequested());
      }
    },
  });
}
