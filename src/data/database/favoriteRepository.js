export async function readFavoriteRunIds(database) {
  const rows = await database.executeQuery('SELECT run_id FROM favorites');
  return rows.map(row => row.run_id);
}

export function writeFavorite(database, runId, isFavorite) {
  const sql = isFavorite
    ? 'INSERT OR IGNORE INTO favorites (run_id) VALUES (?)'
    : 'DELETE FROM favorites WHERE run_id = ?';
  return database.executeBatch([{sql, params: [runId]}]);
}
