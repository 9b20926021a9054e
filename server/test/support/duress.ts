import { SECOND_MS } from '@bavn/protocol';
import { createAlarmScenario, PIN } from './alarmScenario';
import type { TestMember } from './members';
import type { TestServer } from './testServer';

export const DURESS_PIN = '8813';

export const TRY_LATER_RESPONSE = {
  status: 503,
  body: { error: { code: 'unavailable' } },
};

export async function setDuressPin(
  member: TestMember,
  duressPin: string | null = DURESS_PIN,
) {
  await member.post('/me/pin/grant', { pin: PIN });
  return member.put('/me/duress-pin', { duressPin });
}

export async function listNoticeTypes(member: TestMember) {
  return (await member.get('/notices')).body.notices.map(({ type }) => type);
}

/** Replaces the PIN under a grant, as a broker sign-in gives one. */
export async function resetPin(
  { context }: TestServer,
  member: TestMember,
  pin: string,
) {
  await context.db
    .updateTable('sessions')
    .set({
      pinGrantExpiresAt: new Date(context.clock.now().getTime() + SECOND_MS),
    })
    .where('memberKey', '=', member.key)
    .execute();
  return member.put('/me/pin', { pin });
}

/** An alarm with a going helper, cancelled with `pin` one second ago. */
export async function createCancelledAlarm(
  server: TestServer,
  pin = DURESS_PIN,
) {
  const scenario = await createAlarmScenario(server);
  await setDuressPin(scenario.sender);
  await scenario.putResponse(scenario.helper, 'going');
  await scenario.cancelAlarm(pin);
  await server.advanceClock(SECOND_MS, { shouldSweep: false });
  return scenario;
}
