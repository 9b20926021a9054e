import type { ServerContext } from '@bavn/server/src/context';
import { runWithDatabase } from '@bavn/server/src/db/database';
import type { HttpServer } from '@bavn/server/src/http/createHttpServer';
import { importMapData } from '@bavn/server/src/places/import/importMapData';
import type { MapSource } from '@bavn/server/src/places/osm/elements';
import { openExtract } from '@bavn/server/src/places/osm/openExtract';
import { type Basemap, BASEMAP_PATH } from './basemap/basemap';
import { readBasemapFeatures } from './basemap/readBasemapFeatures';
import { createSampleSource } from './sample/createSampleSource';

function createDevMap(source: MapSource, credit: string) {
  let basemapJson: Promise<string> | undefined;
  const readBasemapJson = async () => {
    const features = await readBasemapFeatures(source);
    return JSON.stringify({ credit, features } satisfies Basemap);
  };
  return { source, getBasemapJson: () => (basemapJson ??= readBasemapJson()) };
}

/** Generated once, because a test process starts many servers. */
let sampleMap: ReturnType<typeof createDevMap> | undefined;

async function openDevMap(extractPath: string | undefined) {
  if (extractPath) {
    const source = await openExtract(extractPath);
    return createDevMap(source, '© OpenStreetMap contributors');
  }
  sampleMap ??= createDevMap(
    createSampleSource(),
    'Sample map · invented streets',
  );
  return sampleMap;
}

/** Imports the extract, or else the sample district, and serves the same data to the browser's map. */
export async function installDevMap(
  server: HttpServer,
  { db, settings }: ServerContext,
  extractPath: string | undefined,
): Promise<void> {
  const { source, getBasemapJson } = await openDevMap(extractPath);
  const importedSource = await db
    .selectFrom('maps.sources')
    .select('fingerprint')
    .executeTakeFirst();
  if (importedSource?.fingerprint !== source.fingerprint) {
    await runWithDatabase(settings.DATABASE_URL, importDb =>
      importMapData(importDb, source),
    );
  }

  const config = { access: 'public', rateLimit: false } as const;
  server.get(
    BASEMAP_PATH,
    { config, schema: { hide: true } },
    async (_request, reply) =>
      reply.type('application/json').send(await getBasemapJson()),
  );
}
