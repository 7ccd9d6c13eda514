import {computeDistanceM} from '../geo/distance';
import {isBypassing, NEW_BYPASS, updateBypassOffRoute, updateBypassOnRoute} from './bypass';
import {updateHypotheses} from './routeMatching';
import {hasFinished, updateProgress} from './routeProgress';
import {projectOntoRoute} from './routeProjection';

const OFF_ROUTE_DISTANCE_M = 50;
const OFF_ROUTE_DELAY_MS = 15_000;
// Lower than the limit for leaving, so that walking along that limit gives one alert.
const REJOIN_DISTANCE_M = 40;
const FAR_DISTANCE_M = 500;
// A fix that may be further off than the off-route limit cannot tell which side of it the user is on.
export const MAX_FIX_ACCURACY_M = OFF_ROUTE_DISTANCE_M;
const MIN_STEP_M = 5;
// A step in this range is too long for a sled in one second and too short for a gap in the fixes.
const OUTLIER_STEP_RANGE_M = {min: 25, max: 200};

/**
 * @typedef {object} NavigationState
 * @property {'unknown'|'far'|'approaching'|'ascending'|'onRoute'|'offRoute'|'finished'} status
 * @property {number|null} offsetM The distance to the route.
 * @property {import('./routeProgress').RouteProgress|null} progress The last match. Null until the
 *   user reaches the route, and while they are `ascending` beside it.
 * @property {import('./bypass').Bypass|null} bypass
 */

export const INITIAL_NAVIGATION_STATE = {
  status: 'unknown',
  offsetM: null,
  progress: null,
  bypass: null,
  hypotheses: [],
  matchedFix: null,
  hasSkippedFix: false,
  leftAtMs: null,
};

function updateOnRoute(route, state, fix, {offsetM, candidates}) {
  const movedM = state.matchedFix ? computeDistanceM(state.matchedFix, fix) : Infinity;
  // A single outlier would look like a turnaround, so a long step waits for the next fix.
  const hasSkippedFix =
    !state.hasSkippedFix && movedM > OUTLIER_STEP_RANGE_M.min && movedM < OUTLIER_STEP_RANGE_M.max;
  // Standing still must not accumulate evidence for a neighboring leg.
  const isStanding = movedM < MIN_STEP_M;
  if ((isStanding || hasSkippedFix) && state.progress !== null && state.status !== 'offRoute') {
    return {...state, offsetM, hasSkippedFix, leftAtMs: null};
  }
  const {accuracyM} = fix;
  const hypotheses = updateHypotheses(route, state.hypotheses, {candidates, movedM, accuracyM});
  const progress = updateProgress(route, state.progress, hypotheses[0], movedM);
  const status = hasFinished(route, progress) ? 'finished' : 'onRoute';
  return {
    ...state,
    status,
    offsetM,
    progress,
    hypotheses,
    matchedFix: fix,
    hasSkippedFix: false,
    leftAtMs: null,
  };
}

function updateBeforeRoute(route, state, offsetM, isAccurate) {
  if (offsetM > FAR_DISTANCE_M) {
    return {...state, offsetM, status: 'far', bypass: null};
  }
  // A lift may start away from the line, so the first match may be only a crossing.
  const bypass = route.hasOtherWayUp && isAccurate ? NEW_BYPASS : state.bypass;
  return {...state, offsetM, status: 'approaching', bypass};
}

function updateOffRoute(route, state, fix, offsetM) {
  const leftAtMs = Math.min(state.leftAtMs ?? Infinity, fix.timestampMs);
  const leftState = {...state, offsetM, leftAtMs};
  const isWaiting = state.progress !== null && fix.timestampMs - leftAtMs < OFF_ROUTE_DELAY_MS;
  if (isWaiting) {
    return leftState;
  }
  if (isBypassing(route, state)) {
    return updateBypassOffRoute(route, leftState, fix);
  }
  // Walking from the end of a track to the car raises no alert.
  return state.status === 'finished' ? leftState : {...leftState, status: 'offRoute'};
}

/**
 * Advances the navigation along `route` by one location fix.
 *
 * @returns {NavigationState}
 */
export function updateNavigationState(route, state, fix) {
  const radiusM = state.status === 'offRoute' ? REJOIN_DISTANCE_M : OFF_ROUTE_DISTANCE_M;
  const {offsetM, candidates} = projectOntoRoute(route, fix, radiusM);
  const isAccurate = fix.accuracyM <= MAX_FIX_ACCURACY_M;

  if (isAccurate && candidates.length > 0) {
    const matchedState = updateOnRoute(route, state, fix, {offsetM, candidates});
    if (matchedState.status === 'finished' && route.kind === 'run') {
      // A second lap may begin with any way up.
      return {...matchedState, bypass: NEW_BYPASS};
    }
    return state.bypass ? updateBypassOnRoute(route, state, matchedState, fix) : matchedState;
  }
  if (state.progress === null && state.status !== 'ascending') {
    return updateBeforeRoute(route, state, offsetM, isAccurate);
  }
  return isAccurate ? updateOffRoute(route, state, fix, offsetM) : state;
}
