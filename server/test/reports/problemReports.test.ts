import { DAY_MS, MAX_PROBLEM_REPORT_LENGTH } from '@bavn/protocol';
import { expect, test } from 'vitest';
import { createReportListing } from '../../src/reports/reportListing';
import { createMember } from '../support/members';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const postReport = (member, text, appVersion = '0.1.0') =>
  member.post('/problem-reports', { text, appVersion });

/** Returns the listing's lines for one new report. */
async function listNewReport(text) {
  await server.advanceClock(DAY_MS, { shouldSweep: false });
  const member = await createMember(server);
  expect((await postReport(member, text)).status).toBe(204);
  const [header, ...lines] = (
    await createReportListing(server.context.db, 1)
  ).split('\n');
  return { member, header, lines };
}

test('a report is listed with its time, app version and member', async () => {
  const { member, header, lines } = await listNewReport(
    ' Kortet frøs 😕\r\npå Nørrebro ',
  );
  expect(header).toBe(
    `${server.getTimestamp()}  version 0.1.0  member ${member.id}`,
  );
  expect(lines).toEqual(['  | Kortet frøs 😕', '  | på Nørrebro']);
});

test('the listing escapes control characters', async () => {
  const { lines } = await listNewReport('a\x1b[2Jb\rc\x9bd\u202ee');
  expect(lines).toEqual([String.raw`  | a\u001b[2Jb\u000dc\u009bd\u202ee`]);
});

test('NUL and a lone surrogate are replaced, and the text is kept', async () => {
  const { lines } = await listNewReport('a\0b\ud800c');
  expect(lines).toEqual(['  | a\ufffdb\ufffdc']);
});

test.each([
  ['blank text', ' \n', '0.1.0'],
  ['text past the limit', 'a'.repeat(MAX_PROBLEM_REPORT_LENGTH + 1), '0.1.0'],
  ['a version with a line break', 'text', '0.1.0\nforged'],
])('%s is refused', async (_name, text, appVersion) => {
  const response = await postReport(
    await createMember(server),
    text,
    appVersion,
  );
  expect(response.body.error.code).toBe('invalid_request');
});

test('a member can send 20 reports a day, also concurrently', async () => {
  const member = await createMember(server);
  const responses = await Promise.all(
    Array.from({ length: 22 }, () => postReport(member, 'text')),
  );
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
});
