import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { insertRows } from '../insertRows';
import { MapImportError, type MapSource } from '../osm/elements';
import { insertTowns } from '../towns';
import { buildNodeIndex } from './NodeIndex';
import { stageElements } from './stageElements';
import { stageSearchTerms } from './stageSearchTerms';
import {
  createStagingSchema,
  dropStagingSchema,
  indexStagingTable,
  publishStagingSchema,
} from './stagingSchema';

const IMPORT_LOCK_KEY = sql`hashtext('maps import')`;

/** `progress` is the finished fraction of `step`, where it can be measured. */
type ProgressListener = (step: string, progress?: number) => void;

interface ImportSummary {
  addressCount: number;
  placeCount: number;
  edgeCount: number;
}

async function fillStagingSchema(
  connection: Database,
  source: MapSource,
  onProgress: ProgressListener,
): Promise<ImportSummary> {
  async function* readPass(step: string) {
    for await (const batch of source.readBatches()) {
      yield batch;
      onProgress(step, batch.progress);
    }
  }

  const nodeIndex = await buildNodeIndex(readPass);
  const counts = await stageElements(
    connection,
    readPass('Storing addresses and ways'),
    nodeIndex,
  );
  // Ways follow the nodes, so this also catches a file that ends between two node blocks.
  if (counts.edgeCount === 0) {
    throw new MapImportError(
      'The extract has no walkable ways. It may be truncated.',
    );
  }

  onProgress('Indexing addresses');
  await indexStagingTable(connection, 'addresses');

  onProgress('Indexing names');
  const placeCount = await stageSearchTerms(connection);
  await indexStagingTable(connection, 'search_terms');
  await insertTowns(connection, 'maps_staging');

  onProgress('Indexing the walking network');
  await sql`
    INSERT INTO maps_staging.network_tiles
    SELECT tile, json_agg(edge) FROM maps_staging.edges GROUP BY tile
  `.execute(connection);
  await indexStagingTable(connection, 'network_tiles');

  const { fingerprint } = source;
  await insertRows(connection, 'maps_staging.sources', [{ fingerprint }]);
  return { ...counts, placeCount };
}

/** Replaces all map data atomically. After a failure the previous data is unchanged. */
export function importMapData(
  db: Database,
  source: MapSource,
  onProgress: ProgressListener = () => {},
): Promise<ImportSummary> {
  return db.connection().execute(async connection => {
    const { rows } = await sql<{ isAcquired: boolean }>`
      SELECT pg_try_advisory_lock(${IMPORT_LOCK_KEY}) AS is_acquired
    `.execute(connection);
    if (!rows[0]?.isAcquired) {
      onProgress('Waiting for another import');
      await sql`SELECT pg_advisory_lock(${IMPORT_LOCK_KEY})`.execute(
        connection,
      );
    }
    try {
      // An import that was killed leaves its staging schema behind.
      await dropStagingSchema(connection);
      await createStagingSchema(connection);
      const summary = await fillStagingSchema(connection, source, onProgress);
      await publishStagingSchema(connection);
      return summary;
    } finally {
      await dropStagingSchema(connection);
      await sql`SELECT pg_advisory_unlock(${IMPORT_LOCK_KEY})`.execute(
        connection,
      );
    }
  });
}
