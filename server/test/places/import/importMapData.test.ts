import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { writeExtract } from '../../../../dev/maps/writeExtract';
import { importMapData } from '../../../src/places/import/importMapData';
import { openExtract } from '../../../src/places/osm/openExtract';
import { searchPlaces } from '../../../src/places/search/searchPlaces';
import { COPENHAGEN } from '../../support/alarms';
import {
  createAddress,
  createUnnamedStreet,
  importElements,
} from '../../support/mapData';
import { startTestServer } from '../../support/testServer';

const OLD_LABEL = 'Elmegade 1, 1000 Gammelby';
const NEW_LABEL = 'Elmegade 1, 2000 Nyby';

const server = await startTestServer();
const { db } = server.context;
const directory = await mkdtemp(join(tmpdir(), 'bavn-extracts-'));
const validPath = join(directory, 'valid.osm.pbf');
const invalidPath = join(directory, 'invalid.osm.pbf');
await writeExtract(validPath, [
  [createAddress(NEW_LABEL)],
  createUnnamedStreet(),
]);
const validBytes = await readFile(validPath);

beforeEach(async () => {
  await importElements(server, [
    createAddress(OLD_LABEL),
    ...createUnnamedStreet(),
  ]);
});
afterAll(() => rm(directory, { recursive: true }));

async function importFile(path: string, onProgress?) {
  return importMapData(db, await openExtract(path), onProgress);
}

async function searchLabels(text = 'Elmegade 1') {
  const places = await searchPlaces(db, { text, near: COPENHAGEN });
  return places.map(place => place.label);
}

test('an import replaces the previous data', async () => {
  await importFile(validPath);
  expect(await searchLabels()).toEqual([NEW_LABEL]);
});

test('the bundled towns outlast an import', async () => {
  await importFile(validPath);
  expect(await searchLabels('Skagen')).toEqual(['Skagen']);
});

test('an import reports its progress', async () => {
  const reports = [];
  await importFile(validPath, (step, progress) =>
    reports.push([step, progress]),
  );
  expect(reports).toContainEqual(['Storing addresses and ways', 1]);
});

test('the previous data is served during every pass over the extract', async () => {
  const extract = await openExtract(validPath);
  const labels = new Set();
  await importMapData(db, {
    ...extract,
    async *readBatches() {
      yield* extract.readBatches();
      labels.add((await searchLabels())[0]);
    },
  });
  expect([...labels]).toEqual([OLD_LABEL]);
});

test('searches succeed while concurrent imports swap the data', async () => {
  let isImporting = true;
  const imports = Promise.all([
    importFile(validPath),
    importFile(validPath),
  ]).finally(() => {
    isImporting = false;
  });
  while (isImporting) {
    expect(await searchLabels('Elmegade')).toHaveLength(1);
  }
  await imports;
});

test.each([
  ['an empty file', '', 'is not an OpenStreetMap .osm.pbf file'],
  [
    'an XML file',
    '<?xml version="1.0"?><osm/>',
    'is not an OpenStreetMap .osm.pbf file',
  ],
  ['a truncated file', validBytes.subarray(0, -10), 'is truncated or corrupt'],
  [
    'a corrupt file',
    Buffer.from(validBytes).fill(0, validBytes.length - 20),
    'is truncated or corrupt',
  ],
])(
  '%s is refused and leaves the previous data',
  async (_name, content, message) => {
    await writeFile(invalidPath, content);
    await expect(importFile(invalidPath)).rejects.toThrow(message);
    expect(await searchLabels()).toEqual([OLD_LABEL]);
  },
);

test('a file that ends before its ways is refused and leaves the previous data', async () => {
  await writeExtract(invalidPath, [[createAddress(NEW_LABEL)]]);
  await expect(importFile(invalidPath)).rejects.toThrow('has no walkable ways');
  expect(await searchLabels()).toEqual([OLD_LABEL]);
});

test('a missing file is refused', async () => {
  await expect(importFile(join(directory, 'missing.osm.pbf'))).rejects.toThrow(
    'cannot be read (ENOENT)',
  );
});

test('a control character in a name becomes a space', async () => {
  await importElements(server, [
    createAddress('Ny\0Vej 1, 2000 Nyby'),
    ...createUnnamedStreet(),
  ]);
  expect(await searchLabels('Ny Vej 1')).toEqual(['Ny Vej 1, 2000 Nyby']);
});
