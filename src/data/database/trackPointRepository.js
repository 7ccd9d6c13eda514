// The phone's SQLite bridge has a high cost per row, so points are stored in chunks. A chunk is a
// sequence of JSON arrays, each preceded by a comma, which lets SQL append by concatenation.
const POINTS_PER_CHUNK = 200;

function encodePoints(points) {
  const rows = points.map(point => [
    point.lat,
    point.lon,
    point.altM,
    point.accuracyM,
    point.timeMs,
    point.segmentIndex,
  ]);
  return `,${JSON.stringify(rows).slice(1, -1)}`;
}

function decodePoints(text) {
  return JSON.parse(`[${text.slice(1)}]`).map(row => ({
    lat: row[0],
    lon: row[1],
    altM: row[2],
    accuracyM: row[3],
    timeMs: row[4],
    segmentIndex: row[5],
  }));
}

/** Returns the statements that append `points` to a track that has `firstSeq` points. */
export function buildInsertPointStatements(trackId, points, firstSeq = 0) {
  const statements = [];
  let index = 0;
  while (index < points.length) {
    const chunkIndex = Math.floor((firstSeq + index) / POINTS_PER_CHUNK);
    const chunkOffset = (firstSeq + index) % POINTS_PER_CHUNK;
    const chunkPoints = points.slice(index, index + POINTS_PER_CHUNK - chunkOffset);
    statements.push({
      sql:
        chunkOffset === 0
          ? 'INSERT INTO track_point_chunks (points, track_id, chunk_index) VALUES (?, ?, ?)'
          : 'UPDATE track_point_chunks SET points = points || ? WHERE track_id = ? AND chunk_index = ?',
      params: [encodePoints(chunkPoints), trackId, chunkIndex],
    });
    index += chunkPoints.length;
  }
  return statements;
}

/** @returns {Promise<import('../../domain/tracks/trackStats').TrackPoint[]>} In order. */
export async function listTrackPoints(database, trackId) {
  const chunks = await database.executeQuery(
    'SELECT points FROM track_point_chunks WHERE track_id = ? ORDER BY chunk_index',
    [trackId],
  );
  return chunks.flatMap(chunk => decodePoints(chunk.points));
}
