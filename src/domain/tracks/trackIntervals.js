import {computeDistanceM} from '../geo/distance';
import {MIN_MOVING_SPEED_MPS, SPEED_INTERVAL_MS} from './trackStats';

/**
 * @typedef {object} TrackInterval A few seconds of one segment.
 * @property {number} startIndex
 * @property {number} endIndex Inclusive.
 * @property {number} durationS
 * @property {number} speedMps Net displacement over time.
 * @property {boolean} isMoving
 * @property {number} climbM Negative downhill, and 0 if an altitude is missing.
 * @property {number|null} startAltM
 * @property {number|null} endAltM
 */

function createInterval(points, startIndex, endIndex) {
  const start = points[startIndex];
  const end = points[endIndex];
  const durationS = (end.timeMs - start.timeMs) / 1000;
  const speedMps = computeDistanceM(start, end) / durationS;
  return {
    startIndex,
    endIndex,
    durationS,
    speedMps,
    isMoving: speedMps >= MIN_MOVING_SPEED_MPS,
    climbM: start.altM === null || end.altM === null ? 0 : end.altM - start.altM,
    startAltM: start.altM,
    endAltM: end.altM,
  };
}

/**
 * Splits the timed points into the intervals that the moving time is measured on. Pass each index
 * of `points` to `addIndex` in order; `finishIntervals` then returns the intervals.
 */
export function createIntervalSplitter(points) {
  const intervals = [];
  let startIndex = null;
  let endIndex = null;

  function restartInterval(index) {
    if (startIndex !== null && points[endIndex].timeMs > points[startIndex].timeMs) {
      intervals.push(createInterval(points, startIndex, endIndex));
    }
    startIndex = index;
    endIndex = index;
  }

  function addIndex(index) {
    const point = points[index];
    if (point.timeMs === null) {
      return;
    }
    const previous = endIndex === null ? null : points[endIndex];
    if (previous?.segmentIndex !== point.segmentIndex || point.timeMs < previous.timeMs) {
      restartInterval(index);
      return;
    }
    endIndex = index;
    if (point.timeMs - points[startIndex].timeMs >= SPEED_INTERVAL_MS) {
      restartInterval(index);
    }
  }

  function finishIntervals() {
    restartInterval(null);
    return intervals;
  }

  return {addIndex, finishIntervals};
}

/** Returns the intervals of a whole track. */
export function splitIntoIntervals(points) {
  const splitter = createIntervalSplitter(points);
  points.forEach((_, index) => splitter.addIndex(index));
  return splitter.finishIntervals();
}

/** Returns the sum of one numeric field over `items`. */
export function sumField(items, fieldName) {
  return items.reduce((total, item) => total + item[fieldName], 0);
}

/**
 * Splits intervals at each summit and valley, that is, wherever the altitude reverses by at least
 * `minReversalM`. Returns the groups of intervals between them.
 */
export function splitAtReversals(intervals, minReversalM) {
  const splitIndexes = [0];
  let lowest = {altM: Infinity};
  let highest = {altM: -Infinity};
  let direction = null;

  function visitAltitude(altM, splitIndex) {
    if (altM === null) {
      return;
    }
    if (altM < lowest.altM) {
      lowest = {altM, splitIndex};
    }
    if (altM > highest.altM) {
      highest = {altM, splitIndex};
    }
    if (direction !== 'up' && altM - lowest.altM >= minReversalM) {
      splitIndexes.push(lowest.splitIndex);
      direction = 'up';
      highest = {altM, splitIndex};
    } else if (direction !== 'down' && highest.altM - altM >= minReversalM) {
      splitIndexes.push(highest.splitIndex);
      direction = 'down';
      lowest = {altM, splitIndex};
    }
  }

  intervals.forEach(({startAltM, endAltM}, index) => {
    visitAltitude(startAltM, index);
    visitAltitude(endAltM, index + 1);
  });
  return splitIndexes.map((start, index) => intervals.slice(start, splitIndexes[index + 1]));
}
