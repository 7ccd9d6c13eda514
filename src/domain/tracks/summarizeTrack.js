import {analyzeActivities} from './activities';
import {sumField} from './trackIntervals';
import {computeTrackShape} from './trackShape';
import {computeTrackStats} from './trackStats';

/** Returns every stored figure that derives from `points`. Pass `stats` if they are known. */
export function summarizeTrack(points, stats = computeTrackStats(points)) {
  const {descents, liftCount} = analyzeActivities(points);
  return {
    ...stats,
    rideCount: descents.length,
    liftCount,
    rideDistanceM: sumField(descents, 'distanceM'),
    rideDropM: sumField(descents, 'dropM'),
    shape: computeTrackShape(points),
  };
}
