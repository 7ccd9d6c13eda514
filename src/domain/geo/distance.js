import {toRadians} from './angles';

/** The mean radius of the WGS 84 ellipsoid. */
export const EARTH_RADIUS_M = 6371008.8;

/** Returns the haversine distance between two `{lat, lon}` positions. */
export function computeDistanceM(from, to) {
  const sinHalfLat = Math.sin(toRadians(to.lat - from.lat) / 2);
  const sinHalfLon = Math.sin(toRadians(to.lon - from.lon) / 2);
  const cosProduct = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const haversine = sinHalfLat * sinHalfLat + cosProduct * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns, for each position of a line, its distance along the line from the first position. */
export function computeCumulativeDistancesM(positions) {
  let totalM = 0;
  return positions.map((position, index) => {
    if (index > 0) {
      totalM += computeDistanceM(positions[index - 1], position);
    }
    return totalM;
  });
}
