import {computeDistanceM} from '../geo/distance';
import {createFixValidator} from './fixValidator';
import {createPositionSmoother} from './positionSmoother';

const SAMPLING_DISTANCE_M = 5;
const SAMPLING_INTERVAL_MS = 5000;

// GPX export writes at least this precision, so that an exported track keeps its statistics.
const COORDINATE_DECIMALS = 7;
const LENGTH_DECIMALS = 1;

function roundTo(value, decimalCount) {
  return value === null ? null : Number(value.toFixed(decimalCount));
}

function isSampleDue(lastPoint, point) {
  return (
    lastPoint?.segmentIndex !== point.segmentIndex ||
    point.timeMs - lastPoint.timeMs >= SAMPLING_INTERVAL_MS ||
    computeDistanceM(lastPoint, point) >= SAMPLING_DISTANCE_M
  );
}

/**
 * Turns raw location fixes into track points, from Start or Resume until the next Pause.
 * `addFix(fix)` returns the point to store, or null. `flush()` returns the latest position if
 * sampling has skipped it, or null.
 */
export function createFixFilter({notBeforeMs, firstSegmentIndex}) {
  const validateFix = createFixValidator(notBeforeMs);
  let smoothPosition = createPositionSmoother();
  let segmentIndex = firstSegmentIndex;
  let lastPoint = null;
  let skippedPoint = null;

  function flush() {
    const point = skippedPoint;
    lastPoint = point ?? lastPoint;
    skippedPoint = null;
    return point;
  }

  function addFix(rawFix) {
    const validation = validateFix(rawFix);
    if (validation === null) {
      return null;
    }
    const {fix, isDiscontinuous} = validation;
    if (isDiscontinuous && lastPoint !== null) {
      segmentIndex += 1;
      smoothPosition = createPositionSmoother();
    }
    const {lat, lon, altM} = smoothPosition(fix);
    skippedPoint = {
      lat: roundTo(lat, COORDINATE_DECIMALS),
      lon: roundTo(lon, COORDINATE_DECIMALS),
      altM: roundTo(altM, LENGTH_DECIMALS),
      accuracyM: roundTo(fix.accuracyM, LENGTH_DECIMALS),
      timeMs: Math.round(fix.timestampMs),
      segmentIndex,
    };
    return isSampleDue(lastPoint, skippedPoint) ? flush() : null;
  }

  return {addFix, flush};
}
