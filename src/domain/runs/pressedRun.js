import {computeDistanceM} from '../geo/distance';

// Start points this close together look like one marker at any useful zoom level.
const SHARED_START_DISTANCE_M = 40;

/**
 * Chooses among the runs under a press: the one that starts nearest to `position`. Repeated presses
 * step through the runs that share that start.
 */
export function choosePressedRun(runs, position, selectedRunId) {
  const getDistanceM = run => computeDistanceM(run.start, position);
  const nearestRun = runs.reduce((nearest, run) =>
    getDistanceM(run) < getDistanceM(nearest) ? run : nearest,
  );
  const sharingRuns = runs.filter(
    run => computeDistanceM(run.start, nearestRun.start) <= SHARED_START_DISTANCE_M,
  );
  const selectedIndex = sharingRuns.findIndex(run => run.id === selectedRunId);
  return sharingRuns[(selectedIndex + 1) % sharingRuns.length];
}
