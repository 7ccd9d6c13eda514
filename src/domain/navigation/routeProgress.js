import {BACKWARD, FORWARD} from './routeMatching';

const END_DISTANCE_M = 20;
const MAX_END_ZONE_M = 150;
const TURNAROUND_DISTANCE_M = 30;
const MAX_SLIP_DISTANCE_M = 100;
// A match changes legs if it moves this much further along the line than the user has moved.
const MIN_LEG_CHANGE_M = 60;
// After a longer gap between fixes, any leg is plausible.
const MAX_LEG_CHANGE_STEP_M = 200;

/**
 * @typedef {object} RouteProgress
 * @property {import('./routeProjection').RouteProjection} projection
 * @property {1|-1} direction On a run, `FORWARD` is riding and `BACKWARD` is climbing.
 * @property {number} furthestAlongM The furthest point reached in `direction`.
 */

/** Returns 'top' or 'bottom' near the ends of a run, where users move in no direction, else null. */
export function getEndZone({kind, lengthM}, alongM) {
  const zoneM = Math.min(MAX_END_ZONE_M, lengthM / 3);
  if (kind !== 'run' || (alongM > zoneM && alongM < lengthM - zoneM)) {
    return null;
  }
  return alongM <= zoneM ? 'top' : 'bottom';
}

/** Returns the progress of a user who starts at `projection` in `direction`. */
export function createProgress(projection, direction) {
  return {projection, direction, furthestAlongM: projection.alongM};
}

/** Returns whether `progress` has reached the route's last point, going forwards. */
export function hasFinished(route, {direction, furthestAlongM}) {
  return direction === FORWARD && route.lengthM - furthestAlongM <= END_DISTANCE_M;
}

function chooseDirection(route, previous, hypothesis) {
  const {alongM} = hypothesis.projection;
  if (alongM <= END_DISTANCE_M) {
    return FORWARD;
  }
  if (previous === null) {
    return route.kind === 'run' && alongM > route.lengthM / 2 ? BACKWARD : FORWARD;
  }
  // A few steps back down before setting off are no ride.
  if (previous.direction === BACKWARD && getEndZone(route, previous.furthestAlongM) === 'bottom') {
    return BACKWARD;
  }
  const retreatM = (previous.furthestAlongM - alongM) * previous.direction;
  // At a hairpin the match can slip back along the line while the user keeps going.
  const limitM =
    hypothesis.direction === previous.direction ? MAX_SLIP_DISTANCE_M : TURNAROUND_DISTANCE_M;
  return retreatM > limitM ? -previous.direction : previous.direction;
}

/**
 * Advances `previous`, which may be null, to the most likely `hypothesis` of a fix that is `movedM`
 * from the last one. A change of legs is a shortcut or a corrected match, not a turnaround.
 *
 * @returns {RouteProgress}
 */
export function updateProgress(route, previous, hypothesis, movedM) {
  const {projection} = hypothesis;
  const {alongM} = projection;
  const isOnOtherLeg =
    previous !== null &&
    movedM < MAX_LEG_CHANGE_STEP_M &&
    Math.abs(alongM - previous.projection.alongM) > movedM + MIN_LEG_CHANGE_M;
  if (isOnOtherLeg) {
    return createProgress(projection, previous.direction);
  }

  const direction = chooseDirection(route, previous, hypothesis);
  const progress = createProgress(projection, direction);
  const isBehind =
    direction === previous?.direction && (alongM - previous.furthestAlongM) * direction < 0;
  return isBehind ? {...progress, furthestAlongM: previous.furthestAlongM} : progress;
}
