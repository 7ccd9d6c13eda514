import {downloadFile, stopDownload} from '@dr.pogodin/react-native-fs';

import {files} from './files';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../dev/testing/native/fsLibrary').fsLibrary,
);

const IMAGE_URL = 'https://kufe.test/images/a';
const directory = `${files.documentsDirectory}/tracks/1`;
const sourcePath = `${directory}/source.gpx`;
const targetPath = `${directory}/target.gpx`;

beforeEach(async () => {
  await files.remove(directory);
  await files.makeDirectory(directory);
  await files.writeText(sourcePath, 'Füssen');
});

it('appends UTF-8 text', async () => {
  await files.appendText(sourcePath, ' 🛷');

  expect(await files.readText(sourcePath)).toBe('Füssen 🛷');
});

it('returns the size in bytes', async () => {
  expect(await files.getSize(sourcePath)).toBe(7);
});

it.each([
  ['the whole file', undefined, [0x46, 0xc3, 0xbc, 0x73, 0x73, 0x65, 0x6e]],
  ['a range', {offset: 1, length: 2}, [0xc3, 0xbc]],
  ['a range that passes the end', {offset: 6, length: 100}, [0x6e]],
  ['a range at the end', {offset: 7, length: 100}, []],
  ['an empty range', {offset: 0, length: 0}, []],
])('reads the bytes of %s', async (description, range, expectedBytes) => {
  expect([...(await files.readBytes(sourcePath, range))]).toEqual(expectedBytes);
});

it.each(['copyFile', 'moveFile'])('replaces the target of %s', async methodName => {
  await files.writeText(targetPath, 'old');
  await files[methodName](sourcePath, targetPath);

  expect(await files.readText(targetPath)).toBe('Füssen');
});

it('removes a missing path without an error', async () => {
  await expect(files.remove(targetPath)).resolves.toBeUndefined();
});

it('lists the names in a directory', async () => {
  expect(await files.listDirectory(directory)).toEqual(['source.gpx']);
});

it('lists a missing directory as empty', async () => {
  expect(await files.listDirectory(`${directory}/missing`)).toEqual([]);
});

it('percent-encodes a display URI', () => {
  expect(files.getDisplayUri('/photos/100% #1.jpg')).toBe('file:///photos/100%25%20%231.jpg');
});

describe('downloadFile', () => {
  function respondWith(result) {
    downloadFile.mockReturnValue({jobId: 7, promise: Promise.resolve({jobId: 7, ...result})});
  }

  function startPendingDownload(options) {
    downloadFile.mockReturnValue({jobId: 7, promise: new Promise(() => {})});
    return files.downloadFile(IMAGE_URL, targetPath, options);
  }

  it('downloads to the target path', async () => {
    respondWith({statusCode: 200, bytesWritten: 9});
    await files.downloadFile(IMAGE_URL, targetPath);

    expect(downloadFile.mock.lastCall[0]).toMatchObject({fromUrl: IMAGE_URL, toFile: targetPath});
  });

  it.each([404, 200])('rejects status %i with no bytes written', async statusCode => {
    respondWith({statusCode, bytesWritten: 0});

    await expect(files.downloadFile(IMAGE_URL, targetPath)).rejects.toThrow(`${statusCode}`);
  });

  it('removes the partial file of a failed download', async () => {
    await files.writeText(targetPath, 'partial');
    downloadFile.mockReturnValue({jobId: 7, promise: Promise.reject(new Error('timeout'))});

    await expect(files.downloadFile(IMAGE_URL, targetPath)).rejects.toThrow('timeout');
    expect(await files.exists(targetPath)).toBe(false);
  });

  it('rejects when iOS offers to resume an interrupted download', async () => {
    const download = startPendingDownload();
    downloadFile.mock.lastCall[0].resumable({jobId: 7});

    await expect(download).rejects.toThrow('interrupted');
  });

  it('stops the job on abort', async () => {
    const controller = new AbortController();
    const download = startPendingDownload({signal: controller.signal});
    controller.abort();

    await expect(download).rejects.toMatchObject({name: 'AbortError'});
    expect(stopDownload).toHaveBeenCalledWith(7);
  });
});
