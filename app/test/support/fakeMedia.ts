import { createHash } from 'node:crypto';

/** Files are strings. A ZIP file is the JSON of its entries. */
export function createFakeFileStore() {
  const contents = new Map<string, string>();
  const listPaths = (directory: string) =>
    [...contents.keys()].filter(path => path.startsWith(`${directory}/`));
  function readFile(path: string) {
    if (!contents.has(path)) {
      throw new Error(`No file at ${path}`);
    }
    return contents.get(path);
  }

  const files = {
    writeText: async (path, text) => void contents.set(path, text),
    copy: async (sourcePath, targetPath) =>
      void contents.set(targetPath, readFile(sourcePath)),
    listFiles: async directory => [
      ...new Set(
        listPaths(directory).map(
          path => path.slice(directory.length + 1).split('/')[0],
        ),
      ),
    ],
    remove: async path =>
      [path, ...listPaths(path)].forEach(match => contents.delete(match)),
    computeSha256: async path =>
      createHash('sha256').update(readFile(path)).digest('hex'),
    async zipDirectory(directory, archivePath) {
      const entries = listPaths(directory).map(path => [
        path.slice(directory.length + 1),
        readFile(path),
      ]);
      contents.set(archivePath, JSON.stringify(Object.fromEntries(entries)));
    },
    share: jest.fn(),
  };
  return { files, contents };
}

/** Writes a chunk at every `chunkDurationMs`, and a partial one when it ends. */
export function createFakeCapture(
  contents: Map<string, string>,
  mimeType: string,
) {
  const capture = {
    isAvailable: true,
    isRunning: false,
    interrupt: () => {},
    async start({ directory, chunkDurationMs, onChunk, onInterrupted }) {
      if (!capture.isAvailable || capture.isRunning) {
        throw new Error('The capture device is busy');
      }
      let startedAtMs = Date.now();
      function finishChunk() {
        const durationMs = Date.now() - startedAtMs;
        const path = `${directory}/${startedAtMs}.${mimeType.split('/')[1]}`;
        if (durationMs > 0) {
          contents.set(path, `${mimeType} from ${startedAtMs}`);
          onChunk({ path, mimeType, startedAtMs, durationMs });
        }
        startedAtMs = Date.now();
      }
      const timer = setInterval(finishChunk, chunkDurationMs);
      async function stop() {
        clearInterval(timer);
        finishChunk();
        capture.isRunning = false;
      }
      capture.isRunning = true;
      capture.interrupt = () => void stop().then(onInterrupted);
      return { stop };
    },
  };
  return capture;
}
