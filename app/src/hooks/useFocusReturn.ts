import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import type { View } from 'react-native';
import { usePorts } from './usePorts';

/** A screen reader cannot focus a view until the native screen is no longer hidden. */
const FOCUS_DELAY_MS = 150;

/** Returns `null` once the control is unmounted or another screen covers it. */
type GetOpener = () => View | null;

export const RegisterOpenerContext = createContext<
  ((getOpener: GetOpener) => void) | null
>(null);

/**
 * Moves the screen reader to the last registered control when `isCovered` turns false.
 * Returns the value for `RegisterOpenerContext`.
 */
export function useFocusReturn(isCovered: boolean) {
  const { screenReader } = usePorts();
  const getOpenerRef = useRef<GetOpener>(null);
  const wasCoveredRef = useRef(false);

  useEffect(() => {
    const hasSheetClosed = wasCoveredRef.current && !isCovered;
    wasCoveredRef.current = isCovered;
    if (!hasSheetClosed) {
      return;
    }
    const getOpener = getOpenerRef.current;
    const timer = setTimeout(() => {
      const opener = getOpener?.();
      const hasNewerPress = getOpenerRef.current !== getOpener;
      if (opener && !hasNewerPress) {
        screenReader.focusView(opener);
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCovered, screenReader]);

  return useCallback((getOpener: GetOpener) => {
    getOpenerRef.current = getOpener;
  }, []);
}

/** For a control that may open a sheet: it takes `viewRef`, and calls `registerPress` when pressed. */
export function useFocusReturnTarget() {
  const registerOpener = useContext(RegisterOpenerContext);
  const navigation = useContext(NavigationContext);
  const viewRef = useRef<View>(null);

  function registerPress(): void {
    registerOpener?.(() => (navigation?.isFocused() ? viewRef.current : null));
  }

  return { viewRef, registerPress };
}
