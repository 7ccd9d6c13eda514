import {appendPoint, computeRatePerMin, computeSpanMs} from './timeSeries';

const TREND_WINDOW_MS = 120_000;
const MIN_TREND_SPAN_MS = 20_000;

// About two metres of height, which is more than sensor noise or lifting the phone causes.
const MIN_TREND_CHANGE_HPA = 0.2;

/** Returns the pressure series of the trend window that ends with the barometer's `sample`. */
export function appendPressureSample(series, sample) {
  const point = {timestampMs: sample.timestampMs, value: sample.pressureHpa};
  return appendPoint(series, point, TREND_WINDOW_MS);
}

/** @returns {'rising'|'falling'|'steady'|null} Null while the series is too short. */
export function computePressureTrend(series) {
  const spanMs = computeSpanMs(series);
  if (spanMs < MIN_TREND_SPAN_MS) {
    return null;
  }
  const changeHpa = (computeRatePerMin(series) * spanMs) / 60_000;
  if (Math.abs(changeHpa) < MIN_TREND_CHANGE_HPA) {
    return 'steady';
  }
  return changeHpa > 0 ? 'rising' : 'falling';
}
