/**
 * @typedef {object} SavedRun
 * @property {string} runId
 * @property {string} name Kept for a run that later leaves the catalog.
 * @property {string} tilesetVersion The version in the URLs of the pack's tiles.
 * @property {string} packId
 * @property {import('../../services/mapContracts').Bounds} bounds
 * @property {string} directory Holds the pictures. Relative to the documents directory.
 * @property {Object<string, string>} imagePaths By image URL. Relative to the documents directory.
 * @property {number} sizeBytes
 */

function buildClearPendingStatement(runId) {
  return {sql: 'DELETE FROM pending_downloads WHERE run_id = ?', params: [runId]};
}

/** @returns {Promise<SavedRun[]>} */
export async function listSavedRuns(database) {
  const rows = await database.executeQuery('SELECT saved_run_json FROM saved_runs');
  return rows.map(row => JSON.parse(row.saved_run_json));
}

export async function listPendingRunIds(database) {
  const rows = await database.executeQuery('SELECT run_id FROM pending_downloads');
  return rows.map(row => row.run_id);
}

export function markDownloadPending(database, runId) {
  return database.executeBatch([
    {sql: 'INSERT OR IGNORE INTO pending_downloads (run_id) VALUES (?)', params: [runId]},
  ]);
}

export function clearPendingDownload(database, runId) {
  return database.executeBatch([buildClearPendingStatement(runId)]);
}

/** Publishes a finished download, replacing an earlier one of the same run. */
export function writeSavedRun(database, savedRun) {
  return database.executeBatch([
    {
      sql: 'INSERT OR REPLACE INTO saved_runs (run_id, saved_run_json) VALUES (?, ?)',
      params: [savedRun.runId, JSON.stringify(savedRun)],
    },
    buildClearPendingStatement(savedRun.runId),
  ]);
}

export function deleteSavedRunRow(database, runId) {
  return database.executeBatch([
    {sql: 'DELETE FROM saved_runs WHERE run_id = ?', params: [runId]},
    buildClearPendingStatement(runId),
  ]);
}
