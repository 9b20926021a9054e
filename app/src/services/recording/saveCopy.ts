import { MINUTE_MS } from '@bavn/protocol';
import { nanoid } from '@reduxjs/toolkit';
import { toRequestFailure } from '../../api/requestFailure';
import type { AppThunk } from '../../store/createRuntime';
import type { LocalRecording } from '../../store/slices/uploadsSlice';
import type { ThunkExtra } from '../../store/thunkExtra';
import { callPort } from '../callPort';
import {
  type ArchiveContents,
  type ArchivedFile,
  createTextFiles,
  formatChecksums,
  formatFileTimestamp,
} from './archiveFormat';
import { stageAlarm, stageUnsentRecording } from './archiveSources';
import { ARCHIVES_DIRECTORY } from './paths';

/** The part of the progress that staging takes; zipping takes the rest. */
const STAGING_FRACTION = 0.9;
/** The receiving app may read the archive after the share sheet has closed. */
export const ARCHIVE_LIFETIME_MS = 30 * MINUTE_MS;

export type CopySource =
  { alarmId: string } | { unsentRecording: LocalRecording };

interface SaveOptions {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

async function writeMetadata(
  { ports: { files }, i18n }: ThunkExtra,
  contents: ArchiveContents,
  directory: string,
): Promise<void> {
  const archivedFiles: ArchivedFile[] = [...contents.chunks];
  const textFiles = createTextFiles(contents);
  textFiles.push(['README.txt', i18n.t('recording.archiveReadme')]);
  for (const [name, text] of textFiles) {
    const path = `${directory}/${name}`;
    await files.writeText(path, text);
    archivedFiles.push({ name, sha256: await files.computeSha256(path) });
  }
  await files.writeText(
    `${directory}/SHA256SUMS`,
    formatChecksums(archivedFiles),
  );
}

/** Builds one ZIP file of media, trail and checksums on disk, and opens the share sheet for it. */
export function saveCopy(
  source: CopySource,
  { signal, onProgress }: SaveOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, extra) => {
    const { files } = extra.ports;
    const workDirectory = `${ARCHIVES_DIRECTORY}/${nanoid()}`;
    const removeWorkDirectory = () =>
      callPort(extra.ports, () => files.remove(workDirectory));

    function reportProgress(fraction: number): void {
      if (signal.aborted) {
        throw new Error('saveCopy was aborted');
      }
      onProgress(fraction);
    }
    const staging = {
      directory: `${workDirectory}/contents`,
      reportProgress: (fraction: number) =>
        reportProgress(fraction * STAGING_FRACTION),
    };

    try {
      const contents = await dispatch(
        'alarmId' in source
          ? stageAlarm(source.alarmId, staging)
          : stageUnsentRecording(source.unsentRecording, staging),
      );
      await writeMetadata(extra, contents, staging.directory);
      reportProgress(STAGING_FRACTION);

      const archivePath = `${workDirectory}/bavn-alarm-${formatFileTimestamp(contents.alarm.startedAt)}.zip`;
      await files.zipDirectory(staging.directory, archivePath, fraction =>
        onProgress(STAGING_FRACTION + fraction * (1 - STAGING_FRACTION)),
      );
      await files.remove(staging.directory);
      reportProgress(1);
      await files.share(archivePath, 'application/zip');
    } catch (error) {
      removeWorkDirectory();
      if (!signal.aborted && toRequestFailure(error).code === 'internal') {
        extra.ports.crashReporter.reportError(error);
      }
      throw error;
    }
    setTimeout(removeWorkDirectory, ARCHIVE_LIFETIME_MS);
  };
}
