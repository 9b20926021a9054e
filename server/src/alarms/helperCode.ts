import { sql } from 'kysely';
import type { Database } from '../db/database';
import { generateCode } from '../generateCode';

/** No two characters look alike. */
const CODE_ALPHABET = 'ACEFHJKLMNPRTUWXY234679';
const CODE_LENGTH = 3;

/** Returns a code, unique in the locked alarm, for each of `helperKeys` that has no name. */
export async function createHelperCodes(
  transaction: Database,
  alarmId: string,
  helperKeys: number[],
): Promise<Map<number, string>> {
  const codesByKey = new Map<number, string>();
  const unnamedHelpers = await transaction
    .selectFrom('members')
    .select('key')
    .where(sql<boolean>`key = ANY(${helperKeys})`)
    .where('displayName', 'is', null)
    .execute();
  if (unnamedHelpers.length === 0) {
    return codesByKey;
  }
  const responses = await transaction
    .selectFrom('alarmResponses')
    .select('helperCode')
    .where('alarmId', '=', alarmId)
    .where('helperCode', 'is not', null)
    .execute();
  const usedCodes = new Set(responses.map(({ helperCode }) => helperCode));
  for (const { key } of unnamedHelpers) {
    let code = generateCode(CODE_ALPHABET, CODE_LENGTH);
    while (usedCodes.has(code)) {
      code = generateCode(CODE_ALPHABET, CODE_LENGTH);
    }
    usedCodes.add(code);
    codesByKey.set(key, code);
  }
  return codesByKey;
}
