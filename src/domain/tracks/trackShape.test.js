import {offsetPosition} from '../../../dev/testing/simulateOuting';
import {computeTrackShape} from './trackShape';

const createPoint = (eastM, northM, segmentIndex = 0) => ({
  ...offsetPosition({eastM, northM}),
  segmentIndex,
});

it('keeps the proportions of the ground, north up and centered', () => {
  const points = [createPoint(0, 0), createPoint(0, 1000), createPoint(500, 1000)];

  expect(computeTrackShape(points)).toBe('M25 100L25 100L25 0L75 0');
});

it('does not connect segments', () => {
  const points = [createPoint(0, 0), createPoint(100, 0), createPoint(1000, 0, 1)];

  expect(computeTrackShape(points)).toBe('M0 50L0 50L10 50M100 50L100 50');
});

it('draws one point as a dot in the center', () => {
  expect(computeTrackShape([createPoint(0, 0)])).toBe('M50 50L50 50');
});

it('stays under 2 kB for 100,000 points', () => {
  const points = Array.from({length: 100_000}, (_, index) => createPoint(index % 977, index / 100));

  expect(computeTrackShape(points).length).toBeLessThan(2000);
});
