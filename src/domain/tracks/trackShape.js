import {computeTurnDeg, toRadians} from '../geo/angles';

/** The side length of the square that a shape fits into. */
export const SHAPE_SIZE = 100;

const MAX_SHAPE_POINT_COUNT = 160;

function samplePoints(points) {
  const stride = Math.ceil(points.length / MAX_SHAPE_POINT_COUNT);
  const samples = [];
  for (let index = 0; index < points.length - 1; index += stride) {
    samples.push(points[index]);
  }
  return [...samples, points[points.length - 1]];
}

function measureRange(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {center: (min + max) / 2, extent: max - min};
}

/**
 * Returns the outline of a track as SVG path data, north up and centered in a square of
 * `SHAPE_SIZE`. Each segment starts with a zero-length line, so a single point is drawn as a dot.
 */
export function computeTrackShape(points) {
  if (points.length === 0) {
    return '';
  }
  const samples = samplePoints(points);
  const lonScale = Math.cos(toRadians(samples[0].lat));
  const xValues = samples.map(point => computeTurnDeg(samples[0].lon, point.lon) * lonScale);
  const yValues = samples.map(point => -point.lat);
  const xRange = measureRange(xValues);
  const yRange = measureRange(yValues);
  const scale = SHAPE_SIZE / (Math.max(xRange.extent, yRange.extent) || 1);
  const scaleValue = (value, range) => Math.round(SHAPE_SIZE / 2 + (value - range.center) * scale);

  const commands = samples.map((point, index) => {
    const position = `${scaleValue(xValues[index], xRange)} ${scaleValue(yValues[index], yRange)}`;
    const isContinuation = samples[index - 1]?.segmentIndex === point.segmentIndex;
    return isContinuation ? `L${position}` : `M${position}L${position}`;
  });
  return commands.filter((command, index) => command !== commands[index - 1]).join('');
}
