function splitPath(path: string): [directory: string, name: string] {
  const separatorIndex = path.lastIndexOf('/');
  return [path.slice(0, separatorIndex + 1), path.slice(separatorIndex + 1)];
}

function ignoreNotFound(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) {
    throw error;
  }
}

/** One installation's files, in the origin private file system. They outlive a reload. */
export function openPrivateDirectory(installationId: string) {
  async function getDirectory(path: string, options?: { create: boolean }) {
    let directory = await navigator.storage.getDirectory();
    for (const name of [installationId, ...path.split('/').filter(Boolean)]) {
      directory = await directory.getDirectoryHandle(name, options);
    }
    return directory;
  }

  async function getFileHandle(path: string, options?: { create: boolean }) {
    const [directoryPath, name] = splitPath(path);
    const directory = await getDirectory(directoryPath, options);
    return directory.getFileHandle(name, options);
  }

  return {
    async readFile(path: string): Promise<File> {
      const handle = await getFileHandle(path);
      return handle.getFile();
    },
    async writeFile(path: string, contents: Blob | string): Promise<void> {
      const handle = await getFileHandle(path, { create: true });
      const stream = await handle.createWritable();
      await stream.write(contents);
      await stream.close();
    },
    async listEntries(path: string): Promise<FileSystemHandle[]> {
      const directory = await getDirectory(path).catch(ignoreNotFound);
      const entries: FileSystemHandle[] = [];
      for await (const entry of directory?.values() ?? []) {
        entries.push(entry);
      }
      return entries;
    },
    async removeEntry(path: string): Promise<void> {
      const [directoryPath, name] = splitPath(path);
      await getDirectory(directoryPath)
        .then(directory => directory.removeEntry(name, { recursive: true }))
        .catch(ignoreNotFound);
    },
  };
}

export type PrivateDirectory = ReturnType<typeof openPrivateDirectory>;
