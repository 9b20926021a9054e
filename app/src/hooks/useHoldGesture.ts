import {
  GestureStateManager,
  type GestureTouchEvent,
  PointerType,
  useManualGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Lasts from the first finger down until the last finger up, however far they drift.
 * It is a manual gesture because a second finger fails a long press.
 * Key presses, which it also receives, are ignored.
 */
export function useHoldGesture(onStart: () => void, onEnd: () => void) {
  // On the UI thread: from the JavaScript thread, a late `fail` would end the next touch.
  const endGesture = ({ handlerTag, pointerType }: GestureTouchEvent) => {
    'worklet';
    GestureStateManager.fail(handlerTag);
    if (pointerType !== PointerType.KEY) {
      scheduleOnRN(onEnd);
    }
  };

  return useManualGesture({
    shouldCancelWhenOutside: false,
    onTouchesDown: ({ changedTouches, numberOfTouches, pointerType }) => {
      'worklet';
      const isFirstTouch = numberOfTouches === changedTouches.length;
      if (isFirstTouch && pointerType !== PointerType.KEY) {
        scheduleOnRN(onStart);
      }
    },
    onTouchesUp: event => {
      'worklet';
      if (event.numberOfTouches === 0) {
        endGesture(event);
      }
    },
    onTouchesCancel: endGesture,
  });
}
