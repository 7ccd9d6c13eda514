import {clamp} from '../../domain/clamp';
import {computeTickStep, listTicks, thinProfile} from '../../domain/geo/profile';

const MAX_DRAWN_POINT_COUNT = 400;
// A level track is drawn level, not with its noise stretched to the chart's height.
const MIN_ALTITUDE_SPAN_M = 40;
const AXIS_MARGINS = {left: 42, right: 8, top: 10, bottom: 24};
const PLAIN_MARGINS = {left: 8, right: 8, top: 8, bottom: 8};

/** Computes the scales, ticks and SVG paths of a profile chart of `width` by `height` points. */
export function computeProfileLayout({points, width, height, hasAxes}) {
  const drawnPoints = thinProfile(points, MAX_DRAWN_POINT_COUNT);
  const altitudesM = drawnPoints.map(point => point.altM);
  const minAltM = Math.min(...altitudesM);
  const maxAltM = Math.max(...altitudesM);
  const lengthM = Math.max(1, points[points.length - 1].distanceM);

  const spanM = Math.max(MIN_ALTITUDE_SPAN_M, maxAltM - minAltM);
  const altitudeStepM = computeTickStep(spanM, 4);
  const floorM = hasAxes ? Math.floor(minAltM / altitudeStepM) * altitudeStepM : minAltM;
  const ceilingM = minAltM + spanM;

  const margins = hasAxes ? AXIS_MARGINS : PLAIN_MARGINS;
  const plot = {...margins, right: width - margins.right, bottom: height - margins.bottom};
  const plotWidth = plot.right - plot.left;
  const getX = distanceM => plot.left + (distanceM / lengthM) * plotWidth;
  const getY = altM =>
    plot.bottom - ((altM - floorM) / (ceilingM - floorM)) * (plot.bottom - plot.top);

  const coordinates = drawnPoints.map(
    point => `${getX(point.distanceM).toFixed(1)} ${getY(point.altM).toFixed(1)}`,
  );
  const linePath = `M${coordinates.join('L')}`;

  return {
    plot,
    minAltM,
    maxAltM,
    lengthM,
    drawnPoints,
    linePath,
    areaPath: `${linePath}V${plot.bottom}H${getX(drawnPoints[0].distanceM)}Z`,
    altitudeTicksM: listTicks(floorM, ceilingM, altitudeStepM),
    distanceTicksM: listTicks(0, lengthM, Math.max(100, computeTickStep(lengthM, 6))),
    getX,
    getY,
    getDistanceM: x => clamp((x - plot.left) / plotWidth, 0, 1) * lengthM,
  };
}
