import {listFiguresOutOfTolerance} from '../../../dev/testing/figureTolerances';
import {
  createExactFixes,
  offsetPosition,
  OUTING_START_MS,
  simulateOuting,
} from '../../../dev/testing/simulateOuting';
import {createFixFilter} from './fixFilter';
import {summarizeTrack} from './summarizeTrack';

const SEEDS = Array.from({length: 10}, (_, index) => index + 1);

function filterFixes(fixes) {
  const filter = createFixFilter({notBeforeMs: OUTING_START_MS, firstSegmentIndex: 0});
  return [...fixes.map(filter.addFix), filter.flush()].filter(point => point !== null);
}

const summarizeFixes = fixes => summarizeTrack(filterFixes(fixes));

/** Fixes of a walk to the north at 1 m/s. `describe(second)` overrides their fields. */
function createWalkFixes(count, describe = () => ({})) {
  return createExactFixes(count, second => ({northM: second, speedMps: 1, ...describe(second)}));
}

function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}

describe('sampling', () => {
  it('takes a point every 5 s while standing', () => {
    const points = filterFixes(createExactFixes(16, () => ({speedMps: 0})));

    expect(points.map(point => point.timeMs - OUTING_START_MS)).toEqual([0, 5000, 10_000, 15_000]);
  });

  it('takes a point with every fix that is 5 m further', () => {
    const fixes = createExactFixes(20, second => ({northM: second * 10, speedMps: 10}));

    expect(filterFixes(fixes)).toHaveLength(20);
  });

  it.each([
    [50, 1],
    [50.1, 0],
  ])('turns a fix with an accuracy of %d m into %d points', (accuracyM, pointCount) => {
    expect(filterFixes(createExactFixes(1, () => ({accuracyM})))).toHaveLength(pointCount);
  });
});

describe('faulty fixes', () => {
  it.each([
    ['at (0, 0)', {lat: 0, lon: 0}],
    ['5 km away', offsetPosition({eastM: 5000})],
    ['from the next day', {timestampMs: OUTING_START_MS + 86_400_000}],
    ['older than the previous one', {timestampMs: OUTING_START_MS + 1000, eastM: 30}],
  ])('drops a fix %s', (_, fault) => {
    const fixes = createWalkFixes(61, second => (second === 30 ? fault : {}));
    const cleanFixes = fixes.filter((fix, second) => second !== 30);

    expect(filterFixes(fixes)).toEqual(filterFixes(cleanFixes));
  });

  it('drops a first fix at (0, 0)', () => {
    expect(filterFixes(createExactFixes(1, () => ({lat: 0, lon: 0})))).toEqual([]);
  });

  it('drops a fix that was cached before Start', () => {
    expect(filterFixes(createExactFixes(1, () => ({}), OUTING_START_MS - 1))).toEqual([]);
  });

  it.each([200, 5000])('adds no distance for a first fix that is %d m off', eastM => {
    const fixes = createWalkFixes(101, second => (second === 0 ? {eastM} : {}));

    expectWithin(summarizeFixes(fixes).distanceM, 90, 10);
  });

  it('connects the two sides of a gap in reception', () => {
    const fixes = createWalkFixes(601).filter((fix, second) => second < 100 || second > 500);

    expectWithin(summarizeFixes(fixes).distanceM, 600, 6);
  });

  it.each([
    ['an unknown altitude', {altM: null}],
    ['a spike in altitude', {altM: 0}],
    ['an inaccurate altitude', {altM: 970, altAccuracyM: 200}],
  ])('adds no descent for %s', (_, fault) => {
    const fixes = createWalkFixes(120, second => (second >= 50 && second < 70 ? fault : {}));

    expect(summarizeFixes(fixes).descentM).toBe(0);
  });

  it('follows a track across the 180th meridian', () => {
    const fixes = createExactFixes(101, second => {
      const lon = 179.995 + second * 0.0001;
      return {lat: 60, lon: lon > 180 ? lon - 360 : lon, speedMps: 5.6};
    });

    expectWithin(summarizeFixes(fixes).distanceM, 556, 6);
  });
});

describe.each([
  ['with a speed', speedMps => speedMps],
  ['without a speed', () => null],
])('exact fixes %s', (_, reportSpeed) => {
  const summarizeWalk = (count, describe) =>
    summarizeFixes(
      createWalkFixes(count, describe).map(fix => ({...fix, speedMps: reportSpeed(fix.speedMps)})),
    );

  it('add under 25 m in an hour of alternating by 2 m', () => {
    const track = summarizeWalk(3600, second => ({northM: second % 2 ? 2 : -2, speedMps: 0}));

    expect(track.distanceM).toBeLessThan(25);
  });

  it.each([1, 10, 60])('add under 10 m of ascent for 4 m of noise every %d s', periodS => {
    const track = summarizeWalk(200 * periodS, second => ({
      altM: Math.floor(second / periodS) % 2 ? 1004 : 1000,
    }));

    expect(track.ascentM).toBeLessThan(10);
  });

  it('measure a climb of 300 m in steps of 0.5 m', () => {
    expectWithin(summarizeWalk(601, second => ({altM: 1000 + second / 2})).ascentM, 300, 5);
  });

  it('measure a climb of 18 m between two pauses', () => {
    expectWithin(summarizeWalk(151, second => ({altM: 1000 + 0.12 * second})).ascentM, 18, 3);
  });

  it('count a walk at 0.5 m/s as moving', () => {
    const track = summarizeWalk(601, second => ({northM: second / 2, speedMps: 0.5}));

    expectWithin(track.movingTimeS, 600, 30);
  });

  it('leave a rest out of the moving time', () => {
    const track = summarizeWalk(2161, second => ({
      northM: Math.min(second, 1800) + Math.max(second - 2100, 0),
      speedMps: second > 1800 && second <= 2100 ? 0 : 1,
    }));

    expectWithin(track.movingTimeS, 31 * 60, 30);
  });
});

it('records a walk whose fixes wrongly report a speed of 0', () => {
  expectWithin(summarizeFixes(createWalkFixes(601, () => ({speedMps: 0}))).distanceM, 600, 18);
});

describe('ten laps on a hill of 25 m', () => {
  const LAP = [
    {durationS: 190, speedMps: 0.8, climbM: 25},
    {durationS: 40},
    {durationS: 30, speedMps: 5, climbM: -25},
    {durationS: 30},
  ];
  const summarizeLaps = seed =>
    summarizeFixes(simulateOuting(Array(10).fill(LAP).flat(), {seed}).fixes);

  it('have a moving time within 3%', () => {
    SEEDS.forEach(seed => expectWithin(summarizeLaps(seed).movingTimeS, 2200, 66));
  });

  it('have an ascent within 4 m per lap', () => {
    SEEDS.forEach(seed => expectWithin(summarizeLaps(seed).ascentM, 250, 40));
  });
});

it('keeps a slow walk without a speed moving when drift shortens its displacement', () => {
  const computeDriftM = second => -3 * Math.sin((2 * Math.PI * second) / 120);
  const fixes = createExactFixes(1801, second => ({northM: 0.42 * second + computeDriftM(second)}));

  expectWithin(summarizeFixes(fixes).movingTimeS, 1800, 54);
});

describe('simulated outings', () => {
  const RIDE = {durationS: 600, speedMps: 5, climbM: -400};
  const LAP = [
    {durationS: 480, speedMps: 4, climbM: 400, isStraight: true},
    {durationS: 120},
    RIDE,
    {durationS: 180},
  ];
  const CLIMB = {durationS: 3750, speedMps: 0.8, climbM: 400};
  const OUTINGS = {
    'an hour of standing': {legs: [{durationS: 3600}], rideCount: 0, liftCount: 0},
    'a level walk': {legs: [{durationS: 3600, speedMps: 1.1}], rideCount: 0, liftCount: 0},
    'a slow walk': {
      legs: [{durationS: 1800, speedMps: 0.5, climbM: 90}],
      rideCount: 0,
      liftCount: 0,
    },
    'a climb, a rest and a ride': {
      legs: [CLIMB, {durationS: 1800}, RIDE],
      rideCount: 1,
      liftCount: 0,
    },
    'three laps by lift': {legs: [...LAP, ...LAP, ...LAP], rideCount: 3, liftCount: 3},
  };

  describe.each(Object.entries(OUTINGS))('%s', (_, {legs, ...counts}) => {
    it.each([true, false])('is within the tolerances for hasSpeed = %s', hasSpeed => {
      for (const seed of SEEDS) {
        const {fixes, truth} = simulateOuting(legs, {seed, hasSpeed});
        const track = summarizeFixes(fixes);
        const faults = listFiguresOutOfTolerance(track, truth);

        expect({...track, seed, faults}).toMatchObject({...counts, seed, faults: []});
      }
    });
  });
});
