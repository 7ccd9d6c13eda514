import {BEST_SPEED, getUncompressedSize, unzip, zip} from 'react-native-zip-archive';

import {files} from './files';

async function createZip(sourceDirectory, zipPath) {
  // Android adds to an existing archive.
  await files.remove(zipPath);
  // Most of a backup is JPEG data, which a higher level does not shrink.
  await zip(sourceDirectory, zipPath, BEST_SPEED);
}

/** On both platforms the library checks each entry's path and CRC, and skips symbolic links. */
async function extractZip(zipPath, targetDirectory) {
  await unzip(zipPath, targetDirectory);
}

/** @type {import('../services/contracts').Archive} */
export const archive = {
  createZip,
  extractZip,
  getUncompressedSize: zipPath => getUncompressedSize(zipPath),
};
