/** A JSON client that resolves `{ status, headers, body }` for every status. */
export function createHttpClient(serverUrl: string, token?: string) {
  const createMethod =
    (method: string) => async (path: string, body?: unknown) => {
      const response = await fetch(serverUrl + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
      });
      const isJson = response.headers.get('content-type')?.includes('json');
      const text = await response.text();
      return {
        status: response.status,
        headers: response.headers,
        body: isJson ? JSON.parse(text) : text,
      };
    };
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}
