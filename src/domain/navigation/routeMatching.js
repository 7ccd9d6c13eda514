/**
 * Decides which pass of a route the user is on. The nearest one is often wrong between the legs of
 * a switchback, and says nothing on a path that a track takes twice. So every pass keeps the cost
 * of the cheapest history that leads to it (the Viterbi algorithm). Costs are in metres.
 *
 * @typedef {object} Hypothesis
 * @property {import('./routeProjection').RouteProjection} projection
 * @property {1|-1} direction 1 leads towards the route's last point.
 * @property {number} cost
 */

export const FORWARD = 1;
export const BACKWARD = -1;

// An offset up to this is ordinary GPS or map error, and counts only as a tie-breaker.
const MIN_OFFSET_TOLERANCE_M = 18;
const TIE_BREAKER_WEIGHT = 0.02;
const REVERSAL_COST = 80;
// A shortcut or a lift costs at most this, so that the match recovers after one.
const MAX_JUMP_COST = 150;
const JUMP_LENGTH_WEIGHT = 0.001;
const MAX_HYPOTHESIS_COUNT = 12;

function computeJumpCost(jumpM) {
  return Math.min(jumpM, MAX_JUMP_COST) + jumpM * JUMP_LENGTH_WEIGHT;
}

function computeFirstCost(route, {alongM, offsetM}, direction) {
  if (route.kind === 'run') {
    return offsetM;
  }
  // A track is taken forwards, and a round trip begins on its way out.
  return alongM * JUMP_LENGTH_WEIGHT + (direction === FORWARD ? 0 : REVERSAL_COST);
}

function computeHistoryCost(hypotheses, {alongM}, direction, movedM) {
  const costs = hypotheses.map(previous => {
    const expectedAlongM = previous.projection.alongM + direction * movedM;
    const reversalCost = direction === previous.direction ? 0 : REVERSAL_COST;
    return previous.cost + reversalCost + computeJumpCost(Math.abs(alongM - expectedAlongM));
  });
  return Math.min(...costs);
}

/**
 * Extends `hypotheses` by a fix that is `movedM` from the previous one and has at least one
 * candidate projection.
 *
 * @returns {Hypothesis[]} The most likely first.
 */
export function updateHypotheses(route, hypotheses, {candidates, movedM, accuracyM}) {
  const toleranceM = Math.max(MIN_OFFSET_TOLERANCE_M, accuracyM);
  return candidates
    .flatMap(projection =>
      [FORWARD, BACKWARD].map(direction => {
        const {offsetM} = projection;
        const offsetCost = Math.max(0, offsetM - toleranceM) + offsetM * TIE_BREAKER_WEIGHT;
        const historyCost =
          hypotheses.length === 0
            ? computeFirstCost(route, projection, direction)
            : computeHistoryCost(hypotheses, projection, direction, movedM);
        return {projection, direction, cost: historyCost + offsetCost};
      }),
    )
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_HYPOTHESIS_COUNT);
}
