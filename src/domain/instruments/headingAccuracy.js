import {toDegrees} from '../geo/angles';
import {computeCrossProduct, computeDotProduct, computeMagnitude, normalizeVector} from './vectors';

const MAX_RELIABLE_ACCURACY_DEG = 30;

const ACCURACY_DEG_BY_CALIBRATION_LEVEL = {high: 8, medium: 18, low: 40, unreliable: 90};
const UNKNOWN_CALIBRATION_ACCURACY_DEG = 18;

// The part of the measured field that the model does not explain could equally point east or west,
// where it would turn the heading by this angle.
function estimateDisturbanceDeg(sample, model) {
  const up = normalizeVector(sample.up);
  const horizontalUt = computeMagnitude(computeCrossProduct(sample.magneticFieldUt, up));
  const downwardUt = -computeDotProduct(sample.magneticFieldUt, up);
  const residualUt = Math.hypot(horizontalUt - model.horizontalUt, downwardUt - model.downwardUt);
  return toDegrees(Math.atan2(residualUt, model.horizontalUt));
}

/** Returns the worse of the platform's accuracy and the error that a disturbed field can cause. */
export function estimateHeadingAccuracyDeg(sample, model) {
  const platformAccuracyDeg =
    sample.headingAccuracyDeg ??
    ACCURACY_DEG_BY_CALIBRATION_LEVEL[sample.calibrationLevel] ??
    UNKNOWN_CALIBRATION_ACCURACY_DEG;
  if (model === null) {
    return platformAccuracyDeg;
  }
  return Math.max(platformAccuracyDeg, estimateDisturbanceDeg(sample, model));
}

/** Tells whether a heading is accurate enough to show without a calibration hint. */
export function isHeadingReliable(accuracyDeg) {
  return accuracyDeg <= MAX_RELIABLE_ACCURACY_DEG;
}
