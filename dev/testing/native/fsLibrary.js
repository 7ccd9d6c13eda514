import nodeFs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {Platform} from 'react-native';

// @dr.pogodin/react-native-fs on the real file system, with each platform's own edge cases.
const rootDirectory = nodeFs.mkdtempSync(path.join(os.tmpdir(), 'kufe-fs-'));
afterAll(() => nodeFs.rmSync(rootDirectory, {recursive: true}));

function rejectExistingTargetOnIos(targetPath) {
  if (Platform.OS === 'ios' && nodeFs.existsSync(targetPath)) {
    throw new Error('An item with the same name already exists.');
  }
}

async function read(filePath, length, position, encoding) {
  const bytes = nodeFs.readFileSync(filePath);
  if (Platform.OS === 'android' && position >= bytes.length) {
    throw new Error('bad base-64');
  }
  const readsToEnd = Platform.OS === 'ios' && length === 0;
  return bytes.subarray(position, readsToEnd ? undefined : position + length).toString(encoding);
}

export const fsLibrary = {
  DocumentDirectoryPath: rootDirectory,
  CachesDirectoryPath: rootDirectory,
  exists: async filePath => nodeFs.existsSync(filePath),
  stat: nodeFs.promises.stat,
  read,
  readFile: nodeFs.promises.readFile,
  writeFile: nodeFs.promises.writeFile,
  appendFile: nodeFs.promises.appendFile,
  copyFile: jest.fn(async (sourcePath, targetPath) => {
    rejectExistingTargetOnIos(targetPath);
    nodeFs.copyFileSync(sourcePath, targetPath);
  }),
  async moveFile(sourcePath, targetPath) {
    rejectExistingTargetOnIos(targetPath);
    nodeFs.renameSync(sourcePath, targetPath);
  },
  unlink: filePath => nodeFs.promises.rm(filePath, {recursive: true}),
  mkdir: directory => nodeFs.promises.mkdir(directory, {recursive: true}),
  readdir: nodeFs.promises.readdir,
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
};
