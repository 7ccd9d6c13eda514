import {
  deleteSavedRunRow,
  listSavedRuns,
  markDownloadPending,
} from '../database/savedRunRepository';

export const SAVED_RUNS_DIRECTORY = 'saved-runs';

/** Deletes pictures and a pack that no row refers to. Never rejects: the next launch retries. */
export async function deleteStoredData({files, offlineMaps}, {directory, packId}) {
  await Promise.allSettled([
    files.remove(`${files.documentsDirectory}/${directory}`),
    packId && offlineMaps.deletePack(packId),
  ]);
}

/**
 * Makes the rows, packs and pictures agree after a killed process. A run whose pack is gone becomes
 * an interrupted download. Call it while no download is running.
 */
export async function reconcileSavedRuns({database, files, offlineMaps}) {
  const [savedRuns, packIds, directoryNames] = await Promise.all([
    listSavedRuns(database),
    offlineMaps.listPackIds(),
    files.listDirectory(`${files.documentsDirectory}/${SAVED_RUNS_DIRECTORY}`),
  ]);

  const completeRuns = savedRuns.filter(({packId}) => packIds.includes(packId));
  for (const {runId} of savedRuns.filter(savedRun => !completeRuns.includes(savedRun))) {
    await deleteSavedRunRow(database, runId);
    await markDownloadPending(database, runId);
  }

  const unusedPackIds = packIds.filter(id => !completeRuns.some(({packId}) => packId === id));
  const unusedDirectories = directoryNames
    .map(name => `${SAVED_RUNS_DIRECTORY}/${name}`)
    .filter(path => !completeRuns.some(({directory}) => directory === path));
  await Promise.all([
    ...unusedPackIds.map(packId => offlineMaps.deletePack(packId)),
    ...unusedDirectories.map(directory => files.remove(`${files.documentsDirectory}/${directory}`)),
  ]);
}
