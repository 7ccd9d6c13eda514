import {OUTING_START_MS, offsetPosition} from './simulateOuting';

const STEP_S = 5;

/** A straight descent to the north: 1,000 m long, 120 m of drop, 200 s at 18 km/h. */
export const RIDE_LEG = {durationS: 200, speedMps: 5, climbM: -120};

/** The walk back up `RIDE_LEG`. */
export const WALK_LEG = {durationS: 1000, speedMps: -1, climbM: 120};

/** A lift back up `RIDE_LEG`. */
export const LIFT_LEG = {durationS: 250, speedMps: -4, climbM: 120};

/** Returns exact track points, 5 s apart, along a meridian. A negative speed leads south. */
export function createTrackPoints({legs = [RIDE_LEG], startMs = OUTING_START_MS} = {}) {
  const state = {northM: 0, altM: 1200, timeMs: startMs};
  const createPoint = () => ({
    ...offsetPosition(state),
    altM: state.altM,
    accuracyM: null,
    timeMs: state.timeMs,
    segmentIndex: 0,
  });

  const points = [createPoint()];
  for (const {durationS, speedMps = 0, climbM = 0} of legs) {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += STEP_S) {
      state.northM += speedMps * STEP_S;
      state.altM += (climbM * STEP_S) / durationS;
      state.timeMs += STEP_S * 1000;
      points.push(createPoint());
    }
  }
  return points;
}
