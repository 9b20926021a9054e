import type { AccessScenario } from './accessScenario';
import { ROUTE_EXPECTATIONS } from './routeExpectations';

const UPLOAD_ROUTE = 'PUT /alarms/:id/recordings/:seq';

/** A valid request for the route. `path`, `query` and `header` are OpenAPI's parameter locations. */
export function createRouteRequest(
  scenario: AccessScenario,
  routeName: string,
) {
  const [method, template] = routeName.split(' ');
  const body = ROUTE_EXPECTATIONS[routeName].createBody?.(scenario);
  const request = {
    method,
    urlTemplate: scenario.server.url + template,
    path: { id: scenario.ids[template.split('/')[1]], seq: '1', kind: 'hurt' },
    query: {},
    header: body ? { 'content-type': 'application/json' } : {},
    body: JSON.stringify(body),
  };
  return routeName === UPLOAD_ROUTE
    ? { ...request, header: { 'content-type': 'audio/wav' }, body: 'audio' }
    : request;
}

export async function sendRouteRequest(
  {
    method,
    urlTemplate,
    path,
    query,
    header,
    body,
  }: ReturnType<typeof createRouteRequest>,
  token: string | undefined,
) {
  const url = urlTemplate.replace(
    /\/:(\w+)/g,
    (_match, name) => `/${path[name]}`,
  );
  const response = await fetch(`${url}?${new URLSearchParams(query)}`, {
    method,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...header },
    body,
  });
  return { status: response.status, text: await response.text() };
}
