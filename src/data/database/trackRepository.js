/**
 * @typedef {object} Track The fields below, plus those of `summarizeTrack`.
 * @property {string} id
 * @property {string} name
 * @property {'recorded'|'imported'} source
 * @property {'recording'|'paused'|'finished'|'staged'} state
 * @property {string|null} runId
 * @property {string|null} fingerprint A hash of the points, for detecting duplicates.
 * @property {number} createdAtMs
 * @property {number} photoCount Read-only.
 */

const COLUMNS = {
  id: 'id',
  name: 'name',
  source: 'source',
  state: 'state',
  runId: 'run_id',
  fingerprint: 'fingerprint',
  createdAtMs: 'created_at_ms',
  startedAtMs: 'started_at_ms',
  endedAtMs: 'ended_at_ms',
  pointCount: 'point_count',
  segmentCount: 'segment_count',
  distanceM: 'distance_m',
  ascentM: 'ascent_m',
  descentM: 'descent_m',
  minAltM: 'min_alt_m',
  maxAltM: 'max_alt_m',
  durationS: 'duration_s',
  movingTimeS: 'moving_time_s',
  rideCount: 'ride_count',
  liftCount: 'lift_count',
  rideDistanceM: 'ride_distance_m',
  rideDropM: 'ride_drop_m',
  shape: 'shape',
};

const SELECTED_COLUMNS = Object.entries(COLUMNS).map(([field, column]) => `${column} AS ${field}`);
const SELECT_TRACKS = `
  SELECT ${SELECTED_COLUMNS.join(', ')},
    (SELECT COUNT(*) FROM photos WHERE track_id = tracks.id AND is_staged = 0) AS photoCount
  FROM tracks`;

function toColumnValues(track) {
  const fields = Object.keys(COLUMNS).filter(field => track[field] !== undefined);
  return {columns: fields.map(field => COLUMNS[field]), values: fields.map(field => track[field])};
}

async function findFirstTrack(database, condition, params) {
  const tracks = await database.executeQuery(`${SELECT_TRACKS} WHERE ${condition} LIMIT 1`, params);
  return tracks[0] ?? null;
}

/** `track` needs `id`, `name`, `source`, `state` and `createdAtMs`. */
export function buildInsertTrackStatement(track) {
  const {columns, values} = toColumnValues(track);
  const placeholders = columns.map(() => '?');
  return {
    sql: `INSERT INTO tracks (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
    params: values,
  };
}

/** `changes` holds at least one field of a track. */
export function buildUpdateTrackStatement(trackId, changes) {
  const {columns, values} = toColumnValues(changes);
  const assignments = columns.map(column => `${column} = ?`);
  return {
    sql: `UPDATE tracks SET ${assignments.join(', ')} WHERE id = ?`,
    params: [...values, trackId],
  };
}

export function updateTrack(database, trackId, changes) {
  return database.executeBatch([buildUpdateTrackStatement(trackId, changes)]);
}

/** Deletes the track with its points and photo records, but no file. */
export function deleteTrackRows(database, trackId) {
  return database.executeBatch([{sql: 'DELETE FROM tracks WHERE id = ?', params: [trackId]}]);
}

/** Returns the finished tracks, newest first, without reading any point. */
export function listFinishedTracks(database) {
  return database.executeQuery(
    `${SELECT_TRACKS} WHERE state = 'finished'
     ORDER BY COALESCE(started_at_ms, created_at_ms) DESC, created_at_ms DESC`,
  );
}

export async function listStagedTrackIds(database) {
  const rows = await database.executeQuery(`SELECT id FROM tracks WHERE state = 'staged'`);
  return rows.map(row => row.id);
}

/** Returns null for a missing or staged track. */
export function findTrack(database, trackId) {
  return findFirstTrack(database, `id = ? AND state != 'staged'`, [trackId]);
}

/** Returns the finished track that has this fingerprint, or null. */
export function findTrackByFingerprint(database, fingerprint) {
  return findFirstTrack(database, `fingerprint = ? AND state = 'finished'`, [fingerprint]);
}

/** Returns the track that is recording or paused, or null. */
export function findOpenTrack(database) {
  return findFirstTrack(database, `state IN ('recording', 'paused')`, []);
}
