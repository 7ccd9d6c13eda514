import {v4 as createUuid} from 'uuid';

/** Returns the directory of every file that is removed at the next launch. */
export function getScratchDirectory(files) {
  return `${files.cachesDirectory}/scratch`;
}

/** Returns the directory of a track's attachments, which a mail app reads after the hand-off. */
export function getExportDirectory(files, trackId) {
  return `${getScratchDirectory(files)}/export-${trackId}`;
}

/** Runs `task` with a new empty directory, which is removed afterwards. */
export async function withWorkDirectory(files, task) {
  const directory = `${getScratchDirectory(files)}/work-${createUuid()}`;
  await files.makeDirectory(directory);
  try {
    return await task(directory);
  } finally {
    await files.remove(directory).catch(() => {
      // The next launch removes it, and the task's own outcome must reach the caller.
    });
  }
}
