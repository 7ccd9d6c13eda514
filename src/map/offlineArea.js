import {computeBounds} from '../domain/geo/bounds';
import {MAX_TILE_ZOOM} from './style/createMapStyle';

// Covers the car park, a separate way up and a wrong turn.
const MARGIN_M = 1500;
const MIN_ZOOM = 8;

/** Returns the bounds and the zoom range that are stored for a saved run. */
export function computeOfflineArea({geometry, start}) {
  return {
    bounds: computeBounds([...geometry, start], MARGIN_M),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
  };
}
