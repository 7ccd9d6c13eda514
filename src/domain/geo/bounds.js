import {toDegrees, toRadians} from './angles';
import {EARTH_RADIUS_M} from './distance';

/**
 * Returns `[west, south, east, north]` around at least one `{lat, lon}` position, with `marginM`
 * added on every side.
 */
export function computeBounds(positions, marginM = 0) {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const {lat, lon} of positions) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  const latMargin = toDegrees(marginM / EARTH_RADIUS_M);
  const lonMargin = latMargin / Math.cos(toRadians((south + north) / 2));
  return [
    Math.max(west - lonMargin, -180),
    Math.max(south - latMargin, -90),
    Math.min(east + lonMargin, 180),
    Math.min(north + latMargin, 90),
  ];
}

/** Returns whether a `{lat, lon}` position lies inside `[west, south, east, north]`. */
export function isInsideBounds({lat, lon}, [west, south, east, north]) {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
