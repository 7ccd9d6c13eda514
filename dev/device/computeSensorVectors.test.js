import {magvar} from 'magvar';
import {computeMagneticFieldUt, computeUpVector} from './computeSensorVectors';

const INNSBRUCK = {lat: 47.2692, lon: 11.4041, altM: 574};
const FLAT = {headingDeg: 0, pitchDeg: 0, rollDeg: 0};

function matchVector(x, y, z) {
  return {x: expect.closeTo(x, 1), y: expect.closeTo(y, 1), z: expect.closeTo(z, 1)};
}

it.each([
  ['out of the screen of a flat phone', {}, matchVector(0, 0, 9.81)],
  ['to the top edge of an upright phone', {pitchDeg: 90}, matchVector(0, 9.81, 0)],
  ['to the left when the right edge is down', {rollDeg: 30}, matchVector(-4.9, 0, 8.49)],
])('points up %s', (_, pose, expectedVector) => {
  expect(computeUpVector({...FLAT, ...pose})).toEqual(expectedVector);
});

it('turns the field by the declination when a flat phone faces true north', () => {
  const {x, y} = computeMagneticFieldUt(FLAT, INNSBRUCK);

  expect((Math.atan2(x, y) * 180) / Math.PI).toBeCloseTo(magvar(47.2692, 11.4041, 0.574), 1);
});

it('points the field left and down when an upright phone faces east in the Alps', () => {
  const {x, y} = computeMagneticFieldUt({...FLAT, headingDeg: 90, pitchDeg: 90}, INNSBRUCK);

  expect(x).toBeLessThan(-20);
  expect(y).toBeLessThan(-40);
});
