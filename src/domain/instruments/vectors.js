/** @typedef {{x: number, y: number, z: number}} Vector */

/** Returns the dot product of two vectors. */
export function computeDotProduct(first, second) {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** Returns the right-handed cross product `first × second`. */
export function computeCrossProduct(first, second) {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

/** Returns the Euclidean length of a vector. */
export function computeMagnitude(vector) {
  return Math.hypot(vector.x, vector.y, vector.z);
}

/** Returns the unit vector in the direction of `vector`, or null if it has no direction. */
export function normalizeVector(vector) {
  const magnitude = computeMagnitude(vector);
  if (magnitude === 0 || !Number.isFinite(magnitude)) {
    return null;
  }
  return {x: vector.x / magnitude, y: vector.y / magnitude, z: vector.z / magnitude};
}

/** Interpolates linearly: `fraction` 0 returns `from` and 1 returns `to`. */
export function interpolateVectors(from, to, fraction) {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    z: from.z + (to.z - from.z) * fraction,
  };
}
