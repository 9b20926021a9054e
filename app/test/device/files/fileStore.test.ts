import { downloadFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { fileStore } from '../../../src/device/files/fileStore';
import { fileSystem, ROOT, storedFiles } from '../support/fileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../support/fileSystem').fileSystem,
);
jest.mock(
  'react-native-share',
  () => ({ open: jest.fn() }) satisfies Partial<typeof Share>,
);
jest.mock('react-native-zip-archive', () => ({}));

const request = {
  path: 'queue/1.wav',
  url: 'https://bavn.test/alarms/1/recordings/1',
  headers: { 'Content-Type': 'audio/wav' },
  timeoutMs: 30_000,
};

function installXhr() {
  const xhr = {
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    onload: jest.fn(),
    onerror: jest.fn(),
    ontimeout: jest.fn(),
    timeout: 0,
    status: 409,
    responseText: 'conflict',
  } satisfies Partial<XMLHttpRequest>;
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => xhr) });
  return xhr;
}

test('creates parent directories that are excluded from backups', async () => {
  await fileStore.writeText('export/data.json', '{}');

  expect(fileSystem.mkdir).toHaveBeenCalledWith(`${ROOT}/export`, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('copy replaces an existing target', async () => {
  await fileStore.writeText('source', 'new');
  await fileStore.writeText('target', 'old');

  await fileStore.copy('source', 'target');

  expect(storedFiles.get(`${ROOT}/target`)).toBe('new');
});

test('a missing directory lists as empty', async () => {
  expect(await fileStore.listFiles('missing')).toEqual([]);
});

test('removing a missing path succeeds', async () => {
  await expect(fileStore.remove('missing')).resolves.toBeUndefined();
});

test('shares an encoded file URL and tolerates dismissal', async () => {
  await fileStore.share('Bavn alarm.zip', 'application/zip');

  expect(Share.open).toHaveBeenCalledWith({
    url: `file://${ROOT}/Bavn%20alarm.zip`,
    type: 'application/zip',
    failOnCancel: false,
  });
});

test('upload sends the file by URI with a native timeout', () => {
  const xhr = installXhr();

  void fileStore.upload(request);

  expect(xhr.send).toHaveBeenCalledWith({ uri: `file://${ROOT}/queue/1.wav` });
  expect(xhr.timeout).toBe(request.timeoutMs);
});

test('upload resolves for an error status', async () => {
  const xhr = installXhr();
  const upload = fileStore.upload(request);

  xhr.onload();

  expect(await upload).toEqual({ status: 409, body: 'conflict' });
});

test.each(['onerror', 'ontimeout'] as const)(
  'upload rejects after %s',
  async handlerName => {
    const xhr = installXhr();
    const upload = fileStore.upload(request);

    xhr[handlerName]();

    await expect(upload).rejects.toThrow('Upload');
  },
);

test('download rejects after a resumable failure on iOS', async () => {
  jest.mocked(downloadFile).mockImplementation(options => {
    options.resumable?.({ jobId: 1 });
    return { jobId: 1, promise: new Promise(() => undefined) };
  });

  await expect(fileStore.download(request)).rejects.toThrow('connection lost');
});
