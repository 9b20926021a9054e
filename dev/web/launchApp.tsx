import { App } from '@bavn/app/src/App';
import { getLanguageForLocale } from '@bavn/app/src/i18n/createI18n';
import { startServices } from '@bavn/app/src/services/startServices';
import { createRuntime } from '@bavn/app/src/store/createRuntime';
import { languageSelected } from '@bavn/app/src/store/slices/preferencesSlice';
import { createRoot } from 'react-dom/client';
import { releaseHiddenFocus } from './device/releaseHiddenFocus';
import type { OperatingSystem } from './device/startOperatingSystem';
import { createBrowserPorts } from './ports/createBrowserPorts';
import { SimulatedTextSize } from './text/SimulatedTextSize';

/** Starts the app. It follows the device's locale and text size without a restart. */
export function launchApp(system: OperatingSystem, container: Element): void {
  const runtime = createRuntime(createBrowserPorts(system));
  startServices(runtime);
  system.device.watchState(
    state => getLanguageForLocale(state.locale),
    language => runtime.store.dispatch(languageSelected(language)),
  );
  releaseHiddenFocus(container);
  createRoot(container).render(
    <SimulatedTextSize device={system.device}>
      <App runtime={runtime} />
    </SimulatedTextSize>,
  );
}
