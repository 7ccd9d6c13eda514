import {createRouteFixes} from './createRouteFixes';

// 0.009 degrees of latitude are 1,000.75 m.
const LINE = [
  {lat: 47.009, lon: 11, alt: 1100},
  {lat: 47, lon: 11, alt: 1000},
];

it('advances by the speed each second', () => {
  const fixes = createRouteFixes(LINE, {speedMps: 10, startMs: 0});

  expect(fixes[50]).toMatchObject({
    timestampMs: 50_000,
    lat: expect.closeTo(47.0045, 4),
    altM: expect.closeTo(1050, 0),
  });
});

it('ends on the last point of the line', () => {
  expect(createRouteFixes(LINE).at(-1)).toMatchObject({lat: 47, lon: 11, altM: 1000});
});
