import {clamp} from '../clamp';
import {computeTurnDeg} from '../geo/angles';
import {computeDistanceM} from '../geo/distance';
import {createAltitudeSmoother} from './altitudeSmoother';
import {createMotionDetector} from './motionDetector';
import {computeSmoothingWeight} from './smoothing';

// The smoothed position trails the device by about this distance, at any speed.
const SMOOTHING_DISTANCE_M = 4.5;
const MIN_SMOOTHING_S = 0.1;
const MAX_SMOOTHING_S = 10;
// A frozen position follows once the fixes have left this radius, as after a gap in reception.
const MAX_FROZEN_OFFSET_M = 25;

/**
 * Returns a function that takes each valid fix of one segment and returns the filtered
 * `{lat, lon, altM}`. The position is frozen while the device stands still.
 */
export function createPositionSmoother() {
  const estimateSpeedMps = createMotionDetector();
  const smoothAltitude = createAltitudeSmoother();
  let position = null;
  let lastTimestampMs = null;

  function movePosition(fix, speedMps, elapsedS) {
    if (speedMps === 0 && computeDistanceM(position, fix) <= MAX_FROZEN_OFFSET_M + fix.accuracyM) {
      return position;
    }
    const smoothingS = clamp(SMOOTHING_DISTANCE_M / speedMps, MIN_SMOOTHING_S, MAX_SMOOTHING_S);
    const weight = computeSmoothingWeight(elapsedS, smoothingS);
    return {
      lat: position.lat + weight * (fix.lat - position.lat),
      lon: computeTurnDeg(0, position.lon + weight * computeTurnDeg(position.lon, fix.lon)),
    };
  }

  return function smoothPosition(fix) {
    position ??= {lat: fix.lat, lon: fix.lon};
    const elapsedS = (fix.timestampMs - (lastTimestampMs ?? fix.timestampMs)) / 1000;
    const previous = position;
    const speedMps = estimateSpeedMps(fix, elapsedS);
    position = movePosition(fix, speedMps, elapsedS);
    lastTimestampMs = fix.timestampMs;
    const stepM = Math.max(computeDistanceM(previous, position), speedMps * elapsedS);
    const altM = fix.altM === null ? null : smoothAltitude(fix.altM, stepM, speedMps);
    return {...position, altM};
  };
}
