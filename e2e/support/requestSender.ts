/** The returned function resolves with the JSON body, and rejects unless the status is 2xx. */
export function createRequestSender(serverUrl: string, token?: string) {
  return async function sendRequest<Body = unknown>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null') as Body;
  };
}
