import {computeDistanceM} from '../geo/distance';

const MAX_TRAILHEAD_DISTANCE_M = 500;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;
const MORNING_START_HOUR = 5;

/** Returns 'morning', 'afternoon' or 'evening', in local time. */
export function getDayPart(timeMs) {
  const hour = new Date(timeMs).getHours();
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) {
    return 'evening';
  }
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}

/** Returns the linked run, else the run at whose trailhead the track starts or ends, else null. */
export function findRunOfTrack(runs, runId, points) {
  const linkedRun = runs.find(run => run.id === runId);
  if (linkedRun || points.length === 0) {
    return linkedRun ?? null;
  }
  const ends = [points[0], points[points.length - 1]];
  const [nearest] = runs
    .map(run => ({run, distanceM: Math.min(...ends.map(end => computeDistanceM(end, run.start)))}))
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearest?.distanceM <= MAX_TRAILHEAD_DISTANCE_M ? nearest.run : null;
}
