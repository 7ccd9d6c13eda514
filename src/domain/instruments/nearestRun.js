import {computeDistanceM} from '../geo/distance';
import {createRunRoute} from '../navigation/route';
import {projectOntoRoute} from '../navigation/routeProjection';

// A curated trailhead can lie this far from the line, such as at the valley station of a lift.
const MAX_TRAILHEAD_OFFSET_M = 3000;

/**
 * Finds the run whose line or trailhead is nearest. The nearest trailhead alone would name the
 * wrong run for a rider at the top. Only runs that can still be the nearest are loaded.
 *
 * @param {object[]} summaries
 * @param {{lat: number, lon: number}} position
 * @param {(runId: string) => Promise<object|null>} loadRun Resolves with the run and its geometry.
 * @returns {Promise<{run: object, distanceM: number}|null>} Null without runs.
 */
export async function findNearestRun(summaries, position, loadRun) {
  const candidates = summaries
    .map(summary => {
      const trailheadDistanceM = computeDistanceM(position, summary.start);
      const minDistanceM = trailheadDistanceM - summary.lengthKm * 1000 - MAX_TRAILHEAD_OFFSET_M;
      return {summary, trailheadDistanceM, minDistanceM};
    })
    .sort((first, second) => first.minDistanceM - second.minDistanceM);

  let nearest = null;
  for (const {summary, trailheadDistanceM, minDistanceM} of candidates) {
    if (nearest !== null && minDistanceM >= nearest.distanceM) {
      break;
    }
    const run = await loadRun(summary.id);
    const lineDistanceM = run
      ? projectOntoRoute(createRunRoute(run), position, 0).offsetM
      : Infinity;
    const distanceM = Math.min(trailheadDistanceM, lineDistanceM);
    if (nearest === null || distanceM < nearest.distanceM) {
      nearest = {run: summary, distanceM};
    }
  }
  return nearest;
}
