import {computeDistanceM} from '../geo/distance';

/** A fix with a larger error radius is not recorded. */
const MAX_FIX_ACCURACY_M = 50;

const MAX_SPEED_MPS = 45;
// A longer gap between two fixes is a wrong timestamp, or not part of the same outing.
const MAX_RECEPTION_GAP_S = 4 * 3600;
const MAX_VERTICAL_SPEED_MPS = 15;
const ALTITUDE_TOLERANCE_M = 20;
// This many rejected fixes that agree with each other show that the reference was wrong.
const DISCONTINUITY_FIX_COUNT = 10;
// Within this limit, older timestamps are repeated fixes and not a changed clock.
const MAX_REPEATED_FIX_AGE_MS = 30_000;

/** Tells whether a fix is accurate enough to record, and not the (0, 0) of a failed receiver. */
export function isUsableFix(fix) {
  return fix.accuracyM <= MAX_FIX_ACCURACY_M && (fix.lat !== 0 || fix.lon !== 0);
}

function isReachable(previous, fix) {
  const elapsedS = (fix.timestampMs - previous.timestampMs) / 1000;
  const maxDistanceM = MAX_SPEED_MPS * elapsedS + previous.accuracyM + fix.accuracyM;
  return (
    elapsedS > 0 &&
    elapsedS <= MAX_RECEPTION_GAP_S &&
    computeDistanceM(previous, fix) <= maxDistanceM
  );
}

function isAltitudePlausible(previous, fix) {
  if (fix.altM === null || fix.altAccuracyM > MAX_FIX_ACCURACY_M) {
    return false;
  }
  if (previous === null) {
    return true;
  }
  const elapsedS = (fix.timestampMs - previous.timestampMs) / 1000;
  const maxChangeM = ALTITUDE_TOLERANCE_M + MAX_VERTICAL_SPEED_MPS * elapsedS;
  return Math.abs(fix.altM - previous.altM) <= maxChangeM;
}

/**
 * Returns a function that checks each fix against the last accepted one. It returns null for a
 * rejected fix, else `{fix, isDiscontinuous}`, where `fix.altM` is null if it is implausible.
 * `isDiscontinuous` marks the fix at which the validator follows a lasting jump in position or time.
 */
export function createFixValidator(notBeforeMs) {
  let lastFix = null;
  let lastAltitudeFix = null;
  let rejectedFixes = [];

  function acceptFix(fix, isDiscontinuous) {
    lastFix = fix;
    rejectedFixes = [];
    if (isDiscontinuous) {
      lastAltitudeFix = null;
    }
    if (!isAltitudePlausible(lastAltitudeFix, fix)) {
      return {fix: {...fix, altM: null}, isDiscontinuous};
    }
    lastAltitudeFix = fix;
    return {fix, isDiscontinuous};
  }

  // Any position becomes reachable as time passes, so a fix near a rejected jump belongs to the jump.
  function isContinuation(fix, lastRejected) {
    const isNearRejectedJump =
      lastRejected?.timestampMs > lastFix.timestampMs &&
      isReachable(lastRejected, fix) &&
      computeDistanceM(lastRejected, fix) < computeDistanceM(lastFix, fix);
    return isReachable(lastFix, fix) && !isNearRejectedJump;
  }

  return function validateFix(fix) {
    if (!isUsableFix(fix)) {
      return null;
    }
    const lastRejected = rejectedFixes[rejectedFixes.length - 1];
    if (lastFix === null ? fix.timestampMs >= notBeforeMs : isContinuation(fix, lastRejected)) {
      return acceptFix(fix, false);
    }
    const ageMs = (lastFix?.timestampMs ?? notBeforeMs) - fix.timestampMs;
    if (ageMs >= 0 && ageMs <= MAX_REPEATED_FIX_AGE_MS) {
      return null;
    }
    rejectedFixes =
      lastRejected && isReachable(lastRejected, fix) ? [...rejectedFixes, fix] : [fix];
    return rejectedFixes.length >= DISCONTINUITY_FIX_COUNT ? acceptFix(fix, true) : null;
  };
}
