import {createTrackSummarizer} from '../../domain/tracks/summarizeTrack';
import {buildInsertPointStatements} from '../database/trackPointRepository';
import {
  buildInsertTrackStatement,
  buildUpdateTrackStatement,
  updateTrack,
} from '../database/trackRepository';
import {purgeStagedTrack} from './trackDeletion';

const POINTS_PER_BATCH = 2000;

/** Stores a track and its points in short batches, hidden until `publishAtomically` ends. */
export async function stageTrack(database, track, points, reportProgress) {
  await database.executeBatch([buildInsertTrackStatement({...track, state: 'staged'})]);
  const summarizer = createTrackSummarizer(points);
  for (let firstSeq = 0; firstSeq < points.length; firstSeq += POINTS_PER_BATCH) {
    const batchPoints = points.slice(firstSeq, firstSeq + POINTS_PER_BATCH);
    summarizer.advanceTo(firstSeq + batchPoints.length);
    await database.executeBatch(buildInsertPointStatements(track.id, batchPoints, firstSeq));
    await reportProgress((firstSeq + batchPoints.length) / points.length);
  }
  await updateTrack(database, track.id, summarizer.finishSummary());
}

/**
 * Runs `stageTracks`, which stages the tracks of `trackIds`, and then shows all of them in one
 * transaction with `otherStatements`. If a step fails, none of them remains.
 */
export async function publishAtomically(services, trackIds, stageTracks, otherStatements = []) {
  try {
    await stageTracks();
    await services.database.executeBatch([
      ...trackIds.map(trackId => buildUpdateTrackStatement(trackId, {state: 'finished'})),
      ...otherStatements,
    ]);
  } catch (error) {
    // A track that cannot be purged now stays hidden, and the next launch purges it.
    await Promise.allSettled(trackIds.map(trackId => purgeStagedTrack(services, trackId)));
    throw error;
  }
}
