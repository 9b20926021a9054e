import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** Android's res/xml/shared_paths.xml names the same directory. */
const ROOT_DIRECTORY_NAME = 'bavn';

export function toAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${ROOT_DIRECTORY_NAME}/${path}`;
}

export function toFileUrl(path: string): string {
  return `file://${encodeURI(toAbsolutePath(path))}`;
}

export async function removePath(path: string): Promise<void> {
  const absolutePath = toAbsolutePath(path);
  try {
    await unlink(absolutePath);
  } catch (error) {
    // The error code for a missing path differs between the platforms.
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}

/** Creates the parent directories, removes any existing file, and returns the absolute path. */
export async function prepareOutputFile(path: string): Promise<string> {
  const absolutePath = toAbsolutePath(path);
  const parentPath = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  await mkdir(parentPath, { NSURLIsExcludedFromBackupKey: true });
  await removePath(path);
  return absolutePath;
}
