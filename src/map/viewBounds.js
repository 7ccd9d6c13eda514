import {clamp} from '../domain/clamp';
import {computeBounds} from '../domain/geo/bounds';

// Keeps the camera from zooming all the way in on a single point or a very short line.
const VIEW_MARGIN_M = 100;
// Of the region's height. Keeps the opening view from shrinking when the runs lie at an edge.
const MIN_EDGE_DISTANCE_RATIO = 0.2;
// The map continues under the header and the tab bar, beyond the bounds that the camera fits.
const VISIBLE_HEIGHT_RATIO = 0.85;
const HALF_WIDTH_DEG = 0.001;

function computeMedian(values) {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

/** Returns the bounds for a camera that shows all `positions`, or null if there are none. */
export function computeViewBounds(positions) {
  return positions.length > 0 ? computeBounds(positions, VIEW_MARGIN_M) : null;
}

/**
 * Returns the bounds for a camera that fills a tall screen with the region, around the middle of at
 * least one position. Fitting all of them would show blank bands north and south of the region.
 */
export function computeOpeningBounds(positions, [, south, , north]) {
  const minEdgeDistanceDeg = (north - south) * MIN_EDGE_DISTANCE_RATIO;
  const medianLat = computeMedian(positions.map(position => position.lat));
  const lat = clamp(medianLat, south + minEdgeDistanceDeg, north - minEdgeDistanceDeg);
  const lon = computeMedian(positions.map(position => position.lon));
  const halfHeightDeg = Math.min(lat - south, north - lat) * VISIBLE_HEIGHT_RATIO;
  return [lon - HALF_WIDTH_DEG, lat - halfHeightDeg, lon + HALF_WIDTH_DEG, lat + halfHeightDeg];
}
