import { downloadFile } from '@dr.pogodin/react-native-fs';
import type { FileTransferRequest } from '../../ports/files';
import { prepareOutputFile, toFileUrl } from './privateDirectory';

/**
 * React Native streams a `{uri}` body from disk and times out natively. The
 * file library's uploader has no timeout on Android and resolves on a network
 * failure on iOS. Android requires Content-Type in `request.headers`.
 */
export function uploadFromFile(
  request: FileTransferRequest,
): Promise<{ status: number; body: string }> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open('PUT', request.url);
    xhr.timeout = request.timeoutMs;
    for (const [name, value] of Object.entries(request.headers)) {
      xhr.setRequestHeader(name, value);
    }
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = () => reject(new Error('Upload failed: network error'));
    xhr.ontimeout = () =>
      reject(new Error(`Upload timed out after ${request.timeoutMs} ms`));
    xhr.send({ uri: toFileUrl(request.path) });
  });
}

export async function downloadToFile(
  request: FileTransferRequest,
): Promise<{ status: number }> {
  const toFile = await prepareOutputFile(request.path);
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: request.url,
      toFile,
      headers: request.headers,
      cacheable: false,
      connectionTimeout: request.timeoutMs,
      readTimeout: request.timeoutMs,
      // After a resumable failure, iOS never settles the library's promise.
      resumable: () => reject(new Error('Download failed: connection lost')),
    }).promise.then(
      ({ statusCode }) => resolve({ status: statusCode }),
      reject,
    );
  });
}
