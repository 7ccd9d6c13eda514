import {interpolateByZoom} from '../expressions';
import {SLOTS} from '../layerSlots';

const MAX_ZOOM = 12;
// Far enough to cover the tiles that overlap the region at the lowest zoom levels.
const OUTSIDE_MARGIN_DEG = 10;

function createRing([west, south, east, north], marginDeg) {
  const [left, right] = [west - marginDeg, east + marginDeg];
  const [bottom, top] = [south - marginDeg, north + marginDeg];
  return [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
    [left, bottom],
  ];
}

/** Builds the overlay that fades the relief into snow where the region's elevation data ends. */
export function createRegionEdgeOverlay(bounds, colors) {
  const common = {beforeId: SLOTS.regionEdge, maxzoom: MAX_ZOOM};
  // Close up, the land cover beside a run at the edge matters more.
  const opacity = interpolateByZoom([MAX_ZOOM - 1, 1], [MAX_ZOOM, 0]);
  const rings = [createRing(bounds, OUTSIDE_MARGIN_DEG), createRing(bounds, 0).reverse()];
  return {
    id: 'region-edge',
    data: {type: 'Feature', properties: {}, geometry: {type: 'Polygon', coordinates: rings}},
    layers: [
      {
        ...common,
        id: 'region-outside',
        type: 'fill',
        paint: {'fill-color': colors.snow, 'fill-opacity': opacity},
      },
      {
        ...common,
        id: 'region-fade',
        type: 'line',
        layout: {'line-join': 'round'},
        paint: {
          'line-color': colors.snow,
          'line-opacity': opacity,
          'line-width': interpolateByZoom([5, 8], [8, 64]),
          'line-blur': interpolateByZoom([5, 4], [8, 32]),
        },
      },
    ],
  };
}
