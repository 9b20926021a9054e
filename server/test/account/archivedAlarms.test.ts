import { expect, test } from 'vitest';
import { createAccountScenario } from '../support/accountScenario';
import { PIN } from '../support/alarmScenario';
import { createTestStore } from '../support/purchases';
import { startTestServer } from '../support/testServer';

const store = createTestStore();
const server = await startTestServer({ purchaseVerifier: store.verifier });

async function createSweptScenario() {
  const scenario = await createAccountScenario(server, store);
  await server.advanceClock(0);
  return scenario;
}

function listRecipientRows(memberKey: number) {
  return server.context.db
    .selectFrom('alarmRecipients')
    .select(['alarmId', 'isArchived'])
    .where(eb => eb(eb.val(memberKey), '=', eb.fn.any('memberKeys')))
    .orderBy('isArchived')
    .execute();
}

test('the sweep archives the recipients of ended alarms only', async () => {
  const { member, activeAlarm, helpedAlarm } = await createSweptScenario();
  expect(await listRecipientRows(member.key)).toEqual([
    { alarmId: activeAlarm.id, isArchived: false },
    { alarmId: helpedAlarm.id, isArchived: true },
  ]);
});

test('the export lists archived and active alarms', async () => {
  const { member, activeAlarm, helpedAlarm } = await createSweptScenario();
  const { body } = await member.post('/me/export', { pin: PIN });
  expect(body.responses.map(({ alarmId }) => alarmId).sort()).toEqual(
    [activeAlarm.id, helpedAlarm.id].sort(),
  );
});

test('deletion erases the member from archived and active alarms', async () => {
  const { member } = await createSweptScenario();
  await member.delete('/me', { pin: PIN });
  expect(await listRecipientRows(member.key)).toEqual([]);
});
