/** Splits a run into the summary that lists need and the detail that one screen needs. */
function splitRun({geometry, horizons, description, descriptionTranslations, ...summary}) {
  return {summary, detail: {geometry, horizons, description, descriptionTranslations}};
}

/** Returns `{version, etag, fetchedAt, region}`, or null if no catalog is cached. */
export async function readCatalogMeta(database) {
  const [row] = await database.executeQuery('SELECT * FROM catalog_meta');
  if (!row) {
    return null;
  }
  return {
    version: row.version,
    etag: row.etag,
    fetchedAt: row.fetched_at,
    region: JSON.parse(row.region_json),
  };
}

export async function readRunSummaries(database) {
  const rows = await database.executeQuery('SELECT summary_json FROM runs');
  return rows.map(row => JSON.parse(row.summary_json));
}

/** Returns the whole run, or null if the catalog does not hold `runId`. */
export async function readRun(database, runId) {
  const [row] = await database.executeQuery('SELECT * FROM runs WHERE id = ?', [runId]);
  return row ? {...JSON.parse(row.summary_json), ...JSON.parse(row.detail_json)} : null;
}

/** Replaces the cached catalog in one transaction. */
export function replaceCatalog(database, meta, runs) {
  const runInserts = runs.map(splitRun).map(({summary, detail}) => ({
    sql: 'INSERT INTO runs (id, summary_json, detail_json) VALUES (?, ?, ?)',
    params: [summary.id, JSON.stringify(summary), JSON.stringify(detail)],
  }));
  return database.executeBatch([
    {sql: 'DELETE FROM runs'},
    ...runInserts,
    {
      sql: `INSERT OR REPLACE INTO catalog_meta (id, version, etag, fetched_at, region_json)
        VALUES (1, ?, ?, ?, ?)`,
      params: [meta.version, meta.etag, meta.fetchedAt, JSON.stringify(meta.region)],
    },
  ]);
}

export function updateCatalogFetchedAt(database, fetchedAt) {
  return database.executeBatch([
    {sql: 'UPDATE catalog_meta SET fetched_at = ?', params: [fetchedAt]},
  ]);
}
