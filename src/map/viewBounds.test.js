import {computeOpeningBounds} from './viewBounds';

const REGION_BOUNDS = [11, 47, 12, 48];

it('opens on the median position, inside the region', () => {
  const positions = [
    {lat: 47.1, lon: 11.1},
    {lat: 47.3, lon: 11.4},
    {lat: 47.9, lon: 11.9},
  ];
  const expectedBounds = [11.399, 47.045, 11.401, 47.555];
  expect(computeOpeningBounds(positions, REGION_BOUNDS)).toEqual(
    expectedBounds.map(degrees => expect.closeTo(degrees, 3)),
  );
});

it("keeps a third of the region in view for a position on the region's edge", () => {
  const [, south, , north] = computeOpeningBounds([{lat: 47, lon: 11.5}], REGION_BOUNDS);
  expect(north - south).toBeCloseTo(0.34);
});
