import {computeDistanceM} from '../geo/distance';

// Closer points add no shape, and the jitter of a recorded rest would add false bends.
const MIN_VERTEX_SPACING_M = 8;
const MIN_VERTICES_PER_BLOCK = 32;
// A fix is compared with every block, so a long track gets larger blocks instead of more.
const MAX_BLOCK_COUNT = 1000;

/**
 * @typedef {object} RouteVertex
 * @property {number} lat
 * @property {number} lon
 * @property {number|null} altM Null only if no point of the route has an altitude.
 * @property {number} alongM The distance from the first point, without the gaps between segments.
 * @property {boolean} isConnected Whether the line continues to the next vertex.
 *
 * @typedef {object} RouteBlock A range of vertices, which a search can skip as a whole.
 * @property {number} startIndex
 * @property {number} endIndex Exclusive.
 * @property {number} radiusM The radius around its first vertex that contains its edges.
 * @property {number} minAltM Meaningless on a route without altitudes, as is `maxAltM`.
 * @property {number} maxAltM
 *
 * @typedef {object} Route
 * @property {'run'|'track'} kind A run is climbed and ridden; a track leads to its last point.
 * @property {RouteVertex[]} vertices
 * @property {RouteBlock[]} blocks
 * @property {number} lengthM
 * @property {boolean} hasOtherWayUp Whether a lift or a separate path leads to a run's top.
 */

function selectVertices(points) {
  const vertices = [];
  let alongM = 0;
  let altM = points.find(point => Number.isFinite(point.altM))?.altM ?? null;
  points.forEach((point, index) => {
    const isSameSegment = other => other !== undefined && other.segmentIndex === point.segmentIndex;
    const hasPrevious = isSameSegment(points[index - 1]);
    const isConnected = isSameSegment(points[index + 1]);
    alongM += hasPrevious ? computeDistanceM(points[index - 1], point) : 0;
    altM = point.altM ?? altM;
    const isSegmentEnd = !hasPrevious || !isConnected;
    if (
      isSegmentEnd ||
      computeDistanceM(vertices[vertices.length - 1], point) >= MIN_VERTEX_SPACING_M
    ) {
      vertices.push({lat: point.lat, lon: point.lon, altM, alongM, isConnected});
    }
  });
  return vertices;
}

function createBlocks(vertices) {
  const blockSize = Math.max(MIN_VERTICES_PER_BLOCK, Math.ceil(vertices.length / MAX_BLOCK_COUNT));
  const blocks = [];
  for (let startIndex = 0; startIndex < vertices.length; startIndex += blockSize) {
    const endIndex = Math.min(startIndex + blockSize, vertices.length);
    const members = vertices.slice(startIndex, endIndex + 1);
    const altitudesM = vertices.slice(startIndex, endIndex).map(vertex => vertex.altM);
    blocks.push({
      startIndex,
      endIndex,
      radiusM: Math.max(...members.map(vertex => computeDistanceM(members[0], vertex))),
      minAltM: Math.min(...altitudesM),
      maxAltM: Math.max(...altitudesM),
    });
  }
  return blocks;
}

function createRoute(kind, points, hasOtherWayUp = false) {
  const vertices = selectVertices(points);
  const lengthM = vertices[vertices.length - 1].alongM;
  return {kind, vertices, blocks: createBlocks(vertices), lengthM, hasOtherWayUp};
}

/** Prepares a run, whose `{lat, lon, alt}` geometry leads from top to bottom. */
export function createRunRoute({geometry, ascentType, hasSeparateAscentPath}) {
  return createRoute(
    'run',
    geometry.map(({lat, lon, alt}) => ({lat, lon, altM: alt})),
    ascentType !== 'foot' || hasSeparateAscentPath === true,
  );
}

/** Prepares at least one `{lat, lon, altM, segmentIndex}` point. Altitudes may be null. */
export function createTrackRoute(points) {
  return createRoute('track', points);
}
