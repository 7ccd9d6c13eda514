// Five columns per row, and at most 999 parameters per statement.
const ROWS_PER_INSERT = 199;

/** Returns the `{etag, bounds}` of the cached peak list, or null if none is cached. */
export async function readPeakMeta(database) {
  const [row] = await database.executeQuery('SELECT etag, bounds_json FROM peak_meta');
  return row ? {etag: row.etag, bounds: JSON.parse(row.bounds_json)} : null;
}

/** Returns the cached peaks inside `[west, south, east, north]`. */
export function readPeaksInBounds(database, [west, south, east, north]) {
  return database.executeQuery(
    `SELECT id, name, lat, lon, alt_m AS altM FROM peaks
      WHERE lat BETWEEN ? AND ? AND lon BETWEEN ? AND ?`,
    [south, north, west, east],
  );
}

/** Replaces the cached peak list in one transaction. */
export function replacePeaks(database, {etag, bounds}, peaks) {
  const inserts = [];
  for (let index = 0; index < peaks.length; index += ROWS_PER_INSERT) {
    const rows = peaks.slice(index, index + ROWS_PER_INSERT);
    const placeholders = rows.map(() => '(?, ?, ?, ?, ?)').join(', ');
    inserts.push({
      sql: `INSERT INTO peaks (id, name, lat, lon, alt_m) VALUES ${placeholders}`,
      params: rows.flatMap(peak => [peak.id, peak.name, peak.lat, peak.lon, peak.altM]),
    });
  }
  return database.executeBatch([
    {sql: 'DELETE FROM peaks'},
    ...inserts,
    {
      sql: 'INSERT OR REPLACE INTO peak_meta (id, etag, bounds_json) VALUES (1, ?, ?)',
      params: [etag, JSON.stringify(bounds)],
    },
  ]);
}
