export async function readFavoriteRunIds(database) {
  const rows = await database.executeQuery('SELECT run_id FROM favorites');
  return rows.map(row => row.run_id);
}

export function buildInsertFavoriteStatement(runId) {
  return {sql: 'INSERT OR IGNORE INTO favorites (run_id) VALUES (?)', params: [runId]};
}

export function writeFavorite(database, runId, isFavorite) {
  const statement = isFavorite
    ? buildInsertFavoriteStatement(runId)
    : {sql: 'DELETE FROM favorites WHERE run_id = ?', params: [runId]};
  return database.executeBatch([statement]);
}
