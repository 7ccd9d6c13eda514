import {interpolateByZoom, matchProperty, ROUND_LINE_LAYOUT} from '../expressions';

export const IS_INDEX_CONTOUR = ['==', ['get', 'index'], 1];

function createAreaLayer(id, sourceLayer, filter, color) {
  return {
    id,
    type: 'fill',
    'source-layer': sourceLayer,
    filter,
    paint: {'fill-color': color, 'fill-antialias': false},
  };
}

function createContourLayer(id, filter, paint) {
  return {
    id,
    type: 'line',
    'source-layer': 'contour',
    minzoom: 12,
    filter,
    layout: {'line-join': 'round'},
    paint,
  };
}

/** Builds the layers of the land cover and the relief. */
export function createTerrainLayers(colors) {
  const isSettlement = matchProperty('class', ['residential', 'commercial', 'industrial']);
  const isScrub = matchProperty('subclass', ['scrub', 'heath']);

  return [
    {id: 'snow', type: 'background', paint: {'background-color': colors.snow}},
    createAreaLayer('settlement', 'landuse', isSettlement, colors.settlement),
    createAreaLayer('scrub', 'landcover', isScrub, colors.scrub),
    createAreaLayer('rock', 'landcover', matchProperty('class', ['rock']), colors.rock),
    createAreaLayer('glacier', 'landcover', matchProperty('class', ['ice']), colors.glacier),
    createAreaLayer('forest', 'landcover', matchProperty('class', ['wood']), colors.forest),
    {
      id: 'hillshade',
      type: 'hillshade',
      source: 'terrain',
      paint: {
        'hillshade-shadow-color': colors.hillshadeShadow,
        'hillshade-highlight-color': colors.hillshadeHighlight,
        'hillshade-accent-color': colors.hillshadeAccent,
        'hillshade-illumination-direction': 315,
        'hillshade-exaggeration': interpolateByZoom([8, 0.36], [12, 0.33], [16, 0.3]),
      },
    },
    createContourLayer('contour', ['!', IS_INDEX_CONTOUR], {
      'line-color': colors.contour,
      'line-opacity': interpolateByZoom([12, 0.14], [14, 0.34]),
      'line-width': interpolateByZoom([12, 0.5], [16, 0.8]),
    }),
    createContourLayer('contour-index', IS_INDEX_CONTOUR, {
      'line-color': colors.contour,
      'line-opacity': interpolateByZoom([12, 0.4], [14, 0.62]),
      'line-width': interpolateByZoom([12, 0.7], [16, 1.4]),
    }),
  ];
}

/** Builds the layers of what lies on the ground: water and buildings. */
export function createSurfaceLayers(colors) {
  const isAboveGround = ['!=', ['get', 'brunnel'], 'tunnel'];
  const getWaterwayWidth = (riverWidth, streamWidth) => [
    'case',
    matchProperty('class', ['river', 'canal']),
    riverWidth,
    streamWidth,
  ];

  return [
    {
      id: 'waterway',
      type: 'line',
      'source-layer': 'waterway',
      filter: isAboveGround,
      layout: ROUND_LINE_LAYOUT,
      paint: {
        'line-color': colors.stream,
        'line-width': interpolateByZoom(
          [8, getWaterwayWidth(0.9, 0.3)],
          [13, getWaterwayWidth(1.8, 0.7)],
          [17, getWaterwayWidth(5, 2)],
        ),
      },
    },
    {
      id: 'water',
      type: 'fill',
      'source-layer': 'water',
      filter: isAboveGround,
      paint: {'fill-color': colors.water, 'fill-outline-color': colors.stream},
    },
    {
      id: 'building',
      type: 'fill',
      'source-layer': 'building',
      minzoom: 13,
      paint: {'fill-color': colors.building, 'fill-opacity': interpolateByZoom([13, 0.4], [15, 1])},
    },
  ];
}
