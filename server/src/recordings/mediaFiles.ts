import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { idSchema } from '@bavn/protocol';
import type { ServerContext } from '../context';
import {
  decryptSegment,
  deriveFileKey,
  ENCRYPTED_SEGMENT_BYTES,
  encryptSegments,
  SEGMENT_BYTES,
} from './segmentCipher';

/** Left free for PostgreSQL and logs, which may share the volume. */
const RESERVED_DISK_BYTES = 256 * 1024 ** 2;
/** Lets several segments share one write call. */
const WRITE_BUFFER_BYTES = 4 * ENCRYPTED_SEGMENT_BYTES;

/** Both offsets are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export function createStorageKey(alarmId: string): string {
  return `${alarmId}/${randomUUID()}`;
}

async function syncDirectory(path: string): Promise<void> {
  const directory = await open(path);
  try {
    await directory.sync();
  } finally {
    await directory.close();
  }
}

async function assertFreeSpace(path: string): Promise<void> {
  const { bavail, bsize } = await statfs(path);
  if (bavail * bsize < RESERVED_DISK_BYTES) {
    throw new Error(
      `MEDIA_DIRECTORY has under ${RESERVED_DISK_BYTES} bytes free`,
    );
  }
}

/** Encrypts `plaintext` into a new file. Resolves once the file is durable. */
export async function writeMediaFile(
  { settings, keys }: ServerContext,
  storageKey: string,
  plaintext: AsyncIterable<Buffer>,
): Promise<void> {
  const path = join(settings.MEDIA_DIRECTORY, storageKey);
  const directory = dirname(path);
  const createdPath = await mkdir(directory, { recursive: true, mode: 0o700 });
  if (createdPath) {
    await syncDirectory(settings.MEDIA_DIRECTORY);
  }
  await assertFreeSpace(directory);
  // Opened first, so that the file cannot appear after a failed write was cleaned up.
  const file = await open(path, 'wx', 0o600);
  await pipeline(
    encryptSegments(deriveFileKey(keys.media, storageKey), plaintext),
    createWriteStream(path, {
      fd: file,
      flush: true,
      highWaterMark: WRITE_BUFFER_BYTES,
    }),
  );
  await syncDirectory(directory);
}

/** Yields the plaintext of `range`. Throws at the first segment that fails authentication. */
export async function* readMediaFile(
  { settings, keys }: ServerContext,
  storageKey: string,
  { start, end }: ByteRange,
): AsyncGenerator<Buffer> {
  const fileKey = deriveFileKey(keys.media, storageKey);
  const buffer = Buffer.alloc(ENCRYPTED_SEGMENT_BYTES);
  const firstIndex = Math.floor(start / SEGMENT_BYTES);
  const lastIndex = Math.floor(end / SEGMENT_BYTES);
  const file = await open(join(settings.MEDIA_DIRECTORY, storageKey));
  try {
    for (let index = firstIndex; index <= lastIndex; index += 1) {
      const position = index * ENCRYPTED_SEGMENT_BYTES;
      const { bytesRead } = await file.read({ buffer, position });
      const segment = decryptSegment(
        fileKey,
        index,
        buffer.subarray(0, bytesRead),
      );
      const offset = index * SEGMENT_BYTES;
      yield segment.subarray(Math.max(start - offset, 0), end - offset + 1);
    }
  } finally {
    await file.close();
  }
}

/** Removes one file by its storage key, or an alarm's directory by the alarm's id. */
export async function removeMedia(
  { settings }: ServerContext,
  relativePath: string,
): Promise<void> {
  await rm(join(settings.MEDIA_DIRECTORY, relativePath), {
    recursive: true,
    force: true,
  });
}

/** Time since the last write, on the system clock that stamps files. 0 if another sweep has removed the path. */
export async function getMediaAgeMs(
  { settings }: ServerContext,
  relativePath: string,
): Promise<number> {
  try {
    const { mtimeMs } = await stat(
      join(settings.MEDIA_DIRECTORY, relativePath),
    );
    return Date.now() - mtimeMs;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return 0;
    }
    throw error;
  }
}

/** The ids of the alarms that have a directory. Other entries are ignored. */
export async function listAlarmDirectories({
  settings,
}: ServerContext): Promise<string[]> {
  await mkdir(settings.MEDIA_DIRECTORY, { recursive: true, mode: 0o700 });
  const names = await readdir(settings.MEDIA_DIRECTORY);
  return names.filter(name => idSchema.safeParse(name).success);
}
