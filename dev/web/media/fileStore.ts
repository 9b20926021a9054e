import type { Ports } from '@bavn/app/src/ports';
import type { FileStore, FileTransferRequest } from '@bavn/app/src/ports/files';
import { type Zippable, zipSync } from 'fflate';
import type { PrivateDirectory } from './privateDirectory';

async function readTree(
  directory: PrivateDirectory,
  path: string,
): Promise<Zippable> {
  const tree: Zippable = {};
  for (const { kind, name } of await directory.listEntries(path)) {
    if (kind === 'directory') {
      tree[name] = await readTree(directory, `${path}/${name}`);
    } else {
      const file = await directory.readFile(`${path}/${name}`);
      tree[name] = new Uint8Array(await file.arrayBuffer());
    }
  }
  return tree;
}

async function downloadToComputer(file: File, type: string): Promise<void> {
  const link = document.createElement('a');
  // A copy, since the app may remove the file before the browser has read it.
  link.href = URL.createObjectURL(
    new Blob([await file.arrayBuffer()], { type }),
  );
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Transfers go through `network`, so they obey flight mode. Sharing a file downloads it. */
export function createFileStore(
  directory: PrivateDirectory,
  { network, externalApps }: Pick<Ports, 'network' | 'externalApps'>,
): FileStore {
  function sendTransfer(
    { url, headers, timeoutMs }: FileTransferRequest,
    init?: RequestInit,
  ) {
    return network.fetch(
      new Request(url, {
        ...init,
        headers,
        signal: AbortSignal.timeout(timeoutMs),
      }),
    );
  }

  return {
    writeText: (path, text) => directory.writeFile(path, text),
    remove: path => directory.removeEntry(path),
    async copy(sourcePath, targetPath) {
      await directory.writeFile(
        targetPath,
        await directory.readFile(sourcePath),
      );
    },
    async listFiles(path) {
      const entries = await directory.listEntries(path);
      return entries.map(({ name }) => name);
    },
    async computeSha256(path) {
      const file = await directory.readFile(path);
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await file.arrayBuffer(),
      );
      return Array.from(new Uint8Array(digest), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
    async zipDirectory(path, archivePath, onProgress) {
      const archive = zipSync(await readTree(directory, path), { level: 0 });
      await directory.writeFile(archivePath, new Blob([archive]));
      onProgress(1);
    },
    async share(path, mimeType) {
      const file = await directory.readFile(path);
      await downloadToComputer(file, mimeType);
      await externalApps.shareText(file.name);
    },
    async upload(request) {
      const body = await directory.readFile(request.path);
      const response = await sendTransfer(request, { method: 'PUT', body });
      return { status: response.status, body: await response.text() };
    },
    async download(request) {
      const response = await sendTransfer(request);
      await directory.writeFile(request.path, await response.blob());
      return { status: response.status };
    },
  };
}
