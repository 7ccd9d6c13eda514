import {FORWARD} from './routeMatching';

// A track that rises less than this before its end counts as a descent.
const MIN_CLIMB_M = 20;

function findAltitudeRange({vertices, blocks}, startIndex, endIndex, altM) {
  let [minAltM, maxAltM] = [altM, altM];
  for (const block of blocks) {
    if (block.startIndex >= startIndex && block.endIndex <= endIndex) {
      minAltM = Math.min(minAltM, block.minAltM);
      maxAltM = Math.max(maxAltM, block.maxAltM);
      continue;
    }
    const overlapEndIndex = Math.min(block.endIndex, endIndex);
    for (let index = Math.max(block.startIndex, startIndex); index < overlapEndIndex; index += 1) {
      minAltM = Math.min(minAltM, vertices[index].altM);
      maxAltM = Math.max(maxAltM, vertices[index].altM);
    }
  }
  return {minAltM, maxAltM};
}

function computeRemainingHeight(route, {index, altM}, isForward) {
  if (altM === null) {
    return {isClimbing: false, heightM: null};
  }
  const {minAltM, maxAltM} = isForward
    ? findAltitudeRange(route, index + 1, route.vertices.length, altM)
    : findAltitudeRange(route, 0, index + 1, altM);
  const isClimbing = route.kind === 'run' ? !isForward : maxAltM - altM >= MIN_CLIMB_M;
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
