import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { bavnApi } from '../api/bavnApi';
import { createI18n, getLanguageForLocale } from '../i18n/createI18n';
import type { Ports } from '../ports';
import { createPersistedReducer } from './persistence';
import type { RootState } from './rootReducer';
import type { ThunkExtra } from './thunkExtra';

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

/** Builds one app instance's store and translations. No module holds mutable state. */
export function createRuntime(ports: Ports) {
  const extra: ThunkExtra = {
    ports,
    i18n: createI18n(getLanguageForLocale(ports.deviceInfo.locale)),
    async flushState() {
      await persistor.flush();
    },
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch>({
    onError: error => ports.crashReporter.reportError(error),
  });
  const store = configureStore({
    reducer: createPersistedReducer(ports),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks traverse the point queue and the route on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(bavnApi.middleware),
  });
  const persistor = persistStore(store);
  return {
    ...extra,
    store,
    persistor,
    startListening: listeners.startListening,
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
