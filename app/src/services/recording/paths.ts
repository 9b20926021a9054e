export const RECORDINGS_DIRECTORY = 'recordings';
export const ARCHIVES_DIRECTORY = 'archives';

export function getRecordingDirectory(localId: string): string {
  return `${RECORDINGS_DIRECTORY}/${localId}`;
}
