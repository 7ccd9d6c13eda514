import {appendPressureSample, computePressureTrend} from './pressureTrend';

function createSeries(durationS, computePressureHpa) {
  return Array.from({length: durationS + 1}, (_, timeS) => ({
    timestampMs: timeS * 1000,
    pressureHpa: computePressureHpa(timeS),
  })).reduce(appendPressureSample, []);
}

it('has no trend in the first 20 s', () => {
  expect(computePressureTrend(createSeries(19, timeS => 900 + timeS))).toBeNull();
});

it.each([
  ['falling', -0.5],
  ['rising', 0.5],
])('is %s at %d hPa per minute', (expectedTrend, rateHpaPerMin) => {
  const series = createSeries(60, timeS => 900 + (rateHpaPerMin * timeS) / 60);

  expect(computePressureTrend(series)).toBe(expectedTrend);
});

it('is steady under sensor noise of ±0.05 hPa', () => {
  const series = createSeries(60, timeS => 900 + (timeS % 2 === 0 ? 0.05 : -0.05));

  expect(computePressureTrend(series)).toBe('steady');
});

it('is steady when the phone is lifted by one metre, or 0.11 hPa', () => {
  const series = createSeries(20, timeS => (timeS < 10 ? 900 : 899.89));

  expect(computePressureTrend(series)).toBe('steady');
});

it('ignores a change that is more than two minutes old', () => {
  expect(computePressureTrend(createSeries(200, timeS => (timeS < 60 ? 910 : 900)))).toBe('steady');
});

it('restarts when the clock is set back', () => {
  const series = createSeries(60, () => 900);

  expect(appendPressureSample(series, {timestampMs: 0, pressureHpa: 900})).toHaveLength(1);
});
