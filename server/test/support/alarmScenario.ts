import { offsetCoordinates } from '@bavn/protocol';
import { createMemberAt, createOrigin, raiseAlarm } from './alarms';
import { addCircleContact, createMember, type TestMember } from './members';
import type { TestServer } from './testServer';

export const PIN = '0427';

/** An active alarm with two nearby members and one circle contact, none of whom has responded. */
export async function createAlarmScenario(server: TestServer) {
  const origin = createOrigin();
  const [sender, helper, bystander, contact] = await Promise.all([
    createMember(server, { name: 'Freja Lund', pin: PIN }),
    createMemberAt(server, offsetCoordinates(origin, { northM: 400 }), {
      name: 'Mads Holm',
    }),
    createMemberAt(server, offsetCoordinates(origin, { eastM: 900 }), {
      name: 'Ida Berg',
    }),
    createMember(server, { name: 'Karen Lund' }),
  ]);
  const link = await addCircleContact(server, sender, contact);
  const alarm = await raiseAlarm(server, sender, origin);
  const path = `/alarms/${alarm.id}`;
  return {
    origin,
    sender,
    helper,
    bystander,
    contact,
    link,
    alarm,
    path,
    readAlarm: async (member: TestMember) => (await member.get(path)).body,
    putResponse: (member: TestMember, state: 'going' | 'declined') =>
      member.put(`${path}/response`, { state }),
    confirmContact: (member: TestMember, helperId = helper.id) =>
      member.post(`${path}/contact`, { helperId }),
    cancelAlarm: (pin = PIN) => sender.post(`${path}/cancel`, { pin }),
  };
}
