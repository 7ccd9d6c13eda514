import {computeDistanceM} from '../geo/distance';

/**
 * @typedef {object} TrackPoint A point's sequence number is its index in the track.
 * @property {number} lat
 * @property {number} lon
 * @property {number|null} altM
 * @property {number|null} accuracyM
 * @property {number|null} timeMs
 * @property {number} segmentIndex
 */

const ALTITUDE_THRESHOLD_M = 3;

/** Speed is measured over intervals of at least this length, which averages out position noise. */
export const SPEED_INTERVAL_MS = 5000;

/** An interval counts as moving if its net displacement reaches this speed. */
export const MIN_MOVING_SPEED_MPS = 0.2;

// The intervals in which a standstill begins and ends count as moving, although they hold part of
// it. That share is known only for intervals of the usual length.
const STANDSTILL_OVERLAP_MS = 3000;
const MAX_USUAL_INTERVAL_MS = 2 * SPEED_INTERVAL_MS;

/** Returns the state of `addPointToStats` for an empty track. */
function createStatsAccumulator() {
  return {
    pointCount: 0,
    segmentCount: 0,
    distanceM: 0,
    ascentM: 0,
    descentM: 0,
    durationMs: 0,
    movingTimeMs: 0,
    minAltM: null,
    maxAltM: null,
    startedAtMs: null,
    endedAtMs: null,
    lastPoint: null,
    acceptedAltM: null,
    intervalStart: null,
    intervalEnd: null,
    pendingOverlapMs: 0,
  };
}

function computeOpenMovingTimeMs({intervalStart, intervalEnd}) {
  if (intervalStart === intervalEnd) {
    return 0;
  }
  const intervalMs = intervalEnd.timeMs - intervalStart.timeMs;
  const minDistanceM = (MIN_MOVING_SPEED_MPS * intervalMs) / 1000;
  return computeDistanceM(intervalStart, intervalEnd) >= minDistanceM ? intervalMs : 0;
}

function restartInterval(accumulator, startPoint) {
  accumulator.movingTimeMs += computeOpenMovingTimeMs(accumulator);
  accumulator.pendingOverlapMs = 0;
  accumulator.intervalStart = startPoint;
  accumulator.intervalEnd = startPoint;
}

function completeInterval(accumulator, point) {
  const movingTimeMs = computeOpenMovingTimeMs(accumulator);
  if (movingTimeMs === 0) {
    accumulator.movingTimeMs -= accumulator.pendingOverlapMs;
  }
  restartInterval(accumulator, point);
  if (movingTimeMs > 0 && movingTimeMs < MAX_USUAL_INTERVAL_MS) {
    accumulator.pendingOverlapMs = STANDSTILL_OVERLAP_MS;
  }
}

function addTime(accumulator, point) {
  accumulator.startedAtMs ??= point.timeMs;
  accumulator.endedAtMs = point.timeMs;
  if (accumulator.intervalEnd === null || point.timeMs < accumulator.intervalEnd.timeMs) {
    restartInterval(accumulator, point);
    return;
  }
  accumulator.durationMs += point.timeMs - accumulator.intervalEnd.timeMs;
  accumulator.intervalEnd = point;
  if (point.timeMs - accumulator.intervalStart.timeMs >= SPEED_INTERVAL_MS) {
    completeInterval(accumulator, point);
  }
}

function addAltitude(accumulator, altM) {
  accumulator.minAltM = Math.min(accumulator.minAltM ?? altM, altM);
  accumulator.maxAltM = Math.max(accumulator.maxAltM ?? altM, altM);
  accumulator.acceptedAltM ??= altM;
  const changeM = altM - accumulator.acceptedAltM;
  if (Math.abs(changeM) > ALTITUDE_THRESHOLD_M) {
    accumulator.ascentM += Math.max(changeM, 0);
    accumulator.descentM += Math.max(-changeM, 0);
    accumulator.acceptedAltM = altM;
  }
}

/** Adds the next point of a track to `accumulator`, in place and in constant time. */
export function addPointToStats(accumulator, point) {
  if (accumulator.lastPoint?.segmentIndex === point.segmentIndex) {
    accumulator.distanceM += computeDistanceM(accumulator.lastPoint, point);
  } else {
    accumulator.segmentCount += 1;
    accumulator.acceptedAltM = null;
    restartInterval(accumulator, null);
  }
  if (point.altM !== null) {
    addAltitude(accumulator, point.altM);
  }
  if (point.timeMs !== null) {
    addTime(accumulator, point);
  }
  accumulator.pointCount += 1;
  accumulator.lastPoint = point;
}

/** Returns the statistics so far. A figure is null if no point has the data that it needs. */
export function readTrackStats(accumulator) {
  const hasAltitudes = accumulator.minAltM !== null;
  const hasTimes = accumulator.startedAtMs !== null;
  const movingTimeMs = accumulator.movingTimeMs + computeOpenMovingTimeMs(accumulator);
  return {
    pointCount: accumulator.pointCount,
    segmentCount: accumulator.segmentCount,
    distanceM: accumulator.distanceM,
    ascentM: hasAltitudes ? accumulator.ascentM : null,
    descentM: hasAltitudes ? accumulator.descentM : null,
    minAltM: accumulator.minAltM,
    maxAltM: accumulator.maxAltM,
    durationS: hasTimes ? accumulator.durationMs / 1000 : null,
    movingTimeS: hasTimes ? movingTimeMs / 1000 : null,
    startedAtMs: accumulator.startedAtMs,
    endedAtMs: accumulator.endedAtMs,
  };
}

/** Returns the accumulator that has seen all of `points`. */
export function accumulateStats(points) {
  const accumulator = createStatsAccumulator();
  points.forEach(point => addPointToStats(accumulator, point));
  return accumulator;
}
