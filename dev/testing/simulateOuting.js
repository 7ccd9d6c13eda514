import {toDegrees, toRadians} from '../../src/domain/geo/angles';
import {EARTH_RADIUS_M} from '../../src/domain/geo/distance';

const ORIGIN = {lat: 47.2, lon: 11.4, altM: 1000};
const NOISE = {horizontalM: 3, verticalM: 5, correlationS: 120, speedMps: 0.15, outlierRate: 0.002};
const OUTLIER_OFFSET_M = 200;
const TRAVERSE_LENGTH_M = 250;
const HAIRPIN_RADIUS_M = 12;

export const OUTING_START_MS = Date.parse('2027-01-09T09:00:00Z');

/** Returns the position at an offset from the origin of all simulated outings. */
export function offsetPosition({eastM = 0, northM = 0}) {
  return {
    lat: ORIGIN.lat + toDegrees(northM / EARTH_RADIUS_M),
    lon: ORIGIN.lon + toDegrees(eastM / EARTH_RADIUS_M) / Math.cos(toRadians(ORIGIN.lat)),
  };
}

/** Returns `count` noiseless 1 Hz fixes. `describe(second)` gives offsets and field overrides. */
export function createExactFixes(count, describe, startMs = OUTING_START_MS) {
  return Array.from({length: count}, (_, second) => {
    const {eastM, northM, ...overrides} = describe(second);
    return {
      timestampMs: startMs + second * 1000,
      ...offsetPosition({eastM, northM}),
      altM: ORIGIN.altM,
      accuracyM: 5,
      altAccuracyM: 8,
      speedMps: null,
      ...overrides,
    };
  });
}

function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 2654435761 + 1) % modulus;
  const drawUniform = () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
  const drawNormal = () =>
    Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
  return {drawUniform, drawNormal};
}

/** Returns a sampler of a first-order Gauss-Markov process at 1 Hz. */
function createDrift(deviationM, {drawNormal}) {
  const retention = Math.exp(-1 / NOISE.correlationS);
  let driftM = deviationM * drawNormal();
  return () => {
    driftM = retention * driftM + deviationM * Math.sqrt(1 - retention ** 2) * drawNormal();
    return driftM;
  };
}

/** The heading after `distanceM` on a path of traverses that are joined by hairpin bends. */
function getSwitchbackHeadingRad(distanceM) {
  const periodM = TRAVERSE_LENGTH_M + Math.PI * HAIRPIN_RADIUS_M;
  const turnRad = Math.max(0, (distanceM % periodM) - TRAVERSE_LENGTH_M) / HAIRPIN_RADIUS_M;
  return Math.floor(distanceM / periodM) % 2 === 0 ? turnRad : Math.PI - turnRad;
}

/**
 * Simulates a phone's 1 Hz fixes, with drift and outliers, and returns them with the true figures.
 *
 * @param {{durationS: number, speedMps?: number, climbM?: number, isStraight?: boolean}[]} legs
 */
export function simulateOuting(legs, {seed = 1, hasSpeed = true, startMs} = {}) {
  const random = createRandom(seed);
  const [drawEastM, drawNorthM] = [0, 1].map(() => createDrift(NOISE.horizontalM, random));
  const drawUpM = createDrift(NOISE.verticalM, random);
  const seconds = legs.flatMap(leg => Array(leg.durationS).fill(leg));
  const position = {eastM: 0, northM: 0, altM: ORIGIN.altM};
  const truth = {distanceM: 0, ascentM: 0, descentM: 0, movingTimeS: 0};

  function advanceOneSecond(second) {
    const {durationS, speedMps = 0, climbM = 0, isStraight} = seconds[second];
    const headingRad = isStraight ? 0 : getSwitchbackHeadingRad(truth.distanceM);
    position.eastM += speedMps * Math.sin(headingRad);
    position.northM += speedMps * Math.cos(headingRad);
    position.altM += climbM / durationS;
    truth.distanceM += speedMps;
    truth[climbM > 0 ? 'ascentM' : 'descentM'] += Math.abs(climbM) / durationS;
    truth.movingTimeS += speedMps > 0 ? 1 : 0;

    const isOutlier = random.drawUniform() < NOISE.outlierRate;
    const measuredSpeedMps = Math.abs(speedMps + NOISE.speedMps * random.drawNormal());
    return {
      eastM: position.eastM + drawEastM() + (isOutlier ? OUTLIER_OFFSET_M : 0),
      northM: position.northM + drawNorthM(),
      altM: position.altM + drawUpM(),
      accuracyM: 4 + 5 * random.drawUniform(),
      speedMps: hasSpeed ? measuredSpeedMps : null,
    };
  }

  return {fixes: createExactFixes(seconds.length, advanceOneSecond, startMs), truth};
}
