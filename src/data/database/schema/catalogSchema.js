export const catalogSchema = [
  `CREATE TABLE catalog_meta (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    version TEXT NOT NULL,
    etag TEXT,
    fetched_at TEXT NOT NULL,
    region_json TEXT NOT NULL
  )`,
  // summary_json precedes detail_json, so that the list query never reads the geometry's pages.
  `CREATE TABLE runs (
    id TEXT PRIMARY KEY,
    summary_json TEXT NOT NULL,
    detail_json TEXT NOT NULL
  )`,
  // No foreign key: a favorite outlives a catalog refresh.
  'CREATE TABLE favorites (run_id TEXT PRIMARY KEY)',
];
