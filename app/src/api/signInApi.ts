import type {
  AssertionRequest,
  Language,
  Session,
  SignInAttempt,
} from '@bavn/protocol';
import { bavnApi } from './bavnApi';

export const signInApi = bavnApi.injectEndpoints({
  endpoints: build => ({
    beginSignIn: build.mutation<SignInAttempt, { language: Language }>({
      query: body => ({ method: 'POST', url: '/sign-in', body }),
    }),
    createSession: build.mutation<Session, AssertionRequest>({
      query: body => ({ method: 'POST', url: '/sessions', body }),
    }),
    deleteSession: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', url: '/me/session' }),
    }),
  }),
});
