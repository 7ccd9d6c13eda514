import {filterSightingsAhead} from '../../domain/instruments/peakSightings';

const MIN_UPRIGHT_PITCH_DEG = -45;

// Beyond this angle from the camera's axis, a summit is behind the header or the bottom panel.
const MAX_VISIBLE_OFFSET_DEG = 24;

/** Returns the key, under `tools.peakFinder.hints`, of the most useful advice for a pose. */
export function selectHint({labels, pose, isAligned, hasAltitude}) {
  if (pose.pitchDeg < MIN_UPRIGHT_PITCH_DEG) {
    return 'holdUpright';
  }
  const sightings = labels.map(label => label.sighting);
  const offsetsDeg = filterSightingsAhead(sightings, pose.headingDeg).map(
    sighting => sighting.elevationDeg - pose.pitchDeg,
  );
  if (offsetsDeg.length === 0) {
    return 'turn';
  }
  if (offsetsDeg.every(offsetDeg => Math.abs(offsetDeg) > MAX_VISIBLE_OFFSET_DEG)) {
    return offsetsDeg[0] > 0 ? 'tiltUp' : 'tiltDown';
  }
  if (isAligned) {
    return 'aligned';
  }
  return hasAltitude ? 'drag' : 'noAltitude';
}
