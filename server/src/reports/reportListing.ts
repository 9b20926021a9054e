import type { Database } from '../db/database';

/** Terminal escapes, line separators and bidirectional overrides. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

function escapeControlCharacters(line: string): string {
  return line.replace(
    UNSAFE_CHARACTER_PATTERN,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Prefixes every line, so that a member's text cannot pass for a report header. */
function quoteText(text: string): string {
  return text
    .split(/\r?\n/)
    .map(line => `  | ${escapeControlCharacters(line)}`)
    .join('\n');
}

/** The newest `maxCount` reports, newest first, as text that is safe to print to a terminal. */
export async function createReportListing(
  db: Database,
  maxCount: number,
): Promise<string> {
  const reports = await db
    .selectFrom('problemReports')
    .innerJoin('members', 'members.key', 'memberKey')
    .select([
      'problemReports.createdAt',
      'appVersion',
      'text',
      'members.id as memberId',
    ])
    .orderBy('problemReports.createdAt', 'desc')
    .limit(maxCount)
    .execute();
  if (reports.length === 0) {
    return 'No problem reports.';
  }
  return reports
    .map(
      ({ createdAt, appVersion, memberId, text }) =>
        `${createdAt.toISOString()}  version ${appVersion}  member ${memberId}\n${quoteText(text)}`,
    )
    .join('\n\n');
}
