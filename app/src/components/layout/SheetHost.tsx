import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { IsCoveredContext } from '../../hooks/useFocusProps';
import {
  RegisterOpenerContext,
  useFocusReturn,
} from '../../hooks/useFocusReturn';
import { ScreenDimmer } from './ScreenDimmer';

export const SetOpenSheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/**
 * Confines sheets to the area below the 112 banner, which a native `Modal` would cover.
 * While one is open, only the sheet and the banner take focus.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;
  const registerOpener = useFocusReturn(isCovered);
  return (
    <View role="main" style={styles.fill}>
      <SetOpenSheetCountContext value={setOpenSheetCount}>
        <PortalProvider>
          <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
            <RegisterOpenerContext value={registerOpener}>
              <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
            </RegisterOpenerContext>
          </View>
        </PortalProvider>
      </SetOpenSheetCountContext>
      <ScreenDimmer />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
