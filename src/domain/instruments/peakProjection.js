import {clamp} from '../clamp';
import {computeTurnDeg, normalizeAngleDeg, toDegrees, toRadians} from '../geo/angles';
import {MAX_BEARING_OFFSET_DEG} from './peakSightings';

// The camera library reports no field of view. These are typical of a phone's main camera.
const LONG_SIDE_FIELD_OF_VIEW_DEG = 67;
const PICTURE_ASPECT_RATIO = 4 / 3;

const MAX_HEADING_CORRECTION_DEG = 45;
const MAX_PITCH_CORRECTION_DEG = 15;

/**
 * @typedef {{widthPx: number, heightPx: number, focalLengthPx: number}} Viewport
 * @typedef {{headingDeg: number, pitchDeg: number}} Alignment A correction of the camera's pose.
 */

/**
 * Describes a portrait camera picture that is cropped to fill a view.
 *
 * @returns {Viewport}
 */
export function createViewport(widthPx, heightPx) {
  const longSidePx = Math.max(heightPx, widthPx * PICTURE_ASPECT_RATIO);
  const focalLengthPx = longSidePx / 2 / Math.tan(toRadians(LONG_SIDE_FIELD_OF_VIEW_DEG / 2));
  return {widthPx, heightPx, focalLengthPx};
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

/**
 * Computes one frame: the labels within ±30° of the heading that can reach the view. Coordinates
 * are those of a level camera. Rotate them about the view's center by `-pose.rollDeg`.
 *
 * @param {import('./peakLabelLayout').PeakLabel[]} labels
 * @param {import('./orientation').CameraPose} pose
 * @param {Viewport} viewport
 * @returns {{label: object, left: number, top: number, summitX: number, summitY: number}[]}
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
    }));
}

/** Returns the labelled sightings within ±30° of `headingDeg` that lie beyond each side edge. */
export function findEdgeSightings(labels, headingDeg, viewport) {
  const halfViewDeg = toDegrees(Math.atan(viewport.widthPx / 2 / viewport.focalLengthPx));
  const edges = {left: [], right: []};
  for (const {sighting} of labels) {
    const offsetDeg = computeTurnDeg(headingDeg, sighting.bearingDeg);
    if (Math.abs(offsetDeg) > halfViewDeg && Math.abs(offsetDeg) <= MAX_BEARING_OFFSET_DEG) {
      edges[offsetDeg < 0 ? 'left' : 'right'].push(sighting);
    }
  }
  return edges;
}
