import {toRadians} from '../../domain/geo/angles';
import {EARTH_RADIUS_M} from '../../domain/geo/distance';
import {SLOTS} from '../layerSlots';
import {createPointFeature} from './features';
import {createDiscLayers, createIconLayer} from './markerLayers';

const TILE_SIZE = 512;
const REFERENCE_ZOOM = 22;

/** Builds the layers of the user's position. They do not change with the position. */
export function createPositionLayers(colors) {
  const color = ['case', ['==', ['get', 'isStale'], true], colors.path, colors.position];
  const radius = ['get', 'accuracyRadius'];
  return [
    {
      id: 'position-accuracy',
      type: 'circle',
      beforeId: SLOTS.accuracy,
      paint: {
        'circle-radius': [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          0,
          0,
          REFERENCE_ZOOM,
          radius,
        ],
        'circle-color': color,
        'circle-opacity': 0.18,
        'circle-stroke-color': color,
        'circle-stroke-opacity': 0.7,
        'circle-stroke-width': 1,
      },
    },
    {
      ...createIconLayer('position-cone', SLOTS.position, {
        'icon-image': 'cone',
        'icon-rotate': ['get', 'headingDeg'],
        'icon-rotation-alignment': 'map',
        'icon-ignore-placement': true,
      }),
      filter: ['has', 'headingDeg'],
    },
    createIconLayer('position-clearance', SLOTS.position, {'icon-image': 'clearance'}),
    ...createDiscLayers('position-dot', {beforeId: SLOTS.position, radius: 9, color}, colors),
  ];
}

/** Builds the overlay of the user's position. A `headingDeg` of null or a stale fix hides the cone. */
export function createPositionOverlay({fix, headingDeg, isStale}, layers) {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(fix.lat));
  const accuracyRadius = (fix.accuracyM / parallelLengthM) * TILE_SIZE * 2 ** REFERENCE_ZOOM;
  const heading = headingDeg === null || isStale ? {} : {headingDeg};
  return {
    id: 'position',
    data: createPointFeature(fix, {accuracyRadius, isStale, ...heading}),
    layers,
  };
}
