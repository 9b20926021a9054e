/** Sends `body` as JSON, and resolves `{ status, headers, body }` for every status. */
export async function fetchJson(
  method: string,
  url: string,
  { token, body }: { token?: string; body?: unknown },
) {
  const response = await fetch(url, {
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
}

export function createHttpClient(serverUrl: string, token?: string) {
  const createMethod = (method: string) => (path: string, body?: unknown) =>
    fetchJson(method, serverUrl + path, { token, body });
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}
