import {computeCumulativeDistancesM} from './distance';

/** @typedef {{distanceM: number, altM: number}} ProfilePoint */

/** Converts a run's `geometry` to profile points. */
export function createRunProfile(geometry) {
  const distancesM = computeCumulativeDistancesM(geometry);
  return geometry.map((point, index) => ({distanceM: distancesM[index], altM: point.alt}));
}

/** Returns the altitude at `distanceM`, interpolated linearly and clamped to the profile's ends. */
export function interpolateAltitudeM(points, distanceM) {
  const nextIndex = points.findIndex(point => point.distanceM >= distanceM);
  if (nextIndex === -1) {
    return points[points.length - 1].altM;
  }
  if (nextIndex === 0) {
    return points[0].altM;
  }
  const previous = points[nextIndex - 1];
  const next = points[nextIndex];
  const ratio = (distanceM - previous.distanceM) / (next.distanceM - previous.distanceM);
  return previous.altM + ratio * (next.altM - previous.altM);
}

/** Thins a profile to about `maxCount` points, keeping its ends and each bucket's extremes. */
export function thinProfile(points, maxCount) {
  if (points.length <= maxCount) {
    return points;
  }
  const bucketSize = Math.ceil(points.length / (maxCount / 2));
  const keptIndexes = new Set([0, points.length - 1]);
  for (let start = 0; start < points.length; start += bucketSize) {
    let lowestIndex = start;
    let highestIndex = start;
    for (let index = start; index < Math.min(start + bucketSize, points.length); index += 1) {
      lowestIndex = points[index].altM < points[lowestIndex].altM ? index : lowestIndex;
      highestIndex = points[index].altM > points[highestIndex].altM ? index : highestIndex;
    }
    keptIndexes.add(lowestIndex).add(highestIndex);
  }
  return [...keptIndexes].sort((first, second) => first - second).map(index => points[index]);
}

/** Returns the smallest step of 1, 2 or 5 times a power of ten that fits `span` in `maxCount`. */
export function computeTickStep(span, maxCount) {
  const minStep = span / maxCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return [1, 2, 5, 10].map(factor => factor * magnitude).find(step => step >= minStep);
}

/** Lists the multiples of `step` from `min` to `max`, both included. */
export function listTicks(min, max, step) {
  const firstIndex = Math.ceil(min / step);
  const count = Math.floor(max / step) - firstIndex + 1;
  return Array.from({length: count}, (_, offset) => (firstIndex + offset) * step);
}
