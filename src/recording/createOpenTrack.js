import {buildInsertPointStatements} from '../data/database/trackPointRepository';
import {buildUpdateTrackStatement} from '../data/database/trackRepository';
import {accumulateStats, addPointToStats, readTrackStats} from '../domain/tracks/trackStats';

/**
 * Holds the open track in memory. Points stay pending until a `commit` succeeds, so that none is
 * lost while the storage is full. Calls of `commit` must not overlap.
 */
export function createOpenTrack(database, {id, name, runId, createdAtMs}, points) {
  const accumulator = accumulateStats(points);
  let committedPointCount = points.length;

  function addPoint(point) {
    points.push(point);
    addPointToStats(accumulator, point);
  }

  /** Writes the pending points, the statistics and `changes` in one transaction. */
  async function commit(changes) {
    const pendingPoints = points.slice(committedPointCount);
    await database.executeBatch([
      ...buildInsertPointStatements(id, pendingPoints, committedPointCount),
      buildUpdateTrackStatement(id, {...readTrackStats(accumulator), ...changes}),
    ]);
    committedPointCount += pendingPoints.length;
  }

  return {
    id,
    points,
    addPoint,
    commit,
    hasPendingPoints: () => committedPointCount < points.length,
    getNextSegmentIndex: () => (accumulator.lastPoint?.segmentIndex ?? -1) + 1,
    getSummary: () => ({id, name, runId, createdAtMs, ...readTrackStats(accumulator)}),
  };
}
