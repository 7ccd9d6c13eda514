import {
  appendSlopeSample,
  computeGradientPercent,
  computeMeanUp,
  computeSlopeDeg,
  findSlopeBand,
  isValidZero,
} from './slope';

function createUp(pitchDeg) {
  const pitch = (pitchDeg * Math.PI) / 180;
  return {x: 0, y: Math.sin(pitch), z: Math.cos(pitch)};
}

function measureSlopeDeg(samples) {
  return computeSlopeDeg(computeMeanUp(samples.reduce(appendSlopeSample, [])), null);
}

describe('the slope angle', () => {
  it.each([9.83, 9.71, -9.81])('is 0° for the acceleration (0, 0, %d)', z => {
    expect(measureSlopeDeg([{timestampMs: 0, up: {x: 0, y: 0, z}}])).toBe(0);
  });

  it('is the mean of the last half second', () => {
    const samples = [
      {timestampMs: 0, up: createUp(80)},
      {timestampMs: 200, up: createUp(20)},
      {timestampMs: 500, up: createUp(30)},
    ];

    expect(measureSlopeDeg(samples)).toBeCloseTo(25);
  });

  it('drops the earlier samples when the clock is set back', () => {
    const samples = [
      {timestampMs: 60_000, up: createUp(80)},
      {timestampMs: 0, up: createUp(20)},
    ];

    expect(measureSlopeDeg(samples)).toBeCloseTo(20);
  });

  it('is undefined in free fall', () => {
    expect(computeMeanUp([{timestampMs: 0, up: {x: 0, y: 0, z: 0}}])).toBeNull();
  });
});

describe('a zero set on a 2° camera bump', () => {
  it('turns a raw 32° on the same axis into 30°', () => {
    expect(computeSlopeDeg(createUp(32), createUp(2))).toBeCloseTo(30);
  });

  it('turns a raw 28° in the opposite direction into 30°', () => {
    expect(computeSlopeDeg(createUp(-28), createUp(2))).toBeCloseTo(30);
  });

  it('does not apply to a phone that lies on its screen', () => {
    expect(computeSlopeDeg(createUp(180), createUp(2))).toBeCloseTo(0);
  });
});

it.each([
  [4, true],
  [6, false],
  [180, false],
])('judges a pitch of %d° as a valid zero: %s', (pitchDeg, expectedValidity) => {
  expect(isValidZero(createUp(pitchDeg))).toBe(expectedValidity);
});

it.each([
  [24, 'low'],
  [25, 'moderate'],
  [29, 'moderate'],
  [30, 'steep'],
  [35, 'steep'],
  [36, 'verySteep'],
  [90, 'verySteep'],
])('puts %d° in the band %s', (slopeDeg, expectedBand) => {
  expect(findSlopeBand(slopeDeg)).toBe(expectedBand);
});

it('gives 45° a gradient of 100%', () => {
  expect(computeGradientPercent(45)).toBeCloseTo(100);
});

it('gives a vertical face no gradient', () => {
  expect(computeGradientPercent(90)).toBeNull();
});
