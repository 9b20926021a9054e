import { MEDIA_KINDS, type MediaKind, type Position } from '@bavn/protocol';

export interface ArchivedFile {
  name: string;
  sha256: string;
}

export interface ArchivedChunk extends ArchivedFile {
  seq: number;
  kind: MediaKind;
  startedAt: string;
  durationMs: number;
  /** `null` for a chunk that had not reached the server. */
  uploadedAt: string | null;
}

export interface ArchiveContents {
  /** Written to alarm.json as it is. */
  alarm: { id: string; startedAt: string; state: string };
  trail: Position[];
  chunks: ArchivedChunk[];
}

/** ISO 8601 basic format in UTC, which is valid in a file name: 20270107T011400Z. */
export function formatFileTimestamp(timestamp: string): string {
  return new Date(timestamp).toISOString().replace(/[-:]|\.\d+/g, '');
}

export function getChunkFileName(chunk: {
  seq: number;
  kind: MediaKind;
  mimeType: string;
  startedAt: string;
}): string {
  const extension = /\/(?:x-)?(\w+)/.exec(chunk.mimeType)?.[1] ?? 'bin';
  return `${chunk.kind}/${formatFileTimestamp(chunk.startedAt)}-${chunk.seq}.${extension}`;
}

function joinLines(lines: string[]): string {
  return lines.map(line => `${line}\n`).join('');
}

/** The metadata files of an archive, as pairs of name and text. */
export function createTextFiles({
  alarm,
  trail,
  chunks,
}: ArchiveContents): [string, string][] {
  const orderedChunks = [...chunks].sort(
    (left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt),
  );
  const trailRows = trail.map(({ at, lat, lng, accuracyM }) =>
    [at, lat, lng, accuracyM].join(','),
  );
  const textFiles: [string, string][] = [
    [
      'alarm.json',
      JSON.stringify({ ...alarm, chunks: orderedChunks }, null, 2),
    ],
    [
      'trail.csv',
      joinLines(['time,latitude,longitude,accuracy_m', ...trailRows]),
    ],
  ];
  for (const kind of MEDIA_KINDS) {
    const names = orderedChunks
      .filter(chunk => chunk.kind === kind)
      .map(({ name }) => name);
    if (names.length > 0) {
      textFiles.push([`${kind}.m3u`, joinLines(names)]);
    }
  }
  return textFiles;
}

/** The format that `sha256sum --check` reads. */
export function formatChecksums(files: ArchivedFile[]): string {
  return joinLines(files.map(({ name, sha256 }) => `${sha256}  ${name}`));
}
