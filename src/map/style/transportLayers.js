import {interpolateByZoom, matchProperty, ROUND_LINE_LAYOUT} from '../expressions';

export const IS_CABLE_LIFT = [
  'all',
  matchProperty('class', ['aerialway']),
  matchProperty('subclass', ['cable_car', 'gondola', 'mixed_lift', 'chair_lift']),
];

const IS_SURFACE_LINE = [
  'all',
  ['!=', ['get', 'brunnel'], 'tunnel'],
  ['match', ['geometry-type'], ['LineString', 'MultiLineString'], true, false],
];

// Bottom to top. `widths` are those at zoom levels 9, 13 and 17.
const ROAD_GROUPS = [
  {id: 'service', classes: ['service'], minzoom: 13.5, widths: [0, 0.6, 5]},
  {id: 'minor', classes: ['minor'], minzoom: 12, widths: [0, 1.3, 8]},
  {id: 'secondary', classes: ['secondary', 'tertiary'], minzoom: 9, widths: [0.6, 2.4, 11]},
  {
    id: 'major',
    classes: ['motorway', 'trunk', 'primary'],
    minzoom: 6,
    widths: [1.2, 3, 13],
    isMajor: true,
  },
];

function createLineLayer(id, {filter, minzoom, layout = {}, paint}) {
  return {
    id,
    type: 'line',
    'source-layer': 'transportation',
    minzoom,
    filter: ['all', IS_SURFACE_LINE, filter],
    layout,
    paint,
  };
}

function createRoadLayer(id, {classes, minzoom, widths}, color, extraWidth) {
  return createLineLayer(id, {
    filter: matchProperty('class', classes),
    minzoom,
    layout: ROUND_LINE_LAYOUT,
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom(
        [9, widths[0] + extraWidth * 0.6],
        [13, widths[1] + extraWidth],
        [17, widths[2] + extraWidth * 1.5],
      ),
    },
  });
}

/** Builds the layers of paths, roads, railways and lifts. */
export function createTransportLayers(colors) {
  return [
    createLineLayer('path', {
      filter: matchProperty('class', ['path']),
      minzoom: 13,
      paint: {
        'line-color': colors.path,
        'line-opacity': interpolateByZoom([13, 0.45], [15, 0.8]),
        'line-width': interpolateByZoom([13, 0.7], [17, 1.5]),
        'line-dasharray': [2, 2],
      },
    }),
    createLineLayer('forest-road', {
      filter: matchProperty('class', ['track']),
      minzoom: 12,
      paint: {
        'line-color': colors.path,
        'line-opacity': interpolateByZoom([12, 0.35], [15, 0.8]),
        'line-width': interpolateByZoom([12, 0.7], [17, 2]),
        'line-dasharray': [5, 2],
      },
    }),
    ...ROAD_GROUPS.map(group => {
      const color = group.isMajor ? colors.majorRoadCasing : colors.roadCasing;
      return createRoadLayer(`road-${group.id}-casing`, group, color, 1.2);
    }),
    ...ROAD_GROUPS.map(group => {
      const color = group.isMajor ? colors.majorRoad : colors.road;
      return createRoadLayer(`road-${group.id}`, group, color, 0);
    }),
    createLineLayer('railway', {
      filter: ['all', matchProperty('class', ['rail', 'transit']), ['!', ['has', 'service']]],
      minzoom: 11,
      paint: {'line-color': colors.railway, 'line-width': interpolateByZoom([11, 0.6], [17, 2])},
    }),
    createLineLayer('lift', {
      filter: matchProperty('class', ['aerialway']),
      minzoom: 11,
      paint: {
        'line-color': colors.lift,
        'line-opacity': ['case', IS_CABLE_LIFT, 0.85, 0.45],
        'line-width': interpolateByZoom([11, 0.7], [16, 1.5]),
      },
    }),
    // Zero-length dashes with round caps draw the beads of the printed maps' lift symbol.
    createLineLayer('lift-beads', {
      filter: IS_CABLE_LIFT,
      minzoom: 12.5,
      layout: ROUND_LINE_LAYOUT,
      paint: {'line-color': colors.lift, 'line-width': 4, 'line-dasharray': [0, 9]},
    }),
  ];
}
