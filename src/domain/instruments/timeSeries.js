/** @typedef {{timestampMs: number, value: number}[]} TimeSeries In ascending order of time. */

/**
 * Appends `point` and drops the points that are more than `windowMs` older. A clock that was set
 * back restarts the series.
 *
 * @param {TimeSeries} series
 * @returns {TimeSeries}
 */
export function appendPoint(series, point, windowMs) {
  const lastPoint = series[series.length - 1];
  if (lastPoint && point.timestampMs < lastPoint.timestampMs) {
    return [point];
  }
  const recentPoints = series.filter(({timestampMs}) => {
    const ageMs = point.timestampMs - timestampMs;
    return ageMs > 0 && ageMs <= windowMs;
  });
  return [...recentPoints, point];
}

/** Returns the time between the first and the last point. */
export function computeSpanMs(series) {
  return series.length === 0 ? 0 : series[series.length - 1].timestampMs - series[0].timestampMs;
}

/** Returns the least-squares slope of a series of two or more points, per minute. */
export function computeRatePerMin(series) {
  const timesMin = series.map(point => (point.timestampMs - series[0].timestampMs) / 60_000);
  const meanTimeMin = timesMin.reduce((sum, timeMin) => sum + timeMin, 0) / series.length;
  let covariance = 0;
  let variance = 0;
  series.forEach((point, index) => {
    const offsetMin = timesMin[index] - meanTimeMin;
    covariance += offsetMin * point.value;
    variance += offsetMin * offsetMin;
  });
  return covariance / variance;
}
