import fc from 'fast-check';
import {formatGpx, readGpxContent} from '../../../dev/testing/gpxDocuments';
import {createTrackPoints} from '../../../dev/testing/trackPoints';
import {normalizeTrackName} from '../tracks/trackName';

const createDecimals = (min, max, scale) =>
  fc.integer({min: min * scale, max: max * scale - 1}).map(value => value / scale);

const nameArbitrary = fc
  .oneof(fc.fullUnicodeString(), fc.stringOf(fc.constantFrom(...'<>&"\';]![-#7 amp')))
  .map(normalizeTrackName)
  .filter(name => name !== '');

const pointArbitrary = fc.record({
  lat: createDecimals(-90, 90, 1e7),
  lon: createDecimals(-180, 180, 1e7),
  altM: fc.option(createDecimals(-400, 8848, 100)),
  accuracyM: fc.constant(null),
  timeMs: fc.option(fc.integer({min: 7e8, max: 4e9}).map(seconds => seconds * 1001)),
});

const pointsArbitrary = fc
  .array(fc.array(pointArbitrary, {minLength: 1, maxLength: 150, size: 'max'}), {minLength: 1})
  .map(segments =>
    segments.flatMap((points, segmentIndex) => points.map(point => ({...point, segmentIndex}))),
  );

it('writes documents that read back with the same name and points', () =>
  fc.assert(
    fc.asyncProperty(nameArbitrary, pointsArbitrary, async (name, points) => {
      const content = await readGpxContent(await formatGpx({name, points}));

      expect(content).toEqual({name, points, skippedPointCount: 0});
    }),
    {seed: 20270109, numRuns: 60},
  ));

it('starts a segment at the first point of a chunk', async () => {
  const points = createTrackPoints({legs: [{durationS: 10_500, speedMps: 1}]}).map(
    (point, index) => ({
      ...point,
      segmentIndex: index < 2000 ? 0 : 1,
    }),
  );

  expect((await readGpxContent(await formatGpx({points}))).points).toEqual(points);
});

it('writes coordinates in the notation and range of the GPX schema', async () => {
  const points = [{lat: 1e-7, lon: 180, altM: null, timeMs: null, segmentIndex: 0}];

  expect(await formatGpx({points})).toMatch(/<trkpt lat="0\.00000010*" lon="-180">/);
});
