import type { TestServer } from './testServer';

/** Every operation of the server's OpenAPI document. `name` has the form `GET /alarms/:id`. */
export async function listOperations({ anonymous }: TestServer) {
  const { body: document } = await anonymous.get('/openapi.json');
  return Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
      bodySchema: operation.requestBody?.content['application/json'].schema,
      parameters: operation.parameters ?? [],
    })),
  );
}
