import type * as FileSystem from '@dr.pogodin/react-native-fs';

export const ROOT = '/documents/bavn';
/** File contents by absolute path. */
export const storedFiles = new Map<string, string>();

export const fileSystem = {
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  downloadFile: jest.fn(),
  exists: async path =>
    [...storedFiles.keys()].some(file => `${file}/`.startsWith(`${path}/`)),
  stat: async path =>
    ({ size: storedFiles.get(path)?.length }) as FileSystem.StatResultT,
  async writeFile(path, content) {
    storedFiles.set(path, content);
  },
  async copyFile(sourcePath, targetPath) {
    if (storedFiles.has(targetPath)) {
      throw new Error('EEXIST');
    }
    storedFiles.set(targetPath, storedFiles.get(sourcePath)!);
  },
  async unlink(path) {
    if (!storedFiles.delete(path)) {
      throw new Error('ENOENT');
    }
  },
} satisfies Partial<typeof FileSystem>;
