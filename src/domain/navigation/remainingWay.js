import {FORWARD} from './routeMatching';

// A track that rises less than this before its end counts as a descent.
const MIN_CLIMB_M = 20;

function findAltitudeRange(vertices, startIndex, endIndex, altM) {
  let [minAltM, maxAltM] = [altM, altM];
  for (let index = startIndex; index < endIndex; index += 1) {
    minAltM = Math.min(minAltM, vertices[index].altM);
    maxAltM = Math.max(maxAltM, vertices[index].altM);
  }
  return {minAltM, maxAltM};
}

function computeRemainingHeight({kind, vertices}, {index, altM}, isForward) {
  if (altM === null) {
    return {isClimbing: false, heightM: null};
  }
  const {minAltM, maxAltM} = isForward
    ? findAltitudeRange(vertices, index + 1, vertices.length, altM)
    : findAltitudeRange(vertices, 0, index + 1, altM);
  const isClimbing = kind === 'run' ? !isForward : maxAltM - altM >= MIN_CLIMB_M;
  return {isClimbing, heightM: isClimbing ? maxAltM - altM : altM - minAltM};
}

/**
 * Returns what is left of a route in a navigation state, or all of it before the user has reached
 * it. `heightM` is the height to the highest point ahead while climbing, else to the lowest, and
 * null without altitudes.
 *
 * @returns {{goal: 'finish'|'top'|'start', distanceM: number, isClimbing: boolean,
 *   heightM: number|null}}
 */
export function computeRemainingWay(route, {status, progress, bypass}) {
  if (status === 'ascending') {
    return {goal: 'top', isClimbing: true, ...bypass.toTop};
  }
  const projection = progress?.projection ?? {...route.vertices[0], index: 0};
  const isForward = progress === null || progress.direction === FORWARD;
  const backwardGoal = route.kind === 'run' ? 'top' : 'start';
  return {
    goal: isForward ? 'finish' : backwardGoal,
    distanceM: isForward ? route.lengthM - projection.alongM : projection.alongM,
    ...computeRemainingHeight(route, projection, isForward),
  };
}
