import {isUsableFix} from './fixValidator';

const MAX_GOOD_ACCURACY_M = 15;
const MAX_FIX_AGE_MS = 15_000;

/** Returns 'good', 'fair', 'poor' (too inaccurate to record) or 'none' (no recent fix). */
export function rateGpsQuality(fix, nowMs) {
  if (fix === null || nowMs - fix.timestampMs > MAX_FIX_AGE_MS) {
    return 'none';
  }
  if (!isUsableFix(fix)) {
    return 'poor';
  }
  return fix.accuracyM <= MAX_GOOD_ACCURACY_M ? 'good' : 'fair';
}
