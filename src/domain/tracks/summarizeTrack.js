import {analyzeActivities} from './activities';
import {sumField} from './trackIntervals';
import {computeTrackShape} from './trackShape';
import {computeTrackStats} from './trackStats';

/** Returns every stored figure that derives from a track's points. */
export function summarizeTrack(points) {
  const {descents, liftCount} = analyzeActivities(points);
  return {
    ...computeTrackStats(points),
    rideCount: descents.length,
    liftCount,
    rideDistanceM: sumField(descents, 'distanceM'),
    rideDropM: sumField(descents, 'dropM'),
    shape: computeTrackShape(points),
  };
}
