import {computeMagneticFieldUt, computeUpVector} from '../../../dev/device/computeSensorVectors';
import {createFix} from '../../../dev/testing/factories';
import {computeTurnDeg} from '../geo/angles';
import {findCardinalPoint} from './cardinalPoints';
import {computeGeomagneticModel} from './geomagneticModel';
import {isHeadingReliable} from './headingAccuracy';
import {computeOrientation, smoothOrientationSample} from './orientation';

const FIX = createFix();
const MODEL = computeGeomagneticModel(FIX, FIX.timestampMs);

function createSample({headingDeg = 0, pitchDeg = 0, rollDeg = 0, fieldScale, ...overrides}) {
  const pose = {headingDeg, pitchDeg, rollDeg};
  return {
    timestampMs: 0,
    up: computeUpVector(pose),
    magneticFieldUt: computeMagneticFieldUt(pose, FIX, fieldScale),
    calibrationLevel: 'high',
    headingAccuracyDeg: null,
    ...overrides,
  };
}

function measureOrientation(options) {
  return computeOrientation(createSample(options), MODEL);
}

describe('the heading', () => {
  it.each([0, 30, 50, 90, 120])('is 90° facing east at a pitch of %d°', pitchDeg => {
    expect(measureOrientation({headingDeg: 90, pitchDeg}).headingDeg).toBeCloseTo(90, 1);
  });

  it('does not jump while a rolled phone is raised from flat to upright', () => {
    const headingsDeg = Array.from(
      {length: 91},
      (_, pitchDeg) => measureOrientation({headingDeg: 90, pitchDeg, rollDeg: 10}).headingDeg,
    );

    const stepsDeg = headingsDeg.slice(1).map((value, index) => value - headingsDeg[index]);
    expect(Math.max(...stepsDeg.map(Math.abs))).toBeLessThan(2);
  });

  it('is marked as magnetic without a geomagnetic model', () => {
    const orientation = computeOrientation(createSample({headingDeg: 90}), null);

    expect(orientation.isTrueNorth).toBe(false);
    expect(orientation.headingDeg).toBeCloseTo(90 - MODEL.declinationDeg, 1);
  });

  it('is undefined for the zero field of an uncalibrated iPhone', () => {
    expect(measureOrientation({magneticFieldUt: {x: 0, y: 0, z: 0}})).toBeNull();
  });

  it('stays between 359° and 1° while it is smoothed across north', () => {
    let sample = createSample({headingDeg: 359});
    const offsetsDeg = [];

    for (let timestampMs = 50; timestampMs <= 1000; timestampMs += 50) {
      sample = smoothOrientationSample(sample, createSample({headingDeg: 1, timestampMs}));
      offsetsDeg.push(computeTurnDeg(0, computeOrientation(sample, MODEL).headingDeg));
    }

    expect(offsetsDeg[0]).toBeLessThan(0);
    expect(Math.max(...offsetsDeg.map(Math.abs))).toBeCloseTo(1, 1);
  });
});

it('has a declination of 4.2° east in Innsbruck in January 2027', () => {
  const {declinationDeg} = computeGeomagneticModel(FIX, Date.UTC(2027, 0, 1));

  expect(declinationDeg).toBeCloseTo(4.2, 0);
});

it("reports the camera's pitch and roll", () => {
  expect(measureOrientation({pitchDeg: 100}).cameraPose.pitchDeg).toBeCloseTo(10);
  expect(measureOrientation({pitchDeg: 90, rollDeg: 15}).cameraPose.rollDeg).toBeCloseTo(15);
});

describe('the heading accuracy', () => {
  it("is the platform's estimate in an undisturbed field", () => {
    expect(measureOrientation({headingAccuracyDeg: 12}).accuracyDeg).toBe(12);
  });

  it.each([
    ['high', true],
    ['medium', true],
    ['low', false],
    ['unreliable', false],
  ])('at the calibration level %s is reliable: %s', (calibrationLevel, expectedReliability) => {
    const {accuracyDeg} = measureOrientation({calibrationLevel});

    expect(isHeadingReliable(accuracyDeg)).toBe(expectedReliability);
  });

  it('is unreliable beside a magnet that the platform does not report', () => {
    const {accuracyDeg} = measureOrientation({headingAccuracyDeg: 5, fieldScale: 1.5});

    expect(isHeadingReliable(accuracyDeg)).toBe(false);
  });
});

it.each([
  [22, 'n'],
  [23, 'ne'],
  [247, 'sw'],
  [359, 'n'],
])('names the heading %d° %s', (headingDeg, expectedPoint) => {
  expect(findCardinalPoint(headingDeg)).toBe(expectedPoint);
});
