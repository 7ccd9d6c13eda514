/** Converts degrees to radians. */
export function toRadians(angleDeg) {
  return (angleDeg * Math.PI) / 180;
}

/** Converts radians to degrees. */
export function toDegrees(angleRad) {
  return (angleRad * 180) / Math.PI;
}

/** Wraps an angle into [0, 360). */
export function normalizeAngleDeg(angleDeg) {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest turn from `fromDeg` to `toDeg`, in [-180, 180). Clockwise is positive. */
export function computeTurnDeg(fromDeg, toDeg) {
  return normalizeAngleDeg(toDeg - fromDeg + 180) - 180;
}

/** Returns the initial great-circle bearing between two `{lat, lon}` positions, from true north. */
export function computeBearingDeg(from, to) {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDifference = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDifference) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDifference);
  return normalizeAngleDeg(toDegrees(Math.atan2(east, north)));
}
