import {clamp} from '../clamp';
import {computeTurnDeg, normalizeAngleDeg, toDegrees, toRadians} from '../geo/angles';
import {MAX_BEARING_OFFSET_DEG} from './peakSightings';

// The camera library reports no field of view. These are typical of a phone's main camera.
const LONG_SIDE_FIELD_OF_VIEW_DEG = 67;
const PICTURE_ASPECT_RATIO = 4 / 3;

const FADE_DISTANCE_PX = 12;

const MAX_HEADING_CORRECTION_DEG = 45;
const MAX_PITCH_CORRECTION_DEG = 15;

/**
 * @typedef {{widthPx: number, heightPx: number, headerHeightPx: number, focalLengthPx: number}} Viewport
 * @typedef {{headingDeg: number, pitchDeg: number}} Alignment A correction of the camera's pose.
 */

/**
 * Describes a portrait camera picture that is cropped to fill a view, whose top a header covers.
 *
 * @returns {Viewport}
 */
export function createViewport(widthPx, heightPx, headerHeightPx = 0) {
  const longSidePx = Math.max(heightPx, widthPx * PICTURE_ASPECT_RATIO);
  const focalLengthPx = longSidePx / 2 / Math.tan(toRadians(LONG_SIDE_FIELD_OF_VIEW_DEG / 2));
  return {widthPx, heightPx, headerHeightPx, focalLengthPx};
}

/** Returns the alignment that moves the labels by a drag of `{dx, dy}` pixels. */
export function dragAlignment(alignment, {dx, dy}, viewport) {
  const headingDeg = alignment.headingDeg - toDegrees(dx / viewport.focalLengthPx);
  const pitchDeg = alignment.pitchDeg + toDegrees(dy / viewport.focalLengthPx);
  return {
    headingDeg: clamp(headingDeg, -MAX_HEADING_CORRECTION_DEG, MAX_HEADING_CORRECTION_DEG),
    pitchDeg: clamp(pitchDeg, -MAX_PITCH_CORRECTION_DEG, MAX_PITCH_CORRECTION_DEG),
  };
}

/** Returns the camera pose with `alignment` applied. */
export function alignPose(pose, alignment) {
  return {
    headingDeg: normalizeAngleDeg(pose.headingDeg + alignment.headingDeg),
    pitchDeg: pose.pitchDeg + alignment.pitchDeg,
    rollDeg: pose.rollDeg,
  };
}

function projectSummit(sighting, pose, viewport) {
  const offset = toRadians(sighting.bearingDeg - pose.headingDeg);
  const elevation = toRadians(sighting.elevationDeg);
  const pitch = toRadians(pose.pitchDeg);
  const right = Math.cos(elevation) * Math.sin(offset);
  const ahead = Math.cos(elevation) * Math.cos(offset);
  const depth = ahead * Math.cos(pitch) + Math.sin(elevation) * Math.sin(pitch);
  const up = Math.sin(elevation) * Math.cos(pitch) - ahead * Math.sin(pitch);
  return {
    summitX: viewport.widthPx / 2 + (viewport.focalLengthPx * right) / depth,
    summitY: viewport.heightPx / 2 - (viewport.focalLengthPx * up) / depth,
  };
}

// Each axis is projected on its own. The tangent never brings two angles closer together than they
// are at the center, so labels that are apart in the layout stay apart in every pose.
function projectBox(label, pose, {widthPx, heightPx, focalLengthPx}) {
  const leftOffset = toRadians(label.leftDeg - pose.headingDeg);
  const bottomOffset = toRadians(label.bottomDeg - pose.pitchDeg);
  return {
    left: widthPx / 2 + focalLengthPx * Math.tan(leftOffset),
    top: heightPx / 2 - focalLengthPx * Math.tan(bottomOffset) - label.heightPx,
  };
}

function rollPoint(x, y, pose, viewport) {
  const roll = toRadians(pose.rollDeg);
  const offsetX = x - viewport.widthPx / 2;
  const offsetY = y - viewport.heightPx / 2;
  return {
    x: viewport.widthPx / 2 + offsetX * Math.cos(roll) + offsetY * Math.sin(roll),
    y: viewport.heightPx / 2 - offsetX * Math.sin(roll) + offsetY * Math.cos(roll),
  };
}

// A label fades as its summit or its center reaches a side of the view, under the header, and
// towards ±30°, which a phone held sideways shows. A hard limit would make it blink with the
// tremor of a hand.
function computeOpacity({label, left, top, summitX, summitY}, pose, viewport) {
  const summit = rollPoint(summitX, summitY, pose, viewport);
  const topCenter = rollPoint(left + label.widthPx / 2, top, pose, viewport);
  const offsetDeg = Math.abs(computeTurnDeg(pose.headingDeg, label.sighting.bearingDeg));
  const clearancePx = Math.min(
    toRadians(MAX_BEARING_OFFSET_DEG - offsetDeg) * viewport.focalLengthPx,
    Math.min(summit.x, topCenter.x),
    viewport.widthPx - Math.max(summit.x, topCenter.x),
    topCenter.y + FADE_DISTANCE_PX - viewport.headerHeightPx,
  );
  return clamp(clearancePx / FADE_DISTANCE_PX, 0, 1);
}

/**
 * Computes one frame: the labels within ±30° of the heading that are in the view. Coordinates
 * are those of a level camera. Rotate them about the view's center by `-pose.rollDeg`.
 *
 * @param {import('./peakLabelLayout').PeakLabel[]} labels
 * @param {import('./orientation').CameraPose} pose
 * @param {Viewport} viewport
 * @returns {{label: object, left: number, top: number, summitX: number, summitY: number,
 *   opacity: number}[]}
 */
export function projectPeakLabels(labels, pose, viewport) {
  const halfDiagonalPx = Math.hypot(viewport.widthPx, viewport.heightPx) / 2;
  const maxPitchOffsetDeg = toDegrees(Math.atan(halfDiagonalPx / viewport.focalLengthPx));
  return labels
    .filter(
      ({sighting}) =>
        Math.abs(computeTurnDeg(pose.headingDeg, sighting.bearingDeg)) <= MAX_BEARING_OFFSET_DEG &&
        Math.abs(sighting.elevationDeg - pose.pitchDeg) <= maxPitchOffsetDeg,
    )
    .map(label => ({
      label,
      ...projectBox(label, pose, viewport),
      ...projectSummit(label.sighting, pose, viewport),
    }))
    .map(projection => ({...projection, opacity: computeOpacity(projection, pose, viewport)}))
    .filter(projection => projection.opacity > 0);
}

/** Returns the labelled sightings within ±30° of `headingDeg` whose label has left each side. */
export function findEdgeSightings(labels, headingDeg, viewport) {
  const halfViewDeg = toDegrees(Math.atan(viewport.widthPx / 2 / viewport.focalLengthPx));
  const edges = {left: [], right: []};
  for (const {sighting, leftDeg, widthPx} of labels) {
    const offsetDeg = computeTurnDeg(headingDeg, sighting.bearingDeg);
    const centerDeg = leftDeg + toDegrees(widthPx / 2 / viewport.focalLengthPx);
    const centerOffsetDeg = computeTurnDeg(headingDeg, centerDeg);
    const isOutside = Math.max(Math.abs(offsetDeg), Math.abs(centerOffsetDeg)) > halfViewDeg;
    if (isOutside && Math.abs(offsetDeg) <= MAX_BEARING_OFFSET_DEG) {
      edges[offsetDeg < 0 ? 'left' : 'right'].push(sighting);
    }
  }
  return edges;
}
