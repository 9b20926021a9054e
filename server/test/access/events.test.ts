import {
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
  serverEventSchema,
} from '@bavn/protocol';
import { beforeAll, expect, test } from 'vitest';
import { PIN } from '../support/alarmScenario';
import { raiseAlarm, reportPosition } from '../support/alarms';
import { DURESS_PIN, setDuressPin } from '../support/duress';
import { addCircleContact } from '../support/members';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';
import { createWalkRequest } from '../support/walks';
import { createAccessScenario, createMembers } from './accessScenario';

/** The roles that receive each event. A stranger and a removed contact receive none. */
const ROLES_BY_EVENT_TYPE = {
  'circle.requested': ['circle'],
  'circle.updated': ['circle', 'sender'],
  'alarm.new': ['alerted', 'going', 'circle'],
  'alarm.updated': ['alerted', 'going', 'circle'],
  'response.updated': ['going', 'sender'],
  'location.updated': ['alerted', 'going', 'circle', 'sender'],
  'alarm.signal': ['going', 'circle'],
  'alarm.duress': ['going', 'circle'],
  'alarm.ended': ['alerted', 'going', 'circle', 'sender'],
  'walk.started': ['circle'],
  'walk.updated': ['circle', 'sender'],
  'walk.overdue': ['circle', 'sender'],
  'walk.extended': ['circle'],
  'walk.contact_lost': ['circle'],
  'walk.contact_restored': ['circle'],
  'walk.arrived': ['circle'],
  'walk.ended': ['circle', 'sender'],
};

const server = await startTestServer();
const { origin, members } = await createMembers(server);
const { going, circle, removedContact, sender } = members;
const socketsByRole = {};

async function connectSockets(roles: string[]) {
  for (const role of roles) {
    socketsByRole[role] = await connectSocket(server, members[role]);
  }
}

async function inviteContact() {
  const { body: invite } = await circle.post('/circle/code');
  const { body } = await sender.post('/circle/links', invite);
  await circle.post(`/circle/links/${body.links[0].id}/accept`);
}

/** One contact leaves the circle after being alerted, and before every later event. */
async function runAlarm() {
  const link = await addCircleContact(server, sender, removedContact);
  await setDuressPin(sender);
  const { id } = await raiseAlarm(server, sender, origin);
  await removedContact.delete(`/circle/links/${link.id}`);
  await socketsByRole.removedContact.flush();
  socketsByRole.removedContact.frames.length = 0;

  await going.put(`/alarms/${id}/response`, { state: 'going' });
  await socketsByRole.circle.waitForFrame('alarm.updated');
  await server.advanceClock(SECOND_MS);
  await reportPosition(server, sender, origin);
  await sender.put(`/alarms/${id}/signals/hurt`);
  await sender.post(`/alarms/${id}/cancel`, { pin: DURESS_PIN });
  await sender.post('/me/pin/test', { pin: PIN });
}

async function runWalks() {
  const { body: walk } = await sender.post('/walks', createWalkRequest());
  await server.advanceClock(21 * MINUTE_MS);
  await reportPosition(server, sender, origin);
  await sender.post(`/walks/${walk.id}/extend`, { pin: PIN });
  await sender.post(`/walks/${walk.id}/arrive`, { pin: PIN });

  await sender.post('/walks', createWalkRequest());
  await server.advanceClock(DAY_MS);
}

async function listReceivingRoles(isMatch) {
  const roles = [];
  for (const [role, socket] of Object.entries(socketsByRole)) {
    await socket.flush();
    if (socket.frames.some(isMatch)) {
      roles.push(role);
    }
  }
  return roles;
}

beforeAll(async () => {
  await connectSockets(Object.keys(members));
  await inviteContact();
  await runAlarm();
  await runWalks();
});

test('every event in the protocol has an expectation', () => {
  const eventTypes = serverEventSchema.options.map(
    ({ shape }) => shape.type.value,
  );
  expect(Object.keys(ROLES_BY_EVENT_TYPE).sort()).toEqual(eventTypes.sort());
});

test.each(Object.entries(ROLES_BY_EVENT_TYPE))(
  '%s reaches only %j',
  async (type, roles) => {
    expect(await listReceivingRoles(frame => frame.type === type)).toEqual(
      roles,
    );
  },
);

test("a walk's positions reach only the circle and the walker", async () => {
  expect(
    await listReceivingRoles(frame => frame.parentType === 'walk'),
  ).toEqual(['circle', 'sender']);
});

test.each(['signedOut', 'replacedSession'])(
  'the role %s cannot open a socket',
  async role => {
    const { tokensByRole } = await createAccessScenario(server);
    await expect(
      connectSocket(server, { token: tokensByRole[role] ?? '' }),
    ).rejects.toThrow('401');
  },
);
