import { idSchema } from '@bavn/protocol';
import { z } from 'zod';
import { type Database, runWithDatabase } from './db/database';
import { DatabaseUnavailableError } from './db/DatabaseUnavailableError';
import { createReportListing } from './reports/reportListing';
import { createMisuseListing } from './safety/misuseListing';
import { reinstateMember, suspendMember } from './safety/suspensions';

interface Parameter<Value> {
  usage: string;
  schema: z.ZodType<Value>;
}

const MAX_COUNT = {
  usage: '[MAX_COUNT]',
  schema: z.coerce.number().int().positive().default(50),
};
const MEMBER_OR_REPORT_ID = { usage: 'MEMBER_OR_REPORT_ID', schema: idSchema };

const [commandName = '', argument, ...extraArguments] = process.argv.slice(2);

/** Prints the text that `operation` returns. Exits with 2 for bad arguments, and 1 for a failure. */
async function runCommand<Value>(
  { usage, schema }: Parameter<Value>,
  operation: (db: Database, value: Value) => Promise<string>,
): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  const parsed = schema.safeParse(argument?.trim());
  if (!databaseUrl || !parsed.success || extraArguments.length > 0) {
    console.error(
      `Usage: DATABASE_URL=postgres://… npm run ${commandName} -- ${usage}`,
    );
    process.exit(2);
  }
  try {
    console.log(
      await runWithDatabase(databaseUrl, db => operation(db, parsed.data)),
    );
  } catch (error) {
    console.error(
      error instanceof DatabaseUnavailableError
        ? `${commandName} failed on DATABASE_URL: ${error.message}`
        : `${commandName} failed: ${String(error)}`,
    );
    process.exitCode = 1;
  }
}

switch (commandName) {
  case 'reports:list':
    await runCommand(MAX_COUNT, createReportListing);
    break;
  case 'misuse:list':
    await runCommand(MAX_COUNT, createMisuseListing);
    break;
  case 'members:suspend':
    await runCommand(MEMBER_OR_REPORT_ID, async (db, id) =>
      (await suspendMember(db, id, new Date()))
        ? `Suspended ${id}.`
        : `${id} was already suspended.`,
    );
    break;
  case 'members:reinstate':
    await runCommand(MEMBER_OR_REPORT_ID, async (db, id) =>
      (await reinstateMember(db, id))
        ? `Reinstated ${id}.`
        : `${id} was not suspended.`,
    );
    break;
  default:
    console.error(`Unknown command: ${commandName}`);
    process.exitCode = 2;
}
