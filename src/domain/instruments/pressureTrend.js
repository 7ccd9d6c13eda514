import {appendPoint, computeRatePerMin, computeSpanMs} from './timeSeries';

const TREND_WINDOW_MS = 120_000;
const MIN_TREND_SPAN_MS = 20_000;

// About one metre of height per minute, which is above the noise of a phone's barometer.
const MIN_TREND_HPA_PER_MIN = 0.1;

/** Returns the pressure series of the trend window that ends with the barometer's `sample`. */
export function appendPressureSample(series, sample) {
  const point = {timestampMs: sample.timestampMs, value: sample.pressureHpa};
  return appendPoint(series, point, TREND_WINDOW_MS);
}

/** @returns {'rising'|'falling'|'steady'|null} Null while the series is too short. */
export function computePressureTrend(series) {
  if (computeSpanMs(series) < MIN_TREND_SPAN_MS) {
    return null;
  }
  const rateHpaPerMin = computeRatePerMin(series);
  if (Math.abs(rateHpaPerMin) < MIN_TREND_HPA_PER_MIN) {
    return 'steady';
  }
  return rateHpaPerMin > 0 ? 'rising' : 'falling';
}
