import {clamp} from '../clamp';
import {computeDistanceM} from '../geo/distance';
import {computeSmoothingWeight} from './smoothing';

const SPEED_SMOOTHING_S = 3;
// A change of speed beyond these limits is not noise, and is followed without smoothing.
const MAX_NOISE_DECREASE_MPS = 0.6;
const MAX_NOISE_INCREASE_MPS = 1.5;
const START_SPEED_MPS = 0.35;
const STOP_SPEED_MPS = 0.25;
const DISPLACEMENT_WINDOW_MS = 30_000;
const START_DISPLACEMENT_M = 10;
const STOP_DISPLACEMENT_M = 7;
// A reported speed near zero is overruled only by a displacement that drift cannot explain.
const MIN_DISPLACEMENT_AGAINST_SPEED_M = 25;

/**
 * Returns a function that takes each fix and returns the estimated speed, which is 0 while the
 * device stands still. It trusts the receiver's Doppler speed, and falls back to the displacement
 * over the last half minute.
 */
export function createMotionDetector() {
  let recentFixes = [];
  let smoothedSpeedMps = 0;
  let isMovingBySpeed = false;
  let isMovingByDisplacement = false;

  function getMinDisplacementM(fix) {
    if (fix.speedMps !== null) {
      return MIN_DISPLACEMENT_AGAINST_SPEED_M;
    }
    return isMovingByDisplacement ? STOP_DISPLACEMENT_M : START_DISPLACEMENT_M;
  }

  function measureDisplacementSpeedMps(fix) {
    const minDistanceM = getMinDisplacementM(fix);
    for (let index = recentFixes.length - 1; index >= 0; index -= 1) {
      const earlier = recentFixes[index];
      const distanceM = computeDistanceM(earlier, fix);
      if (distanceM > Math.max(minDistanceM, earlier.accuracyM, fix.accuracyM)) {
        return distanceM / ((fix.timestampMs - earlier.timestampMs) / 1000);
      }
    }
    return 0;
  }

  return function estimateSpeedMps(fix, elapsedS) {
    // Android reports a standstill as an unknown speed.
    const reportedSpeedMps = fix.speedMps ?? 0;
    const weight = computeSmoothingWeight(elapsedS, SPEED_SMOOTHING_S);
    smoothedSpeedMps += weight * (reportedSpeedMps - smoothedSpeedMps);
    smoothedSpeedMps = clamp(
      smoothedSpeedMps,
      reportedSpeedMps - MAX_NOISE_INCREASE_MPS,
      reportedSpeedMps + MAX_NOISE_DECREASE_MPS,
    );
    isMovingBySpeed = smoothedSpeedMps >= (isMovingBySpeed ? STOP_SPEED_MPS : START_SPEED_MPS);

    const speedMps = isMovingBySpeed ? smoothedSpeedMps : measureDisplacementSpeedMps(fix);
    isMovingByDisplacement = !isMovingBySpeed && speedMps > 0;
    const windowStartMs = fix.timestampMs - DISPLACEMENT_WINDOW_MS;
    // While the Doppler speed shows motion, no history is kept, so that a stop takes effect at once.
    recentFixes = isMovingBySpeed
      ? []
      : recentFixes.filter(item => item.timestampMs > windowStartMs);
    recentFixes.push(fix);
    return speedMps;
  };
}
