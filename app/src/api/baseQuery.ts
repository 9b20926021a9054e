import {
  errorResponseSchema,
  SECOND_MS,
  SERVER_TIME_HEADER,
} from '@bavn/protocol';
import {
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
} from '@reduxjs/toolkit/query';
import { handleRevokedToken } from '../store/handleRevokedToken';
import type { CredentialsState } from '../store/slices/credentialsSlice';
import { serverClockSampled } from '../store/slices/serverClockSlice';
import type { ThunkExtra } from '../store/thunkExtra';
import type { RequestFailure } from './requestFailure';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export const baseQuery: BaseQueryFn<
  string | FetchArgs,
  unknown,
  RequestFailure
> = async (args, api, extraOptions) => {
  const { network, clock } = (api.extra as ThunkExtra).ports;
  const getToken = () =>
    (api.getState() as { credentials: CredentialsState }).credentials.token;
  const token = getToken();
  const sendRequest = fetchBaseQuery({
    baseUrl: network.serverUrl,
    fetchFn: request => network.fetch(request as Request),
    headers: token ? { authorization: `Bearer ${token}` } : {},
    timeout: REQUEST_TIMEOUT_MS,
  });

  const sentAtMs = clock.now();
  const { data, error, meta } = await sendRequest(args, api, extraOptions);

  // A captive portal can answer 200, but only our server sets this header.
  const serverTime = meta?.response?.headers.get(SERVER_TIME_HEADER);
  if (!serverTime) {
    return {
      error: {
        code: 'network',
        message: `No response with a ${SERVER_TIME_HEADER} header`,
      },
    };
  }
  api.dispatch(
    serverClockSampled({ serverTime, sentAtMs, receivedAtMs: clock.now() }),
  );
  if (!error) {
    return { data };
  }

  const refusal = errorResponseSchema.safeParse(error.data).data?.error;
  // A request without a token (failed keychain read) or with a replaced one ends no session.
  if (refusal?.code === 'unauthenticated' && token && token === getToken()) {
    api.dispatch(handleRevokedToken());
  }
  return {
    error: refusal ?? {
      code: 'network',
      message: `Unreadable response body (${error.status})`,
    },
  };
};
