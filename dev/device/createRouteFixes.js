import {computeCumulativeDistancesM} from '../../src/domain/geo/distance';
import {DEFAULT_POSITION} from './deviceState';

/**
 * Returns 1 Hz location fixes of a rider who follows `line` at a constant speed to its last point.
 *
 * @param {{lat: number, lon: number, alt: number}[]} line At least two distinct points.
 * @param {{speedMps?: number, startMs?: number}} [options]
 */
export function createRouteFixes(line, {speedMps = 5, startMs = Date.now()} = {}) {
  const distancesM = computeCumulativeDistancesM(line);
  const lengthM = distancesM.at(-1);
  const fixCount = Math.ceil(lengthM / speedMps) + 1;
  let endIndex = 1;

  return Array.from({length: fixCount}, (_, elapsedS) => {
    const distanceM = Math.min(elapsedS * speedMps, lengthM);
    while (distancesM[endIndex] < distanceM) {
      endIndex += 1;
    }
    const [start, end] = [line[endIndex - 1], line[endIndex]];
    const segmentLengthM = distancesM[endIndex] - distancesM[endIndex - 1];
    const fraction = segmentLengthM && (distanceM - distancesM[endIndex - 1]) / segmentLengthM;
    const interpolateField = field => start[field] + (end[field] - start[field]) * fraction;
    return {
      ...DEFAULT_POSITION,
      timestampMs: startMs + elapsedS * 1000,
      lat: interpolateField('lat'),
      lon: interpolateField('lon'),
      altM: interpolateField('alt'),
      speedMps,
    };
  });
}
