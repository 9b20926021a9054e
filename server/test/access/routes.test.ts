import { expect, test } from 'vitest';
import { listOperations } from '../support/openApi';
import { startServerWithBroker } from '../support/signIn';
import { createAccessScenario, SENDER_NAME } from './accessScenario';
import { ROUTE_EXPECTATIONS } from './routeExpectations';
import { createRouteRequest, sendRouteRequest } from './routeRequest';

const ROLES_WITHOUT_ACCESS = ['signedOut', 'replacedSession', 'stranger'];

const server = await startServerWithBroker();
const operations = await listOperations(server);
const routeNames = operations.map(({ name }) => name);

test('every route in the OpenAPI document has an expectation', () => {
  expect(Object.keys(ROUTE_EXPECTATIONS).sort()).toEqual(routeNames.toSorted());
});

test.each(routeNames)(
  '%s reveals the sender only to the permitted roles',
  async routeName => {
    const scenario = await createAccessScenario(server);
    const { origin, members, tokensByRole } = scenario;
    const expectation = ROUTE_EXPECTATIONS[routeName];
    const restrictedRoles = expectation.namesFormerContacts
      ? ROLES_WITHOUT_ACCESS
      : [...ROLES_WITHOUT_ACCESS, 'removedContact'];
    const statuses = {};
    const restrictedTexts = [];
    for (const [role, token] of Object.entries(tokensByRole)) {
      const { status, text } = await sendRouteRequest(
        createRouteRequest(scenario, routeName),
        token,
      );
      statuses[role] = status;
      if (restrictedRoles.includes(role)) {
        restrictedTexts.push(text);
      }
    }
    restrictedTexts.push(...server.logLines.splice(0));

    expect(statuses).toEqual(expectation.statuses);
    for (const value of [
      SENDER_NAME,
      members.sender.id,
      tokensByRole.sender,
      String(origin.lat),
    ]) {
      expect(restrictedTexts.join('\n')).not.toContain(value);
    }
  },
);
