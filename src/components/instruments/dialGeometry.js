import {toRadians} from '../../domain/geo/angles';

/** Returns the offset from a dial's center of the point at `angleDeg` clockwise from the top. */
export function computeDialPoint(angleDeg, radius) {
  const angle = toRadians(angleDeg);
  return {x: radius * Math.sin(angle), y: -radius * Math.cos(angle)};
}

/** Returns an SVG path of radial tick marks around the origin. */
export function buildTickPath(anglesDeg, innerRadius, outerRadius) {
  return anglesDeg
    .map(angleDeg => {
      const inner = computeDialPoint(angleDeg, innerRadius);
      const outer = computeDialPoint(angleDeg, outerRadius);
      return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
    })
    .join('');
}

/** Returns an SVG path of a clockwise arc of at most 180° around the origin. */
export function buildArcPath(fromDeg, toDeg, radius) {
  const from = computeDialPoint(fromDeg, radius);
  const to = computeDialPoint(toDeg, radius);
  return `M${from.x} ${from.y}A${radius} ${radius} 0 0 1 ${to.x} ${to.y}`;
}
