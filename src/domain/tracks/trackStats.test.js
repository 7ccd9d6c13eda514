import {offsetPosition} from '../../../dev/testing/simulateOuting';
import {accumulateStats, readTrackStats} from './trackStats';

function createPoint({northM = 0, timeS = null, ...fields}) {
  const timeMs = timeS === null ? null : timeS * 1000;
  return {...offsetPosition({northM}), altM: null, timeMs, segmentIndex: 0, ...fields};
}

const computeStats = descriptions => readTrackStats(accumulateStats(descriptions.map(createPoint)));
const computeAltitudeStats = altitudesM => computeStats(altitudesM.map(altM => ({altM})));

it('sums the distance between consecutive points', () => {
  expect(computeStats([{northM: 0}, {northM: 500}, {northM: 200}]).distanceM).toBeCloseTo(800);
});

it('counts no distance, ascent or time between segments', () => {
  const stats = computeStats([
    {northM: 0, altM: 1000, timeS: 0},
    {northM: 2000, altM: 1400, timeS: 900, segmentIndex: 1},
  ]);

  expect(stats).toMatchObject({segmentCount: 2, distanceM: 0, ascentM: 0, durationS: 0});
});

it('ignores altitude changes of up to 3 m', () => {
  expect(computeAltitudeStats([1000, 1003, 1000, 997])).toMatchObject({ascentM: 0, descentM: 0});
});

it('counts the threshold from the last accepted level', () => {
  expect(computeAltitudeStats([1000, 1002, 1004, 1006, 1008]).ascentM).toBe(8);
});

it('bridges a point without an altitude', () => {
  expect(computeAltitudeStats([1100, null, 1000])).toMatchObject({ascentM: 0, descentM: 100});
});

it('bridges a point without a time', () => {
  expect(computeStats([{timeS: 0}, {}, {timeS: 10}]).durationS).toBe(10);
});

it('does not subtract a step back in time', () => {
  expect(computeStats([{timeS: 100}, {timeS: 110}, {timeS: 0}, {timeS: 20}]).durationS).toBe(30);
});

it('leaves standing out of the moving time', () => {
  const stats = computeStats([
    {northM: 0, timeS: 0},
    {northM: 60, timeS: 60},
    {northM: 61, timeS: 600},
    {northM: 64, timeS: 603},
  ]);

  expect(stats).toMatchObject({durationS: 603, movingTimeS: 63});
});

it('subtracts 3 s for a stop between intervals of 5 s', () => {
  const stats = computeStats(
    [0, 5, 10, 10, 10].map((northM, index) => ({northM, timeS: 5 * index})),
  );

  expect(stats.movingTimeS).toBe(7);
});

it('reports figures as unknown if no point has their data', () => {
  expect(computeStats([{northM: 0}, {northM: 500}])).toMatchObject({
    ascentM: null,
    descentM: null,
    minAltM: null,
    durationS: null,
    movingTimeS: null,
    startedAtMs: null,
  });
});
