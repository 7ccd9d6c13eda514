import {FONTS, interpolateByZoom, matchProperty} from '../expressions';
import {IS_INDEX_CONTOUR} from './terrainLayers';
import {IS_CABLE_LIFT} from './transportLayers';

const NAME = ['get', 'name'];

// A place name tries each side of its point, so it moves out from under a run marker.
const MOVABLE_LAYOUT = {
  'text-variable-anchor': ['center', 'bottom', 'top', 'left', 'right'],
  'text-radial-offset': 1.1,
  'text-justify': 'auto',
  'text-max-width': 7,
  'text-padding': 4,
  'symbol-sort-key': ['coalesce', ['get', 'rank'], 0],
};

const ALONG_LINE_LAYOUT = {'symbol-placement': 'line', 'symbol-spacing': 320, 'text-size': 11};

function createLabelLayer(id, colors, {sourceLayer, color, layout, paint, ...zoomRangeAndFilter}) {
  return {
    id,
    type: 'symbol',
    'source-layer': sourceLayer,
    ...zoomRangeAndFilter,
    layout: {'text-field': NAME, 'text-font': FONTS.regular, ...layout},
    paint: {
      'text-color': color,
      'text-halo-color': colors.labelHalo,
      'text-halo-width': 1.3,
      'text-halo-blur': 0.4,
      ...paint,
    },
  };
}

/** Builds the labels that run along lines, lowest priority first. */
export function createLineLabelLayers(colors) {
  return [
    createLabelLayer('contour-label', colors, {
      sourceLayer: 'contour',
      minzoom: 12.5,
      filter: IS_INDEX_CONTOUR,
      color: colors.contourLabel,
      layout: {
        ...ALONG_LINE_LAYOUT,
        'text-field': ['to-string', ['get', 'ele']],
        'text-size': 10,
        'text-max-angle': 30,
        'text-padding': 14,
      },
      paint: {'text-halo-width': 0.8},
    }),
    createLabelLayer('waterway-label', colors, {
      sourceLayer: 'waterway',
      minzoom: 13,
      color: colors.waterLabel,
      layout: {...ALONG_LINE_LAYOUT, 'text-letter-spacing': 0.06, 'text-offset': [0, -0.7]},
    }),
    createLabelLayer('road-label', colors, {
      sourceLayer: 'transportation_name',
      minzoom: 15,
      filter: matchProperty('class', ['primary', 'secondary', 'tertiary', 'minor']),
      color: colors.minorLabel,
      layout: ALONG_LINE_LAYOUT,
    }),
    createLabelLayer('lift-label', colors, {
      sourceLayer: 'transportation_name',
      minzoom: 13,
      filter: IS_CABLE_LIFT,
      color: colors.placeLabel,
      layout: {...ALONG_LINE_LAYOUT, 'text-offset': [0, -0.9]},
    }),
  ];
}

/** Builds the labels of places, huts and peaks, lowest priority first. */
export function createPointLabelLayers(colors) {
  return [
    createLabelLayer('lake-label', colors, {
      sourceLayer: 'water_name',
      minzoom: 11,
      color: colors.waterLabel,
      layout: {'text-size': 11, 'text-letter-spacing': 0.06, 'text-max-width': 7},
    }),
    createLabelLayer('hamlet-label', colors, {
      sourceLayer: 'place',
      minzoom: 12,
      filter: matchProperty('class', ['hamlet', 'suburb']),
      color: colors.minorLabel,
      layout: {...MOVABLE_LAYOUT, 'text-size': interpolateByZoom([12, 11], [16, 13])},
    }),
    createLabelLayer('hut-label', colors, {
      sourceLayer: 'poi',
      minzoom: 13,
      filter: matchProperty('subclass', ['alpine_hut', 'wilderness_hut', 'restaurant']),
      color: colors.hutLabel,
      layout: {
        'icon-image': ['case', matchProperty('subclass', ['restaurant']), 'inn', 'hut'],
        'text-font': FONTS.semiBold,
        'text-size': 11,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': 1,
        'text-max-width': 8,
        'text-padding': 14,
        'icon-optional': true,
      },
    }),
    createLabelLayer('peak-label', colors, {
      sourceLayer: 'mountain_peak',
      minzoom: 8.5,
      filter: ['all', ['has', 'name'], ['has', 'ele'], ['!=', ['get', 'class'], 'saddle']],
      color: colors.minorLabel,
      layout: {
        'icon-image': 'peak',
        'text-field': ['concat', NAME, '\n', ['to-string', ['get', 'ele']]],
        'text-size': interpolateByZoom([9, 10], [14, 12]),
        'text-anchor': 'top',
        'text-offset': [0, 0.65],
        'text-line-height': 1.15,
        'text-padding': interpolateByZoom([9, 24], [13, 8]),
        'symbol-sort-key': ['-', 0, ['to-number', ['get', 'ele']]],
      },
    }),
    createLabelLayer('village-label', colors, {
      sourceLayer: 'place',
      minzoom: 9.5,
      filter: matchProperty('class', ['village']),
      color: colors.placeLabel,
      layout: {
        ...MOVABLE_LAYOUT,
        'text-font': FONTS.semiBold,
        'text-size': interpolateByZoom([10, 11], [15, 15]),
      },
    }),
    createLabelLayer('town-label', colors, {
      sourceLayer: 'place',
      filter: matchProperty('class', ['city', 'town']),
      color: colors.placeLabel,
      layout: {
        ...MOVABLE_LAYOUT,
        'text-font': FONTS.semiBold,
        'text-size': interpolateByZoom(
          [7, ['case', matchProperty('class', ['city']), 14, 11]],
          [14, ['case', matchProperty('class', ['city']), 20, 17]],
        ),
      },
    }),
  ];
}
