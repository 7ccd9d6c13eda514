/**
 * The way up beside a run: a lift or a separate path. It leaves the line at the bottom and may cross
 * it many times, so being off the line raises no alert until the user has followed the line again.
 *
 * @typedef {object} Bypass
 * @property {{fix: object, alongM: number}|null} entry Where the user came close to the line.
 * @property {{distanceM: number, heightM: number|null}} [toTop] In a straight line.
 */
import {computeDistanceM} from '../geo/distance';
import {BACKWARD, FORWARD} from './routeMatching';
import {createProgress, getEndZone} from './routeProgress';

const FOLLOW_OFFSET_M = 25;
const MIN_RIDE_DISTANCE_M = 100;
// Longer, because a separate path often shares a stretch with the run.
const MIN_CLIMB_DISTANCE_M = 250;
// Anything faster uphill is a lift above the line.
const MAX_CLIMBING_SPEED_MPS = 2;
// Walking from the finish to the car is not the start of a second lap.
const MIN_SECOND_LAP_GAIN_M = 200;
const MAX_DETOUR_M = 500;

export const NEW_BYPASS = {entry: null};

/** Returns whether leaving the line in `state` leads up a run by another way, or home. */
export function isBypassing(route, {progress, bypass}) {
  if (bypass !== null) {
    return true;
  }
  return route.hasOtherWayUp && getEndZone(route, progress.projection.alongM) === 'bottom';
}

function createAscendingState(route, state, fix, entry) {
  const [top] = route.vertices;
  const heightM = fix.altM === null ? null : Math.max(0, top.altM - fix.altM);
  const toTop = {distanceM: computeDistanceM(fix, top), heightM};
  return {...state, status: 'ascending', progress: null, bypass: {entry, toTop}};
}

/** Advances a bypassing `state` by a fix that is off the line. */
export function updateBypassOffRoute(route, state, fix) {
  const [top] = route.vertices;
  const gainM =
    computeDistanceM(route.vertices[route.vertices.length - 1], top) - computeDistanceM(fix, top);
  if (state.status === 'finished' && gainM < MIN_SECOND_LAP_GAIN_M) {
    return state;
  }
  if (gainM < -MAX_DETOUR_M && state.offsetM > MAX_DETOUR_M) {
    return {...state, status: 'far', progress: null, bypass: null};
  }
  return createAscendingState(route, state, fix, null);
}

/** Returns the direction in which the user has followed the line since `entry`, or null. */
function getFollowedDirection(entry, fix, alongM) {
  const distanceM = computeDistanceM(entry.fix, fix);
  if (alongM > entry.alongM) {
    return distanceM >= MIN_RIDE_DISTANCE_M ? FORWARD : null;
  }
  const durationS = (fix.timestampMs - entry.fix.timestampMs) / 1000;
  const isWalking = distanceM <= durationS * MAX_CLIMBING_SPEED_MPS;
  return isWalking && distanceM >= MIN_CLIMB_DISTANCE_M ? BACKWARD : null;
}

/** Decides whether `matchedState`, which follows a bypassing `state`, is more than a crossing. */
export function updateBypassOnRoute(route, state, matchedState, fix) {
  const {projection} = matchedState.hypotheses[0];
  const {alongM} = projection;
  const isClose = matchedState.offsetM <= FOLLOW_OFFSET_M;
  const entry = isClose ? (state.bypass.entry ?? {fix, alongM}) : null;
  const direction = entry && getFollowedDirection(entry, fix, alongM);
  if (direction) {
    return {...matchedState, progress: createProgress(projection, direction), bypass: null};
  }
  if (state.progress !== null || getEndZone(route, alongM) !== null) {
    return {...matchedState, bypass: {entry}};
  }
  return createAscendingState(route, matchedState, fix, entry);
}
