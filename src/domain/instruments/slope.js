import {toDegrees, toRadians} from '../geo/angles';
import {computeDotProduct, normalizeVector} from './vectors';

const SMOOTHING_WINDOW_MS = 500;
const SCREEN_NORMAL = {x: 0, y: 0, z: 1};

// A zero corrects a camera bump or a case. One taken on a slope would understate every later reading.
const MAX_ZERO_OFFSET_DEG = 5;

// The gradient grows without bound towards 90°.
const MAX_GRADIENT_ANGLE_DEG = 80;

/** The bands in ascending order. `maxDeg` is the largest displayed angle of each. */
export const SLOPE_BANDS = [
  {name: 'low', maxDeg: 24},
  {name: 'moderate', maxDeg: 29},
  {name: 'steep', maxDeg: 35},
  {name: 'verySteep', maxDeg: 90},
];

/** Returns the accelerometer samples of the smoothing window that ends with `sample`. */
export function appendSlopeSample(samples, sample) {
  const recentSamples = samples.filter(({timestampMs}) => {
    const ageMs = sample.timestampMs - timestampMs;
    return ageMs >= 0 && ageMs < SMOOTHING_WINDOW_MS;
  });
  return [...recentSamples, sample];
}

/** Returns the mean direction of the samples' `up` vectors, or null in free fall. */
export function computeMeanUp(samples) {
  const sum = samples.reduce(
    (total, {up}) => ({x: total.x + up.x, y: total.y + up.y, z: total.z + up.z}),
    {x: 0, y: 0, z: 0},
  );
  return normalizeVector(sum);
}

/**
 * Returns the angle between the phone and the horizontal plane, from 0 to 90.
 *
 * @param {import('./vectors').Vector} up A unit vector.
 * @param {import('./vectors').Vector|null} zero `up` as measured face up on a level surface. It
 *   does not apply face down, where the phone rests on its screen.
 */
export function computeSlopeDeg(up, zero) {
  const normal = zero !== null && up.z > 0 ? zero : SCREEN_NORMAL;
  return toDegrees(Math.acos(Math.min(1, Math.abs(computeDotProduct(up, normal)))));
}

/** Tells whether the unit vector `up` is face up and level enough to become the zero. */
export function isValidZero(up) {
  return up.z > 0 && computeSlopeDeg(up, null) <= MAX_ZERO_OFFSET_DEG;
}

/** Returns the band name of a displayed (whole) angle. */
export function findSlopeBand(slopeDeg) {
  return SLOPE_BANDS.find(band => slopeDeg <= band.maxDeg).name;
}

/** Returns rise over run in percent, or null for a nearly vertical angle. */
export function computeGradientPercent(slopeDeg) {
  return slopeDeg > MAX_GRADIENT_ANGLE_DEG ? null : 100 * Math.tan(toRadians(slopeDeg));
}
