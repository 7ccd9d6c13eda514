/**
 * A track in the state `staged` is being imported or deleted, and a photo with `is_staged` is being
 * saved or deleted. No query lists either, and both are purged at launch.
 */
export const trackSchema = [
  `CREATE TABLE tracks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('recorded', 'imported')),
    state TEXT NOT NULL CHECK (state IN ('recording', 'paused', 'finished', 'staged')),
    run_id TEXT,
    fingerprint TEXT,
    created_at_ms INTEGER NOT NULL,
    started_at_ms INTEGER,
    ended_at_ms INTEGER,
    point_count INTEGER NOT NULL DEFAULT 0,
    segment_count INTEGER NOT NULL DEFAULT 0,
    distance_m REAL NOT NULL DEFAULT 0,
    ascent_m REAL,
    descent_m REAL,
    min_alt_m REAL,
    max_alt_m REAL,
    duration_s REAL,
    moving_time_s REAL,
    ride_count INTEGER NOT NULL DEFAULT 0,
    lift_count INTEGER NOT NULL DEFAULT 0,
    ride_distance_m REAL NOT NULL DEFAULT 0,
    ride_drop_m REAL NOT NULL DEFAULT 0,
    shape TEXT NOT NULL DEFAULT ''
  )`,
  'CREATE INDEX tracks_by_fingerprint ON tracks (fingerprint)',
  // Every open track has the source 'recorded', so this index admits only one.
  `CREATE UNIQUE INDEX one_open_track ON tracks (source) WHERE state IN ('recording', 'paused')`,
  `CREATE TABLE track_point_chunks (
    track_id TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    chunk_index INTEGER NOT NULL,
    points TEXT NOT NULL,
    PRIMARY KEY (track_id, chunk_index)
  )`,
  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    track_id TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    file_uri TEXT NOT NULL,
    lat REAL,
    lon REAL,
    taken_at_ms INTEGER NOT NULL,
    is_staged INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX photos_by_track ON photos (track_id)',
];
