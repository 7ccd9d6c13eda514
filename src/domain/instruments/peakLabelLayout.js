import {computeTurnDeg, normalizeAngleDeg, toDegrees} from '../geo/angles';

// A mountain is taken to hide at least what lies behind a cone with this gradient (31°).
const FLANK_GRADIENT = 0.6;

const MIN_SUMMIT_SPACING_PX = 34;
const MIN_LEADER_LENGTH_PX = 26;
const LEADER_INSET_PX = 18;
const LABEL_GAP_PX = 6;
const TIER_COUNT = 3;

/**
 * @typedef {object} PeakLabel A label at a fixed position on the sky. It does not depend on the
 *   phone's pose, so labels keep their arrangement while the phone moves.
 * @property {import('./peakSightings').Sighting} sighting
 * @property {number} leftDeg The bearing of the left edge.
 * @property {number} bottomDeg The elevation angle of the bottom edge.
 * @property {number} widthPx
 * @property {number} heightPx
 */

function isDominated(sighting, higherSighting, minSpacingDeg) {
  const offsetDeg = Math.abs(computeTurnDeg(higherSighting.bearingDeg, sighting.bearingDeg));
  const flankElevationDeg = higherSighting.elevationDeg - FLANK_GRADIENT * offsetDeg;
  const isHidden =
    higherSighting.distanceM < sighting.distanceM && flankElevationDeg > sighting.elevationDeg;
  return offsetDeg < minSpacingDeg || isHidden;
}

function selectSkyline(sightings, minSpacingDeg) {
  const skyline = [];
  for (const sighting of sightings) {
    if (!skyline.some(higherSighting => isDominated(sighting, higherSighting, minSpacingDeg))) {
      skyline.push(sighting);
    }
  }
  return skyline;
}

// A box is `{left, bottom, width, height}` in degrees of bearing and elevation.
function doBoxesCollide(first, second, gapDeg) {
  const secondLeft = first.left + computeTurnDeg(first.left, second.left);
  return (
    secondLeft < first.left + first.width + gapDeg &&
    first.left < secondLeft + second.width + gapDeg &&
    second.bottom < first.bottom + first.height + gapDeg &&
    first.bottom < second.bottom + second.height + gapDeg
  );
}

// Lists the placements of a label: on each tier, centered over its summit and then to either side.
function listPlacements({bearingDeg, elevationDeg}, {widthPx, heightPx}, degPerPx) {
  const placements = [];
  for (let tier = 0; tier < TIER_COUNT; tier += 1) {
    const leaderDeg = (MIN_LEADER_LENGTH_PX + tier * (heightPx + 2 * LABEL_GAP_PX)) * degPerPx;
    for (const leftOffsetPx of [widthPx / 2, LEADER_INSET_PX, widthPx - LEADER_INSET_PX]) {
      placements.push({
        leader: {left: bearingDeg, bottom: elevationDeg, width: 0, height: leaderDeg},
        box: {
          left: bearingDeg - leftOffsetPx * degPerPx,
          bottom: elevationDeg + leaderDeg,
          width: widthPx * degPerPx,
          height: heightPx * degPerPx,
        },
      });
    }
  }
  return placements;
}

function isWithinAngle(firstDeg, secondDeg, maxOffsetDeg) {
  return Math.abs(computeTurnDeg(firstDeg, secondDeg)) < maxOffsetDeg;
}

// Returns the first of the placements that leave the most `sightings` room for a leader line.
function selectPlacement(placements, sightings, gapDeg) {
  const coveredCounts = placements.map(
    ({box}) =>
      sightings.filter(
        ({bearingDeg}) =>
          normalizeAngleDeg(bearingDeg - box.left + gapDeg) < box.width + 2 * gapDeg,
      ).length,
  );
  return placements[coveredCounts.indexOf(Math.min(...coveredCounts))];
}

function doPlacementsCollide(first, second, gapDeg) {
  return (
    doBoxesCollide(first.box, second.box, gapDeg) ||
    doBoxesCollide(first.box, second.leader, gapDeg) ||
    doBoxesCollide(first.leader, second.box, gapDeg)
  );
}

/**
 * Places labels around the whole horizon so that none touches another label or its leader line.
 * Where space runs out, the peaks that stand highest in the view keep theirs.
 *
 * @param {import('./peakSightings').Sighting[]} sightings Highest elevation angle first.
 * @param {number} focalLengthPx
 * @param {(peak: object) => {widthPx: number, heightPx: number}} measureLabel
 *   Every label must have the same height.
 * @returns {PeakLabel[]} In the order of `sightings`.
 */
export function layOutPeakLabels(sightings, focalLengthPx, measureLabel) {
  const degPerPx = toDegrees(1 / focalLengthPx);
  const gapDeg = LABEL_GAP_PX * degPerPx;
  const skyline = selectSkyline(sightings, MIN_SUMMIT_SPACING_PX * degPerPx);
  const placements = [];
  const labels = [];
  skyline.forEach((sighting, index) => {
    const size = measureLabel(sighting.peak);
    const reachDeg = size.widthPx * degPerPx + gapDeg;
    const nearbyPlacements = placements.filter(({leader, box}) =>
      isWithinAngle(sighting.bearingDeg, leader.left, reachDeg + box.width),
    );
    const freePlacements = listPlacements(sighting, size, degPerPx).filter(
      candidate => !nearbyPlacements.some(other => doPlacementsCollide(candidate, other, gapDeg)),
    );
    if (freePlacements.length > 0) {
      const lowerNeighbors = skyline
        .slice(index + 1)
        .filter(({bearingDeg}) => isWithinAngle(sighting.bearingDeg, bearingDeg, reachDeg));
      const placement = selectPlacement(freePlacements, lowerNeighbors, gapDeg);
      placements.push(placement);
      labels.push({
        sighting,
        leftDeg: placement.box.left,
        bottomDeg: placement.box.bottom,
        ...size,
      });
    }
  });
  return labels;
}
