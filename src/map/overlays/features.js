import {toCoordinates} from '../coordinates';

export function createFeatureCollection(features) {
  return {type: 'FeatureCollection', features};
}

export function createPointFeature(position, properties = {}) {
  return {
    type: 'Feature',
    properties,
    geometry: {type: 'Point', coordinates: toCoordinates(position)},
  };
}

/**
 * Builds one line per segment from the points `startIndex` to `endIndex`, both included. Nothing
 * connects points whose `segmentIndex` differs, and a segment with a single point has no line.
 */
export function createLineFeatures(points, {startIndex, endIndex}, properties = {}) {
  const lines = [];
  for (let index = startIndex; index <= endIndex; index += 1) {
    if (index === startIndex || points[index].segmentIndex !== points[index - 1].segmentIndex) {
      lines.push([]);
    }
    lines[lines.length - 1].push(toCoordinates(points[index]));
  }
  return lines
    .filter(coordinates => coordinates.length > 1)
    .map(coordinates => ({
      type: 'Feature',
      properties,
      geometry: {type: 'LineString', coordinates},
    }));
}
