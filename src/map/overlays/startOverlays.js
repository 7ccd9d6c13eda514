import {FONTS, interpolateByZoom} from '../expressions';
import {SLOTS} from '../layerSlots';
import {createFeatureCollection, createPointFeature} from './features';
import {createDiscLayers, createIconLayer} from './markerLayers';

const CLUSTER = {radius: 36, maxZoom: 12};
const IS_CLUSTER = ['has', 'point_count'];
const IS_RUN = ['!', IS_CLUSTER];

function createStartFeatures(runs) {
  return createFeatureCollection(
    runs.map(({id, name, difficulty, start}) =>
      createPointFeature(start, {runId: id, name, difficulty}),
    ),
  );
}

function getDifficultyColor({difficulty}) {
  const {easy, medium, hard} = difficulty;
  return ['match', ['get', 'difficulty'], 'easy', easy, 'medium', medium, hard];
}

function createMarkerLayers(colors) {
  const beforeId = SLOTS.marker;
  const runDisc = {beforeId, filter: IS_RUN, radius: 8, color: getDifficultyColor(colors)};
  const clusterDisc = {
    beforeId,
    filter: IS_CLUSTER,
    radius: 13,
    color: colors.cluster,
    ringColor: colors.clusterRing,
  };
  return [
    ...createDiscLayers('run-start', runDisc, colors),
    ...createDiscLayers('run-cluster', clusterDisc, colors),
    // Labels avoid icons but not circles, so a transparent icon reserves each marker's area.
    createIconLayer('run-clearance', SLOTS.selection, {
      'icon-image': 'clearance',
      'icon-size': ['case', IS_CLUSTER, 1.35, 0.8],
    }),
  ];
}

function createLabelLayers(colors) {
  return [
    {
      id: 'run-name',
      type: 'symbol',
      beforeId: SLOTS.markerLabel,
      minzoom: 10,
      filter: IS_RUN,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': FONTS.semiBold,
        'text-size': interpolateByZoom([10, 11], [14, 13]),
        'text-variable-anchor': ['top', 'left', 'right', 'bottom'],
        'text-radial-offset': 1.3,
        'text-justify': 'auto',
        'text-max-width': 8,
      },
      paint: {
        'text-color': colors.runLabel,
        'text-halo-color': colors.labelHalo,
        'text-halo-width': 1.5,
      },
    },
    {
      id: 'run-cluster-count',
      type: 'symbol',
      beforeId: SLOTS.markerLabel,
      filter: IS_CLUSTER,
      layout: {
        'text-field': ['to-string', ['get', 'point_count']],
        'text-font': FONTS.semiBold,
        'text-size': 13,
        'text-allow-overlap': true,
      },
      paint: {'text-color': colors.clusterLabel},
    },
  ];
}

/**
 * Builds the clustered start points of runs. Their text has a source of its own, because a source
 * whose glyphs cannot be fetched draws none of its layers.
 *
 * @param {{onPress: Function, onClusterPress: Function}} handlers As in the `Overlay` contract.
 */
export function createStartOverlays(runs, colors, handlers) {
  const source = {data: createStartFeatures(runs), cluster: CLUSTER};
  return [
    {...source, id: 'run-starts', layers: createMarkerLayers(colors), ...handlers},
    {...source, id: 'run-start-labels', layers: createLabelLayers(colors)},
  ];
}

/** Builds the enlarged start point of the selected run, which no cluster hides. */
export function createSelectedStartOverlay(run, colors) {
  const disc = {beforeId: SLOTS.selection, radius: 13, color: getDifficultyColor(colors)};
  return {
    id: 'selected-start',
    data: createStartFeatures([run]),
    layers: [
      ...createDiscLayers('selected-start', disc, colors),
      createIconLayer('selected-start-icon', SLOTS.selection, {'icon-image': 'trailhead'}),
    ],
  };
}
