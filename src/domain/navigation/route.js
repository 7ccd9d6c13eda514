import {computeDistanceM} from '../geo/distance';

// Closer points add no shape, and the jitter of a recorded rest would add false bends.
const MIN_VERTEX_SPACING_M = 8;
const VERTICES_PER_BLOCK = 32;

/**
 * @typedef {object} RouteVertex
 * @property {number} lat
 * @property {number} lon
 * @property {number|null} altM Null only if no point of the route has an altitude.
 * @property {number} alongM The distance from the first point, without the gaps between segments.
 * @property {boolean} isConnected Whether the line continues to the next vertex.
 *
 * @typedef {object} Route
 * @property {'run'|'track'} kind A run is climbed and ridden; a track leads to its last point.
 * @property {RouteVertex[]} vertices
 * @property {{startIndex: number, endIndex: number, radiusM: number}[]} blocks Ranges of vertices,
 *   each with the radius around its first vertex that contains its edges.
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
  const blocks = [];
  for (let startIndex = 0; startIndex < vertices.length; startIndex += VERTICES_PER_BLOCK) {
    const members = vertices.slice(startIndex, startIndex + VERTICES_PER_BLOCK + 1);
    blocks.push({
      startIndex,
      endIndex: Math.min(startIndex + VERTICES_PER_BLOCK, vertices.length),
      radiusM: Math.max(...members.map(vertex => computeDistanceM(members[0], vertex))),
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
