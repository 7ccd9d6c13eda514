import {computeDistanceM} from '../geo/distance';
import {BACKWARD, FORWARD, updateHypotheses} from './routeMatching';
import {projectOntoRoute} from './routeProjection';

const OFF_ROUTE_DISTANCE_M = 50;
const OFF_ROUTE_DELAY_MS = 15_000;
// Lower than the limit for leaving, so that walking along that limit gives one alert.
const REJOIN_DISTANCE_M = 40;
const FAR_DISTANCE_M = 500;
// A fix that may be further off than the off-route limit cannot tell which side of it the user is on.
export const MAX_FIX_ACCURACY_M = OFF_ROUTE_DISTANCE_M;
const MIN_STEP_M = 5;
const TURNAROUND_DISTANCE_M = 30;
const MAX_SLIP_DISTANCE_M = 100;
const END_DISTANCE_M = 20;

/**
 * @typedef {object} RouteProgress
 * @property {import('./routeProjection').RouteProjection} projection
 * @property {1|-1} direction On a run, `FORWARD` is riding and `BACKWARD` is climbing.
 * @property {number} furthestAlongM The furthest point reached in `direction`.
 *
 * @typedef {object} NavigationState
 * @property {'unknown'|'far'|'approaching'|'onRoute'|'offRoute'|'finished'} status
 * @property {number|null} offsetM The distance to the route.
 * @property {RouteProgress|null} progress The last match. Null until the user reaches the route.
 */

export const INITIAL_NAVIGATION_STATE = {
  status: 'unknown',
  offsetM: null,
  progress: null,
  hypotheses: [],
  matchedFix: null,
  leftAtMs: null,
};

function chooseDirection(route, previous, hypothesis) {
  const {alongM} = hypothesis.projection;
  if (alongM <= END_DISTANCE_M) {
    return FORWARD;
  }
  if (previous === null) {
    return route.kind === 'run' && alongM > route.lengthM / 2 ? BACKWARD : FORWARD;
  }
  const retreatM = (previous.furthestAlongM - alongM) * previous.direction;
  // At a hairpin the match can slip back along the line while the user keeps going.
  const limitM =
    hypothesis.direction === previous.direction ? MAX_SLIP_DISTANCE_M : TURNAROUND_DISTANCE_M;
  return retreatM > limitM ? -previous.direction : previous.direction;
}

function updateProgress(route, previous, hypothesis) {
  const {projection} = hypothesis;
  const {alongM} = projection;
  const direction = chooseDirection(route, previous, hypothesis);
  const isBehind =
    direction === previous?.direction && (alongM - previous.furthestAlongM) * direction < 0;
  return {projection, direction, furthestAlongM: isBehind ? previous.furthestAlongM : alongM};
}

function updateOnRoute(route, state, fix, {offsetM, candidates}) {
  const movedM = state.matchedFix ? computeDistanceM(state.matchedFix, fix) : Infinity;
  // Standing still must not pile up evidence for a neighboring leg.
  if (movedM < MIN_STEP_M && state.status !== 'offRoute') {
    return {...state, offsetM, leftAtMs: null};
  }
  const {accuracyM} = fix;
  const hypotheses = updateHypotheses(route, state.hypotheses, {candidates, movedM, accuracyM});
  const progress = updateProgress(route, state.progress, hypotheses[0]);
  const isFinished =
    progress.direction === FORWARD && route.lengthM - progress.furthestAlongM <= END_DISTANCE_M;
  const status = isFinished ? 'finished' : 'onRoute';
  return {status, offsetM, progress, hypotheses, matchedFix: fix, leftAtMs: null};
}

function updateOffRoute(state, fix, offsetM) {
  // Walking from the finish to the car is no mistake.
  if (state.status === 'finished') {
    return {...state, offsetM};
  }
  const leftAtMs = Math.min(state.leftAtMs ?? Infinity, fix.timestampMs);
  const hasWaited = fix.timestampMs - leftAtMs >= OFF_ROUTE_DELAY_MS;
  return {...state, offsetM, leftAtMs, status: hasWaited ? 'offRoute' : state.status};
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
    return updateOnRoute(route, state, fix, {offsetM, candidates});
  }
  if (state.progress === null) {
    return {...state, offsetM, status: offsetM > FAR_DISTANCE_M ? 'far' : 'approaching'};
  }
  return isAccurate ? updateOffRoute(state, fix, offsetM) : state;
}
