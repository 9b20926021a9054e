import { fetchJson } from '@bavn/server/test/support/httpClient';

/** The returned function resolves with the JSON body, and rejects unless the status is 2xx. */
export function createRequestSender(serverUrl: string, token?: string) {
  return async function sendRequest<Body = unknown>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> {
    const response = await fetchJson(method, serverUrl + path, { token, body });
    if (response.status >= 300) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body as Body;
  };
}
