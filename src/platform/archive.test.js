import {NativeModules} from 'react-native';

import {archive} from './archive';
import {files} from './files';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('../../dev/testing/native/fsLibrary').fsLibrary,
);

const nativeModule = {
  zipFolder: jest.fn(),
  unzip: jest.fn(),
  getUncompressedSize: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

const zipPath = `${files.cachesDirectory}/backup.zip`;

it('zips the contents of a directory at the fastest level', async () => {
  await archive.createZip('/caches/staging', zipPath);

  expect(nativeModule.zipFolder).toHaveBeenCalledWith('/caches/staging', zipPath, 1);
});

it('removes an earlier archive, to which Android would add', async () => {
  await files.writeText(zipPath, 'earlier');
  await archive.createZip('/caches/staging', zipPath);

  expect(await files.exists(zipPath)).toBe(false);
});

it('extracts every entry with UTF-8 names', async () => {
  await archive.extractZip(zipPath, '/caches/restore');

  expect(nativeModule.unzip).toHaveBeenCalledWith(zipPath, '/caches/restore', 'UTF-8', null);
});

it.each(['ERR_UNSAFE_PATH', 'ERR_CORRUPT_ARCHIVE'])('rejects an archive with %s', async code => {
  nativeModule.unzip.mockRejectedValueOnce(Object.assign(new Error('Refused'), {code}));

  await expect(archive.extractZip(zipPath, '/caches/restore')).rejects.toMatchObject({code});
});

it('returns the uncompressed size', async () => {
  nativeModule.getUncompressedSize.mockResolvedValueOnce(2048);

  expect(await archive.getUncompressedSize(zipPath)).toBe(2048);
});
