import {clamp} from '../clamp';
import {toRadians} from '../geo/angles';
import {computeDistanceM, EARTH_RADIUS_M} from '../geo/distance';

const METRES_PER_DEGREE = toRadians(EARTH_RADIUS_M);

/**
 * @typedef {object} RouteProjection
 * @property {number} index The vertex at which the edge starts.
 * @property {boolean} isPerpendicular False if the nearest point is an end of the edge.
 * @property {number} alongM
 * @property {number} offsetM The distance from the position to the edge.
 * @property {number|null} altM The route's altitude there.
 */

function projectOntoEdge(vertices, index, position, metresPerLonDegree) {
  const from = vertices[index];
  const to = from.isConnected ? vertices[index + 1] : from;
  const x = (position.lon - from.lon) * metresPerLonDegree;
  const y = (position.lat - from.lat) * METRES_PER_DEGREE;
  const edgeX = (to.lon - from.lon) * metresPerLonDegree;
  const edgeY = (to.lat - from.lat) * METRES_PER_DEGREE;
  const squaredLength = edgeX * edgeX + edgeY * edgeY;
  const fraction = squaredLength > 0 ? clamp((x * edgeX + y * edgeY) / squaredLength, 0, 1) : 0;
  return {
    index,
    isPerpendicular: fraction > 0 && fraction < 1,
    alongM: from.alongM + fraction * (to.alongM - from.alongM),
    offsetM: Math.hypot(x - fraction * edgeX, y - fraction * edgeY),
    altM: from.altM === null ? null : from.altM + fraction * (to.altM - from.altM),
  };
}

/**
 * Projects a position onto a route. Returns the distance to the route, and one projection for each
 * time that the route passes within `radiusM`, such as each leg of a switchback.
 *
 * @returns {{offsetM: number, candidates: RouteProjection[]}}
 */
export function projectOntoRoute({vertices, blocks}, position, radiusM) {
  const blockDistancesM = blocks.map(block =>
    computeDistanceM(vertices[block.startIndex], position),
  );
  const nearestBlockM = blockDistancesM.reduce((minM, distanceM) => Math.min(minM, distanceM));
  const searchRadiusM = Math.max(radiusM, nearestBlockM);
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(toRadians(position.lat));

  const projections = [];
  blocks.forEach((block, blockIndex) => {
    if (blockDistancesM[blockIndex] - block.radiusM <= searchRadiusM) {
      for (let index = block.startIndex; index < block.endIndex; index += 1) {
        projections.push(projectOntoEdge(vertices, index, position, metresPerLonDegree));
      }
    }
  });

  const candidates = projections.filter((projection, listIndex) => {
    const isFartherThan = neighbor =>
      neighbor !== undefined &&
      Math.abs(neighbor.index - projection.index) === 1 &&
      neighbor.offsetM < projection.offsetM;
    const isLocalMinimum =
      projection.isPerpendicular ||
      !(isFartherThan(projections[listIndex - 1]) || isFartherThan(projections[listIndex + 1]));
    return isLocalMinimum && projection.offsetM <= radiusM;
  });
  const offsetM = projections.reduce((minM, edge) => Math.min(minM, edge.offsetM), nearestBlockM);
  return {offsetM, candidates};
}
