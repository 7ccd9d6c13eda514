export const peakSchema = [
  `CREATE TABLE peak_meta (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    etag TEXT,
    bounds_json TEXT NOT NULL
  )`,
  `CREATE TABLE peaks (
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt_m INTEGER NOT NULL
  )`,
  'CREATE INDEX peaks_by_position ON peaks (lat, lon)',
];
