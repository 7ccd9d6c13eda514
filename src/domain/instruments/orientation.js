import {clamp} from '../clamp';
import {computeTurnDeg, normalizeAngleDeg, toDegrees} from '../geo/angles';
import {estimateHeadingAccuracyDeg} from './headingAccuracy';
import {computeCrossProduct, interpolateVectors, normalizeVector} from './vectors';

const SMOOTHING_TIME_CONSTANT_MS = 150;

// Between these tilts of the screen, the heading moves from the top edge to the camera axis.
const MAX_FLAT_TILT_DEG = 45;
const MIN_UPRIGHT_TILT_DEG = 58;

/**
 * @typedef {object} Orientation
 * @property {number} headingDeg Of the top edge when flat, and of the back camera when upright.
 * @property {number} accuracyDeg
 * @property {boolean} isTrueNorth False without a geomagnetic model: headings are then magnetic.
 * @property {CameraPose} cameraPose
 *
 * @typedef {object} CameraPose
 * @property {number} headingDeg
 * @property {number} pitchDeg Positive above the horizon.
 * @property {number} rollDeg Positive when the phone is turned clockwise, as the user sees it.
 */

/**
 * Low-pass filters the vectors of an orientation sample. Vectors, unlike angles, have no
 * discontinuity at north. `previous` is the last result, or null for the first sample.
 */
export function smoothOrientationSample(previous, sample) {
  if (previous === null || sample.timestampMs <= previous.timestampMs) {
    return sample;
  }
  const elapsedMs = sample.timestampMs - previous.timestampMs;
  const fraction = 1 - Math.exp(-elapsedMs / SMOOTHING_TIME_CONSTANT_MS);
  return {
    ...sample,
    up: interpolateVectors(previous.up, sample.up, fraction),
    magneticFieldUt: interpolateVectors(previous.magneticFieldUt, sample.magneticFieldUt, fraction),
  };
}

/**
 * Computes the tilt-compensated orientation of the phone.
 *
 * @param {import('../../services/contracts').OrientationSample} sample
 * @param {import('./geomagneticModel').GeomagneticModel|null} model Null without a position.
 * @returns {Orientation|null} Null if the sample's vectors do not define a direction.
 */
export function computeOrientation(sample, model) {
  const up = normalizeVector(sample.up);
  const east = up && normalizeVector(computeCrossProduct(sample.magneticFieldUt, up));
  if (east === null) {
    return null;
  }
  const north = computeCrossProduct(up, east);

  const declinationDeg = model?.declinationDeg ?? 0;
  const topEdgeHeadingDeg = toDegrees(Math.atan2(east.y, north.y)) + declinationDeg;
  const cameraHeadingDeg = toDegrees(Math.atan2(-east.z, -north.z)) + declinationDeg;

  const tiltDeg = toDegrees(Math.acos(clamp(up.z, -1, 1)));
  const blendRangeDeg = MIN_UPRIGHT_TILT_DEG - MAX_FLAT_TILT_DEG;
  const cameraWeight = clamp((tiltDeg - MAX_FLAT_TILT_DEG) / blendRangeDeg, 0, 1);
  const blendTurnDeg = cameraWeight * computeTurnDeg(topEdgeHeadingDeg, cameraHeadingDeg);

  return {
    headingDeg: normalizeAngleDeg(topEdgeHeadingDeg + blendTurnDeg),
    accuracyDeg: estimateHeadingAccuracyDeg(sample, model),
    isTrueNorth: model !== null,
    cameraPose: {
      headingDeg: normalizeAngleDeg(cameraHeadingDeg),
      pitchDeg: tiltDeg - 90,
      rollDeg: toDegrees(Math.atan2(-up.x, up.y)),
    },
  };
}
