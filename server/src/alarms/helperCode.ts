import { randomInt } from 'node:crypto';
import type { Database } from '../db/database';

/** No two characters look alike. */
const CODE_ALPHABET = 'ACEFHJKLMNPRTUWXY234679';
const CODE_LENGTH = 3;

function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Returns a code that is unique in the locked alarm, or `null` for a helper with a name. */
export async function createHelperCode(
  transaction: Database,
  alarmId: string,
  helperKey: number,
): Promise<string | null> {
  const { displayName } = await transaction
    .selectFrom('members')
    .select('displayName')
    .where('key', '=', helperKey)
    .executeTakeFirstOrThrow();
  if (displayName !== null) {
    return null;
  }
  const responses = await transaction
    .selectFrom('alarmResponses')
    .select('helperCode')
    .where('alarmId', '=', alarmId)
    .where('helperCode', 'is not', null)
    .execute();
  const usedCodes = new Set(responses.map(({ helperCode }) => helperCode));
  let code = generateCode();
  while (usedCodes.has(code)) {
    code = generateCode();
  }
  return code;
}
