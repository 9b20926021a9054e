import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { exportSafety } from '../../src/safety/exportSafety';
import { createMisuseListing } from '../../src/safety/misuseListing';
import { reinstateMember, suspendMember } from '../../src/safety/suspensions';
import { createAlarmScenario, PIN } from '../support/alarmScenario';
import { createMemberAt, createOrigin, raiseAlarm } from '../support/alarms';
import { addCircleContact, type TestMember } from '../support/members';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { db, clock, settings } = server.context;

function postReport(
  alarmPath: string,
  reporter: TestMember,
  reported: TestMember,
  reason = 'harassment',
) {
  return reporter.post(`${alarmPath}/misuse-reports`, {
    memberId: reported.id,
    reason,
  });
}

async function createSuspensionScenario() {
  const origin = createOrigin();
  const [suspended, neighbor] = await Promise.all([
    createMemberAt(server, origin, { pin: PIN }),
    createMemberAt(server, origin),
  ]);
  await suspendMember(db, suspended.id, clock.now());
  return { origin, suspended, neighbor };
}

function runOperatorCommand(...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['server/dist/operator.js', ...commandArguments],
    {
      env: { DATABASE_URL: settings.DATABASE_URL },
    },
  );
}

describe('a misuse report', () => {
  test.each([
    { reporter: 'sender', reported: 'helper', status: 204 },
    { reporter: 'bystander', reported: 'sender', status: 204 },
    { reporter: 'sender', reported: 'bystander', status: 404 },
    { reporter: 'sender', reported: 'sender', status: 404 },
    { reporter: 'bystander', reported: 'helper', status: 404 },
  ] as const)(
    'from $reporter about $reported returns $status',
    async ({ reporter, reported, status }) => {
      const scenario = await createAlarmScenario(server);
      await scenario.putResponse(scenario.helper, 'going');

      const response = await postReport(
        scenario.path,
        scenario[reporter],
        scenario[reported],
      );

      expect(response.status).toBe(status);
    },
  );

  test('is accepted from a member whom the sender has blocked', async () => {
    const { sender, contact, path } = await createAlarmScenario(server);
    await sender.post('/blocks', { memberId: contact.id, pin: PIN });

    expect((await postReport(path, contact, sender)).status).toBe(204);
  });

  test('is listed once, with its latest reason', async () => {
    const { sender, helper, alarm, path } = await createAlarmScenario(server);
    await postReport(path, helper, sender, 'other');

    await postReport(path, helper, sender, 'trap');

    const lines = (await createMisuseListing(db, 50)).split('\n');
    expect(
      lines.filter(line => line.includes(alarm.id) || line.includes(sender.id)),
    ).toEqual([
      `${server.getTimestamp()}  trap  alarm ${alarm.id}`,
      `  about sender ${sender.id} (distinct reporters: 1)`,
    ]);
  });
});

describe.each([
  { reporterRole: 'sender', reportedRole: 'helper' },
  { reporterRole: 'helper', reportedRole: 'sender' },
] as const)(
  'after a reported $reportedRole deletes the account',
  ({ reporterRole, reportedRole }) => {
    async function createDeletionScenario() {
      const scenario = await createAlarmScenario(server);
      const reporter = scenario[reporterRole];
      const reported = scenario[reportedRole];
      await scenario.putResponse(scenario.helper, 'going');
      await scenario.sender.post(`${scenario.path}/cancel`, { pin: PIN });
      await postReport(scenario.path, reporter, reported);
      await db.deleteFrom('members').where('key', '=', reported.key).execute();
      const report = await db
        .selectFrom('misuseReports')
        .select('id')
        .where('reporterKey', '=', reporter.key)
        .executeTakeFirstOrThrow();
      const createNextAccount = () =>
        createMemberAt(server, createOrigin(), {
          pseudonymId: reported.identity.pseudonymId,
        });
      return { reporter, reportId: report.id, createNextAccount };
    }

    test('the report is still listed', async () => {
      const { reportId } = await createDeletionScenario();

      expect(await createMisuseListing(db, 50)).toContain(
        `about ${reportedRole} (deleted) (distinct reporters: 1)\n  report ${reportId}`,
      );
    });

    test('a suspension by report id applies to the next account', async () => {
      const { reportId, createNextAccount } = await createDeletionScenario();

      await suspendMember(db, reportId, clock.now());

      const member = await createNextAccount();
      expect((await member.get('/me/suspension')).body.suspendedAt).toBe(
        server.getTimestamp(),
      );
    });

    test("the reporter's export does not identify the next account", async () => {
      const { reporter, createNextAccount } = await createDeletionScenario();

      await createNextAccount();

      const { misuseReports } = await exportSafety(
        server.context,
        reporter.key,
      );
      expect(misuseReports).toMatchObject([
        { memberId: null, reason: 'harassment' },
      ]);
    });
  },
);

describe('GET /alarms/:id/helpers', () => {
  test('lists a blocked helper, and no recipient who only declined', async () => {
    const { sender, helper, bystander, path, putResponse } =
      await createAlarmScenario(server);
    await putResponse(helper, 'going');
    await putResponse(bystander, 'declined');

    await sender.post('/blocks', { memberId: helper.id, pin: PIN });

    expect((await sender.get(`${path}/helpers`)).body.helpers).toEqual([
      { id: helper.id, displayName: 'Mads Holm' },
    ]);
  });

  test('returns 404 to a recipient', async () => {
    const { contact, path } = await createAlarmScenario(server);

    expect((await contact.get(`${path}/helpers`)).status).toBe(404);
  });
});

describe('a suspended member', () => {
  test("is not alerted to a stranger's alarm, also under a new account", async () => {
    const { origin, suspended, neighbor } = await createSuspensionScenario();
    await suspended.delete('/me', { pin: PIN });
    await createMemberAt(server, origin, {
      pseudonymId: suspended.identity.pseudonymId,
    });

    expect((await raiseAlarm(server, neighbor, origin)).alertedCount).toBe(0);
  });

  test('is alerted as a circle contact', async () => {
    const { origin, suspended, neighbor } = await createSuspensionScenario();
    await addCircleContact(server, neighbor, suspended);

    await raiseAlarm(server, neighbor, origin);

    expect((await suspended.get('/alarms')).body.alarms).toMatchObject([
      { role: 'circle' },
    ]);
  });

  test('still alerts strangers', async () => {
    const { origin, suspended } = await createSuspensionScenario();

    expect((await raiseAlarm(server, suspended, origin)).alertedCount).toBe(1);
  });

  test('is alerted again after reinstatement', async () => {
    const { origin, suspended, neighbor } = await createSuspensionScenario();

    await reinstateMember(db, suspended.id);

    expect((await raiseAlarm(server, neighbor, origin)).alertedCount).toBe(1);
  });

  test('loses a running alarm at once, and is withdrawn by the next sweep', async () => {
    const { sender, helper, path, putResponse, readAlarm } =
      await createAlarmScenario(server);
    await putResponse(helper, 'going');

    await suspendMember(db, helper.id, clock.now());
    expect((await helper.get(path)).status).toBe(404);

    await server.advanceClock(0);
    expect((await readAlarm(sender)).goingCount).toBe(0);
  });
});

describe('members:suspend', () => {
  test('suspends the member, who can read that', async () => {
    const member = await createMemberAt(server, createOrigin());

    await runOperatorCommand('members:suspend', member.id.toUpperCase());

    expect(
      (await member.get('/me/suspension')).body.suspendedAt,
    ).not.toBeNull();
  });

  test('fails for an unknown id', async () => {
    await expect(
      runOperatorCommand('members:suspend', randomUUID()),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No member or misuse report has id'),
    });
  });
});
