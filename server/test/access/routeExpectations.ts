import { PIN } from '../support/alarmScenario';
import { COPENHAGEN, createAlarmRequest } from '../support/alarms';
import { createWalkRequest } from '../support/walks';
import type { AccessScenario } from './accessScenario';

type Statuses = Record<keyof AccessScenario['tokensByRole'], number>;

interface RouteExpectation {
  statuses: Statuses;
  namesFormerContacts?: boolean;
  createBody?: (scenario: AccessScenario) => object;
}

/** `status` for each signed-in role that `exceptions` does not name, and 401 for the others. */
function expectForMembers(
  status: number,
  exceptions: Partial<Statuses> = {},
): Statuses {
  return {
    signedOut: 401,
    replacedSession: 401,
    stranger: status,
    removedContact: status,
    alerted: status,
    going: status,
    circle: status,
    sender: status,
    ...exceptions,
  };
}

const NO_ACCESS = { stranger: 404, removedContact: 404 };
const PUBLIC = expectForMembers(200, { signedOut: 200, replacedSession: 200 });
const MEMBERS = expectForMembers(200);
const MEMBERS_WITHOUT_CONTENT = expectForMembers(204);
const SENDER = expectForMembers(404, { sender: 200 });
const SENDER_AND_CIRCLE = expectForMembers(404, { sender: 200, circle: 200 });
const SENDER_AMONG_RECIPIENTS = expectForMembers(403, {
  ...NO_ACCESS,
  sender: 200,
});

const createPinBody = () => ({ pin: PIN });

/** The status that each role gets for a valid request. A 409 on a PIN route is `pin_not_set`. */
export const ROUTE_EXPECTATIONS: Record<string, RouteExpectation> = {
  'GET /openapi.json': { statuses: PUBLIC },
  'GET /health/live': { statuses: PUBLIC },
  'GET /health/ready': { statuses: PUBLIC },

  'POST /sign-in': { statuses: PUBLIC, createBody: () => ({ language: 'da' }) },
  'GET /sign-in/callback': { statuses: PUBLIC },
  'POST /sessions': {
    statuses: expectForMembers(401),
    createBody: () => ({ assertion: 'unsigned', instanceSecret: 'unknown' }),
  },
  'DELETE /me/session': { statuses: expectForMembers(204, { sender: 409 }) },

  'GET /me': { statuses: MEMBERS },
  'PATCH /me': { statuses: MEMBERS, createBody: () => ({ language: 'da' }) },
  'PUT /me/push-token': {
    statuses: MEMBERS_WITHOUT_CONTENT,
    createBody: () => ({ pushToken: 'push-token' }),
  },
  'PUT /me/pin': { statuses: MEMBERS, createBody: createPinBody },
  'POST /me/pin/grant': {
    statuses: expectForMembers(409, { sender: 200 }),
    createBody: createPinBody,
  },
  'POST /me/pin/test': {
    statuses: expectForMembers(409, { sender: 204 }),
    createBody: createPinBody,
  },
  'POST /me/pin/practice': {
    statuses: expectForMembers(409, { sender: 204 }),
    createBody: createPinBody,
  },
  'PUT /me/duress-pin': {
    statuses: expectForMembers(403),
    createBody: () => ({ duressPin: null }),
  },
  'PUT /me/subscription': {
    statuses: expectForMembers(403),
    createBody: () => ({ proof: 'unsigned' }),
  },
  'POST /me/export': {
    statuses: expectForMembers(409, { sender: 200 }),
    createBody: createPinBody,
  },
  'DELETE /me': { statuses: expectForMembers(409), createBody: createPinBody },
  'POST /problem-reports': {
    statuses: MEMBERS_WITHOUT_CONTENT,
    createBody: () => ({ text: 'The map is blank', appVersion: '0.1.0' }),
  },
  'PUT /me/location': {
    statuses: expectForMembers(200, { replacedSession: 200 }),
    createBody({ server }) {
      const { sentAt, location } = createAlarmRequest(server, COPENHAGEN);
      return { sentAt, points: [location] };
    },
  },
  'GET /notices': { statuses: MEMBERS },
  'DELETE /notices/:id': { statuses: MEMBERS_WITHOUT_CONTENT },

  'POST /alarms': {
    statuses: MEMBERS,
    createBody: ({ server }) =>
      createAlarmRequest(server, { lat: 57.05, lng: 9.92 }),
  },
  'GET /alarms': { statuses: MEMBERS },
  'GET /alarms/:id': { statuses: expectForMembers(200, NO_ACCESS) },
  'GET /alarms/:id/helpers': { statuses: SENDER },
  'GET /alarms/:id/trail': { statuses: SENDER_AMONG_RECIPIENTS },
  'PUT /alarms/:id/receipt': { statuses: expectForMembers(204, NO_ACCESS) },
  'PUT /alarms/:id/response': {
    statuses: expectForMembers(200, { ...NO_ACCESS, sender: 403 }),
    createBody: () => ({ state: 'going' }),
  },
  'POST /alarms/:id/contact': {
    statuses: { ...SENDER_AMONG_RECIPIENTS, going: 200 },
    createBody: ({ members }) => ({ helperId: members.going.id }),
  },
  'POST /alarms/:id/cancel': {
    statuses: SENDER_AMONG_RECIPIENTS,
    createBody: createPinBody,
  },
  'GET /alarms/:id/recordings': { statuses: SENDER },
  'GET /alarms/:id/recordings/:seq': { statuses: SENDER },
  'PUT /alarms/:id/recordings/:seq': {
    statuses: { ...SENDER, replacedSession: 200 },
  },
  'GET /history': { statuses: MEMBERS },
  // The alarm is still active.
  'GET /history/alarms/:id': { statuses: expectForMembers(404) },

  'GET /circle': { statuses: MEMBERS },
  'POST /circle/code': { statuses: MEMBERS },
  'POST /circle/lookup': {
    statuses: expectForMembers(404),
    createBody: () => ({ code: 'ACDEFHJK' }),
  },
  'POST /circle/links': {
    statuses: expectForMembers(404),
    createBody: () => ({ code: 'ACDEFHJK' }),
  },
  'POST /circle/links/:id/accept': {
    statuses: expectForMembers(404, { circle: 200 }),
  },
  'POST /circle/links/:id/reverse': {
    statuses: expectForMembers(404, { circle: 200 }),
  },
  'DELETE /circle/links/:id': {
    statuses: expectForMembers(404, { circle: 200 }),
  },

  'PUT /alarms/:id/signals/:kind': { statuses: SENDER_AMONG_RECIPIENTS },
  'DELETE /alarms/:id/signals/:kind': {
    statuses: expectForMembers(200, NO_ACCESS),
  },
  // Whoever was alerted may report the sender, also after a removal.
  'POST /alarms/:id/misuse-reports': {
    statuses: expectForMembers(204, { stranger: 404, sender: 404 }),
    createBody: ({ members }) => ({
      memberId: members.sender.id,
      reason: 'other',
    }),
  },
  'GET /me/suspension': { statuses: MEMBERS },
  // The list offers a former contact for blocking, by name.
  'GET /blocks': { statuses: MEMBERS, namesFormerContacts: true },
  'POST /blocks': {
    statuses: expectForMembers(409, { stranger: 404, sender: 404 }),
    createBody: ({ members }) => ({ memberId: members.sender.id, pin: PIN }),
  },
  'DELETE /blocks/:id': { statuses: SENDER, createBody: createPinBody },

  'POST /walks': {
    statuses: expectForMembers(200, { sender: 409 }),
    createBody: () => createWalkRequest(),
  },
  'GET /walks': { statuses: MEMBERS },
  'GET /walks/:id': { statuses: SENDER_AND_CIRCLE },
  'GET /walks/:id/trail': { statuses: SENDER_AND_CIRCLE },
  'POST /walks/:id/extend': { statuses: SENDER, createBody: createPinBody },
  // No walk arrives during an alarm.
  'POST /walks/:id/arrive': {
    statuses: expectForMembers(404, { sender: 409 }),
    createBody: createPinBody,
  },

  'POST /places/search': {
    statuses: MEMBERS,
    createBody: () => ({ text: 'Aarhus', near: COPENHAGEN }),
  },
  'POST /places/nearest': { statuses: MEMBERS, createBody: () => COPENHAGEN },
  'POST /routes': {
    statuses: MEMBERS,
    createBody: () => ({ from: COPENHAGEN, to: { lat: 55.68, lng: 12.57 } }),
  },
};
