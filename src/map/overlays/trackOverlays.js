import {SLOTS} from '../layerSlots';
import {createFeatureCollection, createLineFeatures} from './features';
import {createCasedLineLayers, createEndMarkerOverlay, listTrackEndMarkers} from './routeOverlays';

// A live track is drawn in three parts, which end at multiples of these point counts.
const LIVE_PART_STEPS = [1024, 32, 1];

function createTrackLayers(id, colors) {
  const lineOptions = {
    color: ['get', 'color'],
    casingSlot: SLOTS.trackCasing,
    lineSlot: SLOTS.track,
  };
  return createCasedLineLayers(id, lineOptions, colors);
}

/**
 * Builds the overlays of a finished track: its line, its start and its finish.
 *
 * @param {{lat: number, lon: number, segmentIndex: number}[]} points
 * @param {{startIndex: number, endIndex: number, color: string}[]} [sections] The ranges to draw,
 *   bottom to top, with both ends included. The default is the whole track in the accent color.
 */
export function createTrackOverlays(points, colors, sections) {
  if (points.length === 0) {
    return [];
  }
  const wholeTrack = {startIndex: 0, endIndex: points.length - 1, color: colors.track};
  const features = (sections?.length ? sections : [wholeTrack]).flatMap(section =>
    createLineFeatures(points, section, {color: section.color}),
  );
  return [
    {
      id: 'track',
      data: createFeatureCollection(features),
      layers: createTrackLayers('track', colors),
    },
    createEndMarkerOverlay('track-markers', listTrackEndMarkers(points), colors.track, colors),
  ];
}

/**
 * Returns a function that builds the overlays of a growing track from all of its points. Parts that
 * have not changed keep their identity, so a new point uploads at most 32 points in most calls,
 * however long the track is.
 */
export function createLiveTrackBuilder(colors) {
  const parts = LIVE_PART_STEPS.map(step => {
    const id = `live-track-${step}`;
    return {step, key: null, overlay: {id, layers: createTrackLayers(id, colors)}};
  });

  return function buildLiveTrackOverlays(points) {
    if (points.length === 0) {
      return [];
    }
    const lastIndex = points.length - 1;
    let startIndex = 0;
    return parts.map(part => {
      const endIndex = lastIndex - (lastIndex % part.step);
      // The position tells a new recording from the previous one.
      const key = `${startIndex}/${endIndex}/${points[endIndex].lat}/${points[endIndex].lon}`;
      if (key !== part.key) {
        const lines = createLineFeatures(points, {startIndex, endIndex}, {color: colors.track});
        part.key = key;
        part.overlay = {...part.overlay, data: createFeatureCollection(lines)};
      }
      startIndex = endIndex;
      return part.overlay;
    });
  };
}
