import type { Language } from '@bavn/protocol';
import { memberApi } from '../../api/memberApi';
import type { Unsubscribe } from '../../ports/common';
import { resyncRequested } from '../../store/actions';
import type { Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import { selectLanguage } from '../../store/slices/preferencesSlice';
import { combineUnsubscribes, watchState } from '../subscriptions';

const { getMember, updateMember } = memberApi.endpoints;

/** Refetches the member, and tells the server the app's language, which push messages use. */
export function startMemberSync(runtime: Runtime): Unsubscribe {
  const { store, ports } = runtime;

  function selectUnsavedLanguage(state: RootState): Language | null {
    const language = selectLanguage(state, ports.deviceInfo.locale);
    return state.credentials.token &&
      state.session.member?.language !== language
      ? language
      : null;
  }

  function saveLanguage(language: Language | null): void {
    if (language) {
      void store.dispatch(
        updateMember.initiate({ language }, { track: false }),
      );
    }
  }

  return combineUnsubscribes(
    watchState(runtime, selectUnsavedLanguage, saveLanguage),
    runtime.startListening({
      actionCreator: resyncRequested,
      async effect() {
        if (store.getState().credentials.token) {
          await store.dispatch(
            getMember.initiate(undefined, {
              forceRefetch: true,
              subscribe: false,
            }),
          );
          saveLanguage(selectUnsavedLanguage(store.getState()));
        }
      },
    }),
  );
}
