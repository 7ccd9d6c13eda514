import {MANIFEST_FILE_NAME, parseManifest} from '../../domain/backup/backupManifest';
import {RefusedFileError} from '../../domain/RefusedFileError';

// GPX compresses by about 10 to 1, and photos not at all.
const MAX_COMPRESSION_RATIO = 100;
const MAX_TEXT_FILE_BYTES = 64 * 1024 * 1024;

function rethrowAs(reason) {
  return error => {
    throw new RefusedFileError(reason, `The archive is unreadable: ${error.message}`, {
      cause: error,
    });
  };
}

async function extractArchive({archive, files}, zipPath, directory) {
  const uncompressedBytes = await archive
    .getUncompressedSize(zipPath)
    .catch(rethrowAs('notBackup'));
  const maxBytes = MAX_COMPRESSION_RATIO * (await files.getSize(zipPath));
  if (uncompressedBytes > maxBytes) {
    const message = `The archive expands to ${uncompressedBytes} bytes; the limit is ${maxBytes}.`;
    throw new RefusedFileError('damagedBackup', message);
  }
  // The library reports a damaged entry and a full disk alike.
  await archive.extractZip(zipPath, directory).catch(rethrowAs('notUnpacked'));
}

async function assertFile(files, path, isValidSize) {
  if (!(await files.exists(path)) || !isValidSize(await files.getSize(path))) {
    throw new RefusedFileError('damagedBackup', `${path} is missing or has an invalid size.`);
  }
}

const isValidTextSize = sizeBytes => sizeBytes <= MAX_TEXT_FILE_BYTES;

/**
 * Extracts a backup into `directory` and returns its parsed manifest, whose files all exist.
 * Rejects with a `RefusedFileError` otherwise.
 */
export async function extractBackup(services, zipPath, directory) {
  const {files} = services;
  await extractArchive(services, zipPath, directory);

  const manifestPath = `${directory}/${MANIFEST_FILE_NAME}`;
  if (!(await files.exists(manifestPath))) {
    throw new RefusedFileError('notBackup', `The archive has no ${MANIFEST_FILE_NAME}.`);
  }
  await assertFile(files, manifestPath, isValidTextSize);
  const manifest = parseManifest(await files.readText(manifestPath));

  for (const entry of manifest.tracks) {
    await assertFile(files, `${directory}/${entry.path}`, isValidTextSize);
    for (const photo of entry.photos) {
      await assertFile(files, `${directory}/${photo.path}`, size => size === photo.sizeBytes);
    }
  }
  return manifest;
}
