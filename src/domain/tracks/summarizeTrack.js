import {classifyIntervals} from './activities';
import {createIntervalSplitter, sumField} from './trackIntervals';
import {computeTrackShape} from './trackShape';
import {accumulateStats, addPointToStats, readTrackStats} from './trackStats';

/**
 * Computes `summarizeTrack` in steps, so that a caller can yield between them. `advanceTo` processes
 * the points before `endIndex`, and `finishSummary` processes the rest and returns the summary.
 */
export function createTrackSummarizer(points) {
  const accumulator = accumulateStats([]);
  const splitter = createIntervalSplitter(points);

  function advanceTo(endIndex) {
    for (let index = accumulator.pointCount; index < endIndex; index += 1) {
      addPointToStats(accumulator, points[index]);
      splitter.addIndex(index);
    }
  }

  function finishSummary() {
    advanceTo(points.length);
    const {descents, liftCount} = classifyIntervals(points, splitter.finishIntervals());
    return {
      ...readTrackStats(accumulator),
      rideCount: descents.length,
      liftCount,
      rideDistanceM: sumField(descents, 'distanceM'),
      rideDropM: sumField(descents, 'dropM'),
      shape: computeTrackShape(points),
    };
  }

  return {advanceTo, finishSummary};
}

/** Returns every stored figure that derives from `points`. */
export function summarizeTrack(points) {
  return createTrackSummarizer(points).finishSummary();
}
