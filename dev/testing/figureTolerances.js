/** Returns a description of each of a track's figures that is too far from its true value. */
export function listFiguresOutOfTolerance(track, truth) {
  const minAltitudeToleranceM = truth.distanceM === 0 ? 5 : 20;
  const tolerances = {
    distanceM: Math.max(0.03 * truth.distanceM, 25),
    ascentM: Math.max(0.06 * truth.ascentM, minAltitudeToleranceM),
    descentM: Math.max(0.06 * truth.descentM, minAltitudeToleranceM),
    movingTimeS: Math.max(0.03 * truth.movingTimeS, 30),
  };
  return Object.keys(tolerances)
    .filter(field => !(Math.abs(track[field] - truth[field]) <= tolerances[field]))
    .map(field => `${field} is ${track[field]}, expected ${truth[field]} ± ${tolerances[field]}`);
}
