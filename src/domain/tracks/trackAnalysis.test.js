import {RIDE_LEG, WALK_LEG, createTrackPoints} from '../../../dev/testing/trackPoints';
import {analyzeTrack} from './trackAnalysis';

const describeSections = points =>
  analyzeTrack(points).sections.map(({activity, fromM, toM}) => [
    activity,
    Math.round(fromM),
    Math.round(toM),
  ]);

it('gives each activity its range along the profile', () => {
  expect(describeSections(createTrackPoints({legs: [WALK_LEG, RIDE_LEG]}))).toEqual([
    ['walk', 0, 1000],
    ['ride', 1000, 2000],
  ]);
});

it('covers a track without times with one section of unknown activity', () => {
  const points = createTrackPoints().map(point => ({...point, timeMs: null}));

  expect(describeSections(points)).toEqual([['unknown', 0, 1000]]);
});

it('adds no distance for the gap between two segments', () => {
  const points = [0, 1].flatMap(segmentIndex =>
    createTrackPoints().map(point => ({...point, segmentIndex})),
  );

  expect(analyzeTrack(points).profile.at(-1).distanceM).toBeCloseTo(2000);
});

it('leaves points without an altitude out of the profile', () => {
  const [first, ...rest] = createTrackPoints();

  const {profile} = analyzeTrack([{...first, altM: null}, ...rest]);

  expect(profile[0]).toEqual({distanceM: expect.closeTo(25), altM: 1197});
});
