import { act, render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { Runtime } from '../../src/store/createRuntime';
import { advanceTime } from './testDevice';

export async function renderApp(runtime: Runtime) {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <App runtime={runtime} />
    </SafeAreaInsetsContext>,
  );
  await act(() => advanceTime());
}
