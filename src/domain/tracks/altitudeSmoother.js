import {computeSmoothingWeight} from './smoothing';

const SMOOTHING_DISTANCE_M = 40;
// GPS altitude drifts by several meters over minutes, which no smoothing removes.
const MIN_REVERSAL_M = 12;

/**
 * Returns a function that takes each altitude, with the distance traveled since the previous one,
 * and returns the filtered altitude.
 *
 * An alpha-beta filter over distance follows a steady slope without lag. Its output is then held
 * at each summit and valley until the altitude has reversed by `MIN_REVERSAL_M`.
 */
export function createAltitudeSmoother() {
  let levelM = null;
  let gradient = 0;
  let outputM = null;
  let direction = 0;

  return function smoothAltitude(altM, stepM) {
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
    const changeM = levelM - outputM;
    if (Math.sign(changeM) === direction || Math.abs(changeM) >= MIN_REVERSAL_M) {
      direction = Math.sign(changeM);
      outputM = levelM;
    }
    return outputM;
  };
}
