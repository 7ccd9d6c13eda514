import {
  INITIAL_NAVIGATION_STATE,
  updateNavigationState,
} from '../../src/domain/navigation/navigationState';
import {computeRemainingWay} from '../../src/domain/navigation/remainingWay';
import {createRunRoute, createTrackRoute} from '../../src/domain/navigation/route';

const METRES_PER_DEGREE = 111195;

// On the equator, metres east and north convert to degrees by one factor.
function toPosition([eastM, northM]) {
  return {lat: northM / METRES_PER_DEGREE, lon: eastM / METRES_PER_DEGREE};
}

export function createRunFromCorners(corners, facts) {
  const geometry = corners.map(corner => ({...toPosition(corner), alt: corner[2]}));
  return createRunRoute({geometry, ascentType: 'foot', hasSeparateAscentPath: false, ...facts});
}

export function createTrackFromCorners(corners) {
  return createTrackRoute(
    corners.map(corner => ({
      ...toPosition(corner),
      altM: corner[2] ?? null,
      segmentIndex: corner[3] ?? 0,
    })),
  );
}

export function sampleLine([fromEast, fromNorth], [toEast, toNorth], stepM = 5) {
  const stepCount = Math.round(Math.hypot(toEast - fromEast, toNorth - fromNorth) / stepM);
  return Array.from({length: stepCount + 1}, (_, step) => [
    fromEast + ((toEast - fromEast) * step) / stepCount,
    fromNorth + ((toNorth - fromNorth) * step) / stepCount,
  ]);
}

export function repeatPosition(position, count) {
  return Array.from({length: count}, () => position);
}

/** Returns the state after each position, at one fix a second. A third value is the accuracy. */
export function followPositions(route, positions) {
  let state = INITIAL_NAVIGATION_STATE;
  return positions.map((position, index) => {
    const fix = {
      ...toPosition(position),
      altM: 1020,
      accuracyM: position[2] ?? 5,
      timestampMs: index * 1000,
    };
    state = updateNavigationState(route, state, fix);
    return state;
  });
}

export function getFinalStatus(route, positions) {
  return followPositions(route, positions).at(-1).status;
}

export function getFinalWay(route, positions) {
  const way = computeRemainingWay(route, followPositions(route, positions).at(-1));
  const heightM = way.heightM === null ? null : Math.round(way.heightM);
  return {...way, distanceM: Math.round(way.distanceM), heightM};
}
