import { z } from 'zod';
import { runWithDatabase } from './db/database';
import { createReportListing } from './reports/reportListing';

const maxCountSchema = z.coerce.number().int().positive().default(50);

const [countArgument, ...extraArguments] = process.argv.slice(2);
const maxCount = maxCountSchema.safeParse(countArgument).data;
const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl || !maxCount || extraArguments.length > 0) {
  console.error(
    'Usage: DATABASE_URL=postgres://… npm run reports:list -- [MAX_COUNT]',
  );
  process.exit(2);
}

try {
  console.log(
    await runWithDatabase(databaseUrl, db => createReportListing(db, maxCount)),
  );
} catch (error) {
  console.error(`Cannot read the reports from DATABASE_URL: ${String(error)}`);
  process.exitCode = 1;
}
