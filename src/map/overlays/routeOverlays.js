import {computeDistanceM} from '../../domain/geo/distance';
import {interpolateByZoom, matchProperty, ROUND_LINE_LAYOUT} from '../expressions';
import {SLOTS} from '../layerSlots';
import {createFeatureCollection, createLineFeatures, createPointFeature} from './features';
import {createDiscLayers, createIconLayer} from './markerLayers';

// Two markers closer than this would hide each other, so only one is drawn.
const MIN_MARKER_SPACING_M = 40;

/** Builds the casing and the line on top of it. `color` may be an expression. */
export function createCasedLineLayers(id, {color, casingSlot, lineSlot}, colors) {
  const createLayer = (layerId, beforeId, lineColor, extraWidth) => ({
    id: layerId,
    type: 'line',
    beforeId,
    layout: ROUND_LINE_LAYOUT,
    paint: {
      'line-color': lineColor,
      'line-width': interpolateByZoom([10, 2.5 + extraWidth], [16, 7 + extraWidth]),
    },
  });
  return [
    createLayer(`${id}-casing`, casingSlot, colors.lineCasing, 3.5),
    createLayer(`${id}-line`, lineSlot, color, 0),
  ];
}

/** Builds the overlay of markers from `{kind, position}` entries. `kind` names the icon. */
export function createEndMarkerOverlay(id, markers, startColor, colors) {
  const color = ['case', matchProperty('kind', ['top', 'start']), startColor, colors.marker];
  // From far out, the top would hide the short line and the trailhead.
  const filter = ['any', ['!=', ['get', 'kind'], 'top'], ['>=', ['zoom'], 11]];
  const distinctMarkers = markers.filter(({position}, index) =>
    markers
      .slice(0, index)
      .every(earlier => computeDistanceM(earlier.position, position) > MIN_MARKER_SPACING_M),
  );
  return {
    id,
    data: createFeatureCollection(
      distinctMarkers.map(({kind, position}) => createPointFeature(position, {kind})),
    ),
    layers: [
      ...createDiscLayers(id, {beforeId: SLOTS.marker, filter, radius: 11, color}, colors),
      {...createIconLayer(`${id}-icon`, SLOTS.marker, {'icon-image': ['get', 'kind']}), filter},
    ],
  };
}

/** Builds the line to follow, with arrows that point from its first point to its last. */
function createRouteLineOverlay(points, colors) {
  const lineOptions = {color: colors.runLine, casingSlot: SLOTS.route, lineSlot: SLOTS.route};
  return {
    id: 'route',
    data: createFeatureCollection(
      createLineFeatures(points, {startIndex: 0, endIndex: points.length - 1}),
    ),
    layers: [
      ...createCasedLineLayers('route', lineOptions, colors),
      {
        ...createIconLayer('route-arrows', SLOTS.routeArrow, {
          'icon-image': 'arrow',
          'icon-size': interpolateByZoom([12.5, 0.7], [16, 1.2]),
          'symbol-placement': 'line',
          'symbol-spacing': 100,
          'icon-allow-overlap': false,
        }),
        minzoom: 12.5,
      },
    ],
  };
}

/** Builds the overlays of a run: its line, its top, its finish and its trailhead. */
export function createRunOverlays({geometry, start}, colors) {
  const markers = [
    {kind: 'trailhead', position: start},
    {kind: 'top', position: geometry[0]},
    {kind: 'finish', position: geometry[geometry.length - 1]},
  ];
  return [
    createRouteLineOverlay(geometry, colors),
    createEndMarkerOverlay('route-markers', markers, colors.runLine, colors),
  ];
}

/** Lists the start and finish markers of a track that has at least one point. */
export function listTrackEndMarkers(points) {
  return [
    {kind: 'start', position: points[0]},
    {kind: 'finish', position: points[points.length - 1]},
  ];
}

/** Builds the overlays of a track that is followed like a run. */
export function createFollowedTrackOverlays(points, colors) {
  return [
    createRouteLineOverlay(points, colors),
    createEndMarkerOverlay('route-markers', listTrackEndMarkers(points), colors.runLine, colors),
  ];
}
