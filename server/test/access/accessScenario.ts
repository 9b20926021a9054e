import { randomBytes } from 'node:crypto';
import { offsetCoordinates } from '@bavn/protocol';
import { createSession } from '../../src/identity/sessions';
import { PIN } from '../support/alarmScenario';
import { createMemberAt, createOrigin, raiseAlarm } from '../support/alarms';
import { addCircleContact, createMember } from '../support/members';
import { createChunkClient } from '../support/recordings';
import type { TestServer } from '../support/testServer';
import { createWalkRequest } from '../support/walks';

export const SENDER_NAME = 'Solvej Kragh';

/** The members around one sender. Only she has a PIN. */
export async function createMembers(server: TestServer) {
  const origin = createOrigin();
  const createMemberNorth = (northM: number) =>
    createMemberAt(server, offsetCoordinates(origin, { northM }));
  const [stranger, alerted, going, circle, removedContact, sender] =
    await Promise.all([
      createMemberNorth(5000),
      createMemberNorth(900),
      createMemberNorth(400),
      createMember(server),
      createMember(server),
      createMember(server, { name: SENDER_NAME, pin: PIN }),
    ]);
  return {
    origin,
    members: { stranger, removedContact, alerted, going, circle, sender },
  };
}

/** A sender with a walk, an alarm and a chunk, who has since signed in on a second device. */
export async function createAccessScenario(server: TestServer) {
  const { context } = server;
  const { origin, members } = await createMembers(server);
  const { going, circle, removedContact, sender } = members;
  const link = await addCircleContact(server, sender, circle);
  const removedLink = await addCircleContact(server, sender, removedContact);
  const { body: walk } = await sender.post('/walks', createWalkRequest());
  const alarm = await raiseAlarm(server, sender, origin);
  await createChunkClient(server, sender.token, alarm.id).putChunk(1, 'audio');
  await going.put(`/alarms/${alarm.id}/response`, { state: 'going' });
  await removedContact.delete(`/circle/links/${removedLink.id}`);
  const { body } = await circle.get('/notices');
  const block = await context.db
    .insertInto('blocks')
    .values({
      blockerKey: sender.key,
      identityHash: randomBytes(32),
      createdAt: context.clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  await context.db
    .updateTable('sessions')
    .set({ isUploadOnly: true })
    .where('memberKey', '=', sender.key)
    .execute();
  return {
    server,
    origin,
    members,
    /** The value of `:id`, by the first segment of the path. */
    ids: {
      alarms: alarm.id,
      history: alarm.id,
      walks: walk.id,
      blocks: block.id,
      circle: link.id,
      notices: body.notices[0].noticeId,
    },
    /** The sender comes last, since her requests may end the alarm. */
    tokensByRole: {
      signedOut: undefined,
      replacedSession: sender.token,
      stranger: members.stranger.token,
      removedContact: removedContact.token,
      alerted: members.alerted.token,
      going: going.token,
      circle: circle.token,
      sender: await createSession(context, sender.key),
    },
  };
}

export type AccessScenario = Awaited<ReturnType<typeof createAccessScenario>>;
