import { I18nextProvider } from 'react-i18next';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  useColorScheme,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { EmergencyBanner } from './components/layout/EmergencyBanner';
import { FontScaleLimit } from './components/layout/FontScaleLimit';
import { SheetHost } from './components/layout/SheetHost';
import { PortsContext } from './hooks/usePorts';
import { RootStack } from './navigation/RootStack';
import type { Runtime } from './store/createRuntime';
import { palettes } from './theme/palette';
import { ColorSchemeContext } from './theme/usePalette';

export function App({ runtime }: { runtime: Runtime }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <PortsContext value={runtime.ports}>
      <Provider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <ColorSchemeContext value={colorScheme}>
            <GestureHandlerRootView
              style={[
                styles.fill,
                { backgroundColor: palettes[colorScheme].page },
              ]}
            >
              <SafeAreaProvider>
                <StatusBar barStyle="light-content" />
                <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                  <FontScaleLimit region="pinned">
                    <EmergencyBanner />
                  </FontScaleLimit>
                  <FontScaleLimit region="scrolling">
                    <SheetHost>
                      <PersistGate persistor={runtime.persistor}>
                        <RootStack />
                      </PersistGate>
                    </SheetHost>
                  </FontScaleLimit>
                </KeyboardAvoidingView>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ColorSchemeContext>
        </I18nextProvider>
      </Provider>
    </PortsContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
