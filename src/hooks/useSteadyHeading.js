import {useState} from 'react';
import {computeTurnDeg} from '../domain/geo/angles';

const MIN_TURN_DEG = 2;

/** Follows `headingDeg` but ignores a hand's tremor, so that lists built from it do not flicker. */
export function useSteadyHeading(headingDeg) {
  const [steadyDeg, setSteadyDeg] = useState(headingDeg);
  const hasTurned =
    headingDeg !== null &&
    (steadyDeg === null || Math.abs(computeTurnDeg(steadyDeg, headingDeg)) >= MIN_TURN_DEG);
  if (hasTurned) {
    setSteadyDeg(headingDeg);
  }
  return headingDeg === null ? null : steadyDeg;
}
