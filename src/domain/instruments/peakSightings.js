import {computeBearingDeg, computeTurnDeg, toDegrees} from '../geo/angles';
import {computeBounds, isInsideBounds} from '../geo/bounds';
import {computeDistanceM, EARTH_RADIUS_M} from '../geo/distance';

export const MAX_PEAK_DISTANCE_M = 30_000;
export const MAX_BEARING_OFFSET_DEG = 30;

// Closer than this, the error of the fix decides the bearing: the observer stands on the peak.
const MIN_PEAK_DISTANCE_M = 50;

// Standard atmospheric refraction cancels this share of the earth's curvature.
const REFRACTION_COEFFICIENT = 0.13;

// A typical altitude of a sledding run, for a fix that has none.
const FALLBACK_OBSERVER_ALT_M = 1200;

// Smaller changes are mostly GPS noise, and following them would make the labels jitter.
const OBSERVER_UPDATE_DISTANCE_M = 40;
const OBSERVER_UPDATE_HEIGHT_M = 20;

/**
 * @typedef {{id: string, name: string, lat: number, lon: number, altM: number}} Peak
 * @typedef {{lat: number, lon: number, altM: number|null}} Observer
 * @typedef {{peak: Peak, distanceM: number, bearingDeg: number, elevationDeg: number}} Sighting
 */

/** Returns `observer` (null at first) until `fix` differs from it by more than GPS noise. */
export function updateObserver(observer, fix) {
  if (observer === null) {
    return fix;
  }
  const minDistanceM = Math.max(OBSERVER_UPDATE_DISTANCE_M, fix.accuracyM);
  const minHeightM = Math.max(OBSERVER_UPDATE_HEIGHT_M, fix.altAccuracyM ?? 0);
  const hasMoved = computeDistanceM(observer, fix) > minDistanceM;
  const hasNewAltitude =
    fix.altM !== null &&
    (observer.altM === null || Math.abs(fix.altM - observer.altM) > minHeightM);
  return hasMoved || hasNewAltitude ? fix : observer;
}

/** Returns the angle above the horizontal of a point `heightM` higher and `distanceM` away. */
export function computeElevationDeg(heightM, distanceM) {
  const curvatureDropM = ((1 - REFRACTION_COEFFICIENT) * distanceM ** 2) / (2 * EARTH_RADIUS_M);
  return toDegrees(Math.atan2(heightM - curvatureDropM, distanceM));
}

/**
 * Returns the peaks in range of `observer`, those that stand highest in the view first.
 *
 * @returns {Sighting[]}
 */
export function computeSightings(peaks, observer) {
  const observerAltM = observer.altM ?? FALLBACK_OBSERVER_ALT_M;
  const bounds = computeBounds([observer], MAX_PEAK_DISTANCE_M);
  const sightings = [];
  for (const peak of peaks.filter(candidate => isInsideBounds(candidate, bounds))) {
    const distanceM = computeDistanceM(observer, peak);
    if (distanceM >= MIN_PEAK_DISTANCE_M && distanceM <= MAX_PEAK_DISTANCE_M) {
      sightings.push({
        peak,
        distanceM,
        bearingDeg: computeBearingDeg(observer, peak),
        elevationDeg: computeElevationDeg(peak.altM - observerAltM, distanceM),
      });
    }
  }
  return sightings.sort((first, second) => second.elevationDeg - first.elevationDeg);
}

/** Returns the sightings within ±30° of `headingDeg`, in their given order. */
export function filterSightingsAhead(sightings, headingDeg) {
  return sightings.filter(
    ({bearingDeg}) => Math.abs(computeTurnDeg(headingDeg, bearingDeg)) <= MAX_BEARING_OFFSET_DEG,
  );
}
