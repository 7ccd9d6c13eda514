import {computeTickStep, interpolateAltitudeM, listTicks, thinProfile} from './profile';

describe('interpolateAltitudeM', () => {
  const points = [
    {distanceM: 0, altM: 1200},
    {distanceM: 1000, altM: 1100},
  ];

  it.each([
    [250, 1175],
    [-5, 1200],
    [2000, 1100],
  ])('gives, at %d m, %d m', (distanceM, expectedAltM) => {
    expect(interpolateAltitudeM(points, distanceM)).toBe(expectedAltM);
  });
});

describe('thinProfile', () => {
  const points = Array.from({length: 10_000}, (_, index) => ({
    distanceM: index,
    altM: index === 4321 ? 2000 : 1000 + (index % 7),
  }));

  it('keeps a summit of one point', () => {
    expect(thinProfile(points, 100)).toContainEqual({distanceM: 4321, altM: 2000});
  });

  it('keeps at most the limit and both ends', () => {
    expect(thinProfile(points, 100).length).toBeLessThanOrEqual(102);
  });
});

it('chooses a round tick step', () => {
  expect(computeTickStep(636, 4)).toBe(200);
});

it('lists the ticks inside a range', () => {
  expect(listTicks(962, 1600, 200)).toEqual([1000, 1200, 1400, 1600]);
});
