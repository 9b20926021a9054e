/**
 * Paths are relative to a private directory that is excluded from backups.
 * A call that writes a file creates its parent directories and replaces it.
 */
export interface FileStore {
  writeText(path: string, text: string): Promise<void>;
  copy(sourcePath: string, targetPath: string): Promise<void>;
  /** Names of the files and directories in `directory`; empty when it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** The file's SHA-256 digest in lowercase hex. */
  computeSha256(path: string): Promise<string>;
  /** Streams the contents of `directory` into an uncompressed ZIP file. */
  zipDirectory(
    directory: string,
    archivePath: string,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
  /** Opens the share sheet for the file. Resolves when it closes, also on dismissal. */
  share(path: string, mimeType: string): Promise<void>;
  /** PUTs the file. Resolves for any HTTP status; rejects on network failure. */
  upload(
    request: FileTransferRequest,
  ): Promise<{ status: number; body: string }>;
  /** GETs into the file. Resolves for any HTTP status; rejects on network failure. */
  download(request: FileTransferRequest): Promise<{ status: number }>;
}

export interface FileTransferRequest {
  path: string;
  url: string;
  headers: Record<string, string>;
  timeoutMs: number;
}
