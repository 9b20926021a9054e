import { createInMemoryPorts } from '../../../dev/inMemory/createInMemoryPorts';
import { watchState } from '../../src/services/subscriptions';
import { createRuntime } from '../../src/store/createRuntime';
import { languageSelected } from '../../src/store/slices/preferencesSlice';

let runtime;
let log;
const selectLanguage = state => state.preferences.language;
const setLanguage = language =>
  runtime.store.dispatch(languageSelected(language));

function logEffect(language) {
  log.push(`start ${language}`);
  return () => log.push(`stop ${language}`);
}

beforeEach(() => {
  log = [];
  runtime = createRuntime(
    createInMemoryPorts({ crashReporter: { reportError: jest.fn() } }).ports,
  );
  setLanguage('en');
});

test('runs the effect once per value, with a cleanup between', () => {
  const unsubscribe = watchState(runtime, selectLanguage, logEffect);

  setLanguage('da');
  setLanguage('da');
  unsubscribe();

  expect(log).toEqual(['start en', 'stop en', 'start da', 'stop da']);
});

test('applies a change made by the effect after the effect returns', () => {
  watchState(runtime, selectLanguage, language => {
    setLanguage('da');
    return logEffect(language);
  });

  expect(log).toEqual(['start en', 'stop en', 'start da']);
});

test('a nested watcher does not run after its parent has stopped it', () => {
  watchState(runtime, selectLanguage, language =>
    language === 'en'
      ? watchState(runtime, selectLanguage, logEffect)
      : undefined,
  );

  setLanguage('da');

  expect(log).toEqual(['start en', 'stop en']);
});

test('an effect that stops its own watcher is cleaned up', () => {
  const unsubscribe = watchState(runtime, selectLanguage, language => {
    if (language === 'da') {
      unsubscribe();
    }
    return logEffect(language);
  });

  setLanguage('da');

  expect(log.at(-1)).toBe('stop da');
});

test('a failing cleanup is reported, and the next effect still runs', () => {
  const error = new Error('Cleanup failure');
  watchState(runtime, selectLanguage, language => {
    log.push(language);
    return () => {
      throw error;
    };
  });

  setLanguage('da');

  expect(log).toEqual(['en', 'da']);
  expect(runtime.ports.crashReporter.reportError).toHaveBeenCalledWith(error);
});
