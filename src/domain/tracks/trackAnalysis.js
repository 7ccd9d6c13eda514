import {computeDistanceM} from '../geo/distance';
import {analyzeActivities} from './activities';

/**
 * Returns each point's distance along the track, and the profile of the points that have an
 * altitude. The gap between two segments adds no distance.
 *
 * @returns {{distancesM: Float64Array, profile: import('../geo/profile').ProfilePoint[]}}
 */
function createTrackProfile(points) {
  const distancesM = new Float64Array(points.length);
  const profile = [];
  let distanceM = 0;
  points.forEach((point, index) => {
    if (index > 0 && points[index - 1].segmentIndex === point.segmentIndex) {
      distanceM += computeDistanceM(points[index - 1], point);
    }
    distancesM[index] = distanceM;
    if (point.altM !== null) {
      profile.push({distanceM, altM: point.altM});
    }
  });
  return {distancesM, profile};
}

/** Adds sections with the activity 'unknown' until `sections` cover all `pointCount` points. */
function fillSectionGaps(sections, pointCount) {
  const filledSections = [];
  let coveredIndex = 0;
  function fillUpTo(endIndex) {
    if (endIndex > coveredIndex) {
      filledSections.push({activity: 'unknown', startIndex: coveredIndex, endIndex});
    }
  }
  for (const section of sections) {
    fillUpTo(section.startIndex);
    filledSections.push(section);
    coveredIndex = section.endIndex;
  }
  fillUpTo(pointCount - 1);
  return filledSections;
}

/**
 * Returns all that a track's screens draw: its `points`, their `profile` and the result of
 * `analyzeActivities`. Here `sections` cover the whole track and have `fromM` and `toM`.
 */
export function analyzeTrack(points) {
  const {distancesM, profile} = createTrackProfile(points);
  const activities = analyzeActivities(points);
  const sections = fillSectionGaps(activities.sections, points.length).map(section => ({
    ...section,
    fromM: distancesM[section.startIndex],
    toM: distancesM[section.endIndex],
  }));
  return {...activities, points, profile, sections};
}
