import {computeBearingDeg} from './angles';
import {computeDistanceM} from './distance';

it('measures one degree of latitude as 111.195 km', () => {
  expect(computeDistanceM({lat: 47, lon: 11}, {lat: 48, lon: 11})).toBeCloseTo(111_195, 0);
});

it('measures across the antimeridian', () => {
  expect(computeDistanceM({lat: 0, lon: 179.5}, {lat: 0, lon: -179.5})).toBeCloseTo(111_195, 0);
});

it('gives west a bearing of 270°', () => {
  expect(computeBearingDeg({lat: 0, lon: 11}, {lat: 0, lon: 10})).toBeCloseTo(270);
});
