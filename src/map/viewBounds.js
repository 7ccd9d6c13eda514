import {computeBounds} from '../domain/geo/bounds';

// Keeps the camera from zooming all the way in on a single point or a very short line.
const VIEW_MARGIN_M = 100;

/** Returns the bounds for a camera that shows all `positions`, or null if there are none. */
export function computeViewBounds(positions) {
  return positions.length > 0 ? computeBounds(positions, VIEW_MARGIN_M) : null;
}
