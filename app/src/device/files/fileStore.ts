import {
  copyFile,
  exists,
  hash,
  readdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { NO_COMPRESSION, subscribe, zip } from 'react-native-zip-archive';
import type { FileStore } from '../../ports/files';
import {
  prepareOutputFile,
  removePath,
  toAbsolutePath,
  toFileUrl,
} from './privateDirectory';
import { downloadToFile, uploadFromFile } from './transfers';

export const fileStore: FileStore = {
  async writeText(path, text) {
    await writeFile(await prepareOutputFile(path), text, 'utf8');
  },
  async copy(sourcePath, targetPath) {
    await copyFile(
      toAbsolutePath(sourcePath),
      await prepareOutputFile(targetPath),
    );
  },
  async listFiles(directory) {
    const absolutePath = toAbsolutePath(directory);
    return (await exists(absolutePath)) ? readdir(absolutePath) : [];
  },
  remove: removePath,
  computeSha256: path => hash(toAbsolutePath(path), 'sha256'),
  async zipDirectory(directory, archivePath, onProgress) {
    const targetPath = await prepareOutputFile(archivePath);
    // Events cannot be filtered by archive: iOS leaves their filePath empty.
    const subscription = subscribe(({ progress }) => onProgress(progress));
    try {
      await zip(toAbsolutePath(directory), targetPath, NO_COMPRESSION);
    } finally {
      subscription.remove();
    }
  },
  async share(path, mimeType) {
    await Share.open({
      url: toFileUrl(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
  upload: uploadFromFile,
  download: downloadToFile,
};
