/**
 * @typedef {object} Photo
 * @property {string} id
 * @property {string} trackId
 * @property {string} fileUri Relative to the documents directory.
 * @property {number|null} lat
 * @property {number|null} lon
 * @property {number} takenAtMs
 */

const SELECT_PHOTOS = `
  SELECT id, track_id AS trackId, file_uri AS fileUri, lat, lon, taken_at_ms AS takenAtMs
  FROM photos`;

/** Returns the directory of a track's photos, relative to the documents directory. */
export function getPhotoDirectory(trackId) {
  return `photos/${trackId}`;
}

export function getPhotoFileUri(trackId, photoId) {
  return `${getPhotoDirectory(trackId)}/${photoId}.jpg`;
}

export function buildInsertPhotoStatement(photo, {isStaged = false} = {}) {
  const {id, trackId, fileUri, lat, lon, takenAtMs} = photo;
  return {
    sql: `INSERT INTO photos (id, track_id, file_uri, lat, lon, taken_at_ms, is_staged)
          VALUES (?, ?, ?, ?, ?, ?, ?)`,
    params: [id, trackId, fileUri, lat, lon, takenAtMs, Number(isStaged)],
  };
}

export function setPhotoStaged(database, photoId, isStaged) {
  return database.executeBatch([
    {sql: 'UPDATE photos SET is_staged = ? WHERE id = ?', params: [Number(isStaged), photoId]},
  ]);
}

export function deletePhotoRow(database, photoId) {
  return database.executeBatch([{sql: 'DELETE FROM photos WHERE id = ?', params: [photoId]}]);
}

/** Returns a track's photos, oldest first. */
export function listPhotos(database, trackId) {
  return database.executeQuery(
    `${SELECT_PHOTOS} WHERE track_id = ? AND is_staged = 0 ORDER BY taken_at_ms, rowid`,
    [trackId],
  );
}

export function listStagedPhotos(database) {
  return database.executeQuery(`${SELECT_PHOTOS} WHERE is_staged = 1`);
}
