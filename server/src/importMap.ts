import { runWithDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { importMapData } from './places/import/importMapData';
import { MapImportError } from './places/osm/elements';
import { openExtract } from './places/osm/openExtract';

/** Prints one line per step and 10%, which suits both a terminal and a log file. */
function createProgressPrinter() {
  let previousLine = '';
  return (step: string, progress?: number) => {
    const line =
      progress === undefined
        ? step
        : `${step}: ${Math.floor(progress * 10) * 10}%`;
    if (line !== previousLine) {
      console.log(line);
      previousLine = line;
    }
  };
}

async function importExtract(databaseUrl: string, path: string) {
  const source = await openExtract(path);
  return runWithDatabase(databaseUrl, async db => {
    await migrateDatabase(db).catch(({ cause }: Error) => {
      throw new MapImportError(
        `The database in DATABASE_URL is unreachable or cannot be migrated (${String(cause)}).`,
      );
    });
    return importMapData(db, source, createProgressPrinter());
  });
}

const [path, ...extraArguments] = process.argv.slice(2);
const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl || !path || extraArguments.length > 0) {
  console.error(
    'Usage: DATABASE_URL=postgres://… npm run maps:import -- FILE.osm.pbf',
  );
  process.exit(2);
}

try {
  const summary = await importExtract(databaseUrl, path);
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(
    `Imported ${summary.addressCount} addresses, ${summary.placeCount} named places ` +
      `and ${summary.edgeCount} network edges. Peak memory: ${peakMemoryMb} MB.`,
  );
} catch (error) {
  console.error(error instanceof MapImportError ? error.message : error);
  console.error('The import failed. The previous map data is unchanged.');
  process.exit(1);
}
