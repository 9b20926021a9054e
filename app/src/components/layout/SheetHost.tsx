import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenDimmer } from './ScreenDimmer';

export const SetOpenSheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Confines sheets to the area below the 112 banner, which a native `Modal` would cover. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <View role="main" style={styles.fill}>
      <SetOpenSheetCountContext value={setOpenSheetCount}>
        <PortalProvider>
          <View
            aria-hidden={openSheetCount > 0}
            collapsable={false}
            style={styles.fill}
          >
            {children}
          </View>
        </PortalProvider>
      </SetOpenSheetCountContext>
      <ScreenDimmer />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
