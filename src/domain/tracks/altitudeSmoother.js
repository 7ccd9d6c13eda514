import {computeSmoothingWeight} from './smoothing';

const WALKING_SMOOTHING_DISTANCE_M = 40;
// A short ride would otherwise end before the filter has caught up.
const RIDING_SMOOTHING_DISTANCE_M = 20;
// GPS altitude drifts over minutes, which on foot looks like a hill and no smoothing removes.
const MIN_WALKING_REVERSAL_M = 26;
// A ride is faster than the drift, and the climb after it is real.
const MIN_RIDING_REVERSAL_M = 12;
const MIN_RIDING_SPEED_MPS = 2.5;
const RANGE_AFTER_RIDE_M = 200;
// The lower minimum also applies at first, so that a short, steep climb between two pauses counts.
const RANGE_AFTER_START_M = 120;

/**
 * Returns a function that takes each altitude, with the distance traveled since the previous one
 * and the speed, and returns the filtered altitude.
 *
 * An alpha-beta filter over distance follows a steady slope without lag. Its output is then held
 * at each summit and valley until the altitude has reversed by a minimum, which is lower during
 * a ride and for `RANGE_AFTER_RIDE_M` after it.
 */
export function createAltitudeSmoother() {
  let levelM = null;
  let gradient = 0;
  let outputM = null;
  let direction = 0;
  let remainingRangeM = RANGE_AFTER_START_M;

  return function smoothAltitude(altM, stepM, speedMps) {
    if (levelM === null) {
      levelM = altM;
      outputM = altM;
    }
    const isRiding = speedMps >= MIN_RIDING_SPEED_MPS;
    if (stepM > 0) {
      const scaleM = isRiding ? RIDING_SMOOTHING_DISTANCE_M : WALKING_SMOOTHING_DISTANCE_M;
      const weight = computeSmoothingWeight(stepM, scaleM);
      const predictedM = levelM + gradient * stepM;
      const residualM = altM - predictedM;
      levelM = predictedM + weight * (2 - weight) * residualM;
      gradient += (weight ** 2 * residualM) / stepM;
    }
    remainingRangeM = isRiding ? RANGE_AFTER_RIDE_M : remainingRangeM - stepM;
    const minReversalM = remainingRangeM > 0 ? MIN_RIDING_REVERSAL_M : MIN_WALKING_REVERSAL_M;
    const changeM = levelM - outputM;
    if (Math.sign(changeM) === direction || Math.abs(changeM) >= minReversalM) {
      direction = Math.sign(changeM);
      outputM = levelM;
    }
    return outputM;
  };
}
