import {normalizeAngleDeg} from '../geo/angles';

const CARDINAL_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

/** Returns the key of the nearest of the eight compass points, such as `sw`. */
export function findCardinalPoint(headingDeg) {
  const sectorDeg = 360 / CARDINAL_POINTS.length;
  const index = Math.round(normalizeAngleDeg(headingDeg) / sectorDeg) % CARDINAL_POINTS.length;
  return CARDINAL_POINTS[index];
}
