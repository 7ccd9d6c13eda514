import {computeSmoothingWeight} from './smoothing';

const SMOOTHING_DISTANCE_M = 40;
// GPS altitude drifts over minutes, which on foot looks like a hill and no smoothing removes.
const MIN_WALKING_REVERSAL_M = 26;
// A ride is faster than the drift, and the climb after it is real.
const MIN_RIDING_REVERSAL_M = 12;
const MIN_RIDING_SPEED_MPS = 2.5;
const RIDING_RANGE_M = 200;

/**
 * Returns a function that takes each altitude, with the distance traveled since the previous one
 * and the speed, and returns the filtered altitude.
 *
 * An alpha-beta filter over distance follows a steady slope without lag. Its output is then held
 * at each summit and valley until the altitude has reversed by a minimum, which is lower during
 * a ride and for `RIDING_RANGE_M` after it.
 */
export function createAltitudeSmoother() {
  let levelM = null;
  let gradient = 0;
  let outputM = null;
  let direction = 0;
  let distanceSinceRideM = Infinity;

  return function smoothAltitude(altM, stepM, speedMps) {
    if (levelM === null) {
      levelM = altM;
      outputM = altM;
    }
    if (stepM > 0) {
      const weight = computeSmoothingWeight(stepM, SMOOTHING_DISTANCE_M);
      const predictedM = levelM + gradient * stepM;
      const residualM = altM - predictedM;
      levelM = predictedM + weight * (2 - weight) * residualM;
      gradient += (weight ** 2 * residualM) / stepM;
    }
    distanceSinceRideM = speedMps >= MIN_RIDING_SPEED_MPS ? 0 : distanceSinceRideM + stepM;
    const minReversalM =
      distanceSinceRideM < RIDING_RANGE_M ? MIN_RIDING_REVERSAL_M : MIN_WALKING_REVERSAL_M;
    const changeM = levelM - outputM;
    if (Math.sign(changeM) === direction || Math.abs(changeM) >= minReversalM) {
      direction = Math.sign(changeM);
      outputM = levelM;
    }
    return outputM;
  };
}
