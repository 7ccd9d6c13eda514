import {createTrackPoints, LIFT_LEG, RIDE_LEG, WALK_LEG} from '../../../dev/testing/trackPoints';
import {analyzeActivities} from './activities';

const analyzeLegs = legs => analyzeActivities(createTrackPoints({legs}));
const listActivities = legs => analyzeLegs(legs).sections.map(section => section.activity);

it('splits an outing into walk, rest, ride and lift', () => {
  const {durationsS} = analyzeLegs([WALK_LEG, {durationS: 600}, RIDE_LEG, LIFT_LEG]);

  expect(durationsS).toEqual({walk: 1000, rest: 600, ride: 200, lift: 250});
});

it('describes a descent', () => {
  const fastLeg = {durationS: 20, speedMps: 9, climbM: -20};

  expect(analyzeLegs([WALK_LEG, RIDE_LEG, fastLeg]).descents).toEqual([
    {
      startIndex: 200,
      endIndex: 244,
      distanceM: expect.closeTo(1180),
      dropM: expect.closeTo(140),
      durationS: 220,
      maxSpeedMps: expect.closeTo(9),
    },
  ]);
});

it('includes a short stop in the descent', () => {
  expect(listActivities([RIDE_LEG, {durationS: 120}, RIDE_LEG])).toEqual(['ride']);
});

it('keeps one descent across a long stop, whose time it leaves out', () => {
  const {descents} = analyzeLegs([RIDE_LEG, {durationS: 3600}, RIDE_LEG]);

  expect(descents).toMatchObject([{durationS: 400}]);
});

it('keeps one descent across a short rise', () => {
  const rise = {durationS: 100, speedMps: 1, climbM: 10};

  expect(analyzeLegs([RIDE_LEG, rise, RIDE_LEG]).descents).toHaveLength(1);
});

it('separates descents by an ascent', () => {
  expect(listActivities([RIDE_LEG, WALK_LEG, RIDE_LEG])).toEqual(['ride', 'walk', 'ride']);
});

it('separates descents by an ascent that was made during a pause', () => {
  const lap = createTrackPoints();
  const secondLap = lap.map(point => ({...point, timeMs: point.timeMs + 9e5, segmentIndex: 1}));

  expect(analyzeActivities([...lap, ...secondLap]).descents).toMatchObject([
    {startIndex: 0, endIndex: 40},
    {startIndex: 41, endIndex: 81},
  ]);
});

it.each([
  [49, 0],
  [51, 1],
])('counts a drop of %d m as %d descents', (dropM, descentCount) => {
  expect(analyzeLegs([{...RIDE_LEG, climbM: -dropM}]).descents).toHaveLength(descentCount);
});

it('does not take a walk downhill for a ride', () => {
  expect(listActivities([{durationS: 1500, speedMps: 1.3, climbM: -250}])).toEqual(['walk']);
});

it('does not take a brisk climb for a lift', () => {
  expect(listActivities([{durationS: 1500, speedMps: 1.6, climbM: 300}])).toEqual(['walk']);
});

it('counts a lift that halts on the way once', () => {
  expect(analyzeLegs([LIFT_LEG, {durationS: 120}, LIFT_LEG]).liftCount).toBe(1);
});

it('finds no activity in a planned route', () => {
  const points = createTrackPoints().map(point => ({...point, timeMs: null}));

  expect(analyzeActivities(points)).toMatchObject({sections: [], descents: [], liftCount: 0});
});
