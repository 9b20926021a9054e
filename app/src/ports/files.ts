/** Paths are relative to a private directory that is excluded from backups. */
export interface FileStore {
  writeText(path: string, text: string): Promise<void>;
  /** File names in `directory`; empty when it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Opens the share sheet for the file. */
  share(path: string, mimeType: string): Promise<void>;
  /** PUTs the file. Resolves for any HTTP status; rejects on network failure. */
  upload(
    request: FileTransferRequest,
  ): Promise<{ status: number; body: string }>;
  /** GETs into the file. Resolves for any HTTP status; rejects on network failure. */
  download(
    request: FileTransferRequest,
    onProgress?: (receivedBytes: number) => void,
  ): Promise<{ status: number }>;
}

export interface FileTransferRequest {
  path: string;
  url: string;
  headers: Record<string, string>;
  timeoutMs: number;
}
