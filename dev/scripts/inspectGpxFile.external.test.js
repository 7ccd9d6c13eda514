import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {normalizeTrackName} from '../../src/domain/tracks/trackName';
import {formatGpx, readGpxContent} from '../testing/gpxDocuments';
import {inspectGpxFile} from './inspectGpxFile';

const GPX_DIRECTORY = path.join(__dirname, '../../../shared/gpx');
const getPath = fileName => path.join(GPX_DIRECTORY, fileName);
const expectations = Object.entries(JSON.parse(readFileSync(getPath('expected.json'), 'utf8')));
const trackExpectations = expectations.filter(([, {outcome}]) => outcome === 'track');

it.each(expectations)('reads %s as the reference parsers do', async (fileName, expected) => {
  const {trackName, metadataName, distanceM, ...exactFields} = expected;
  const expectedName = trackName ?? metadataName ?? path.parse(fileName).name;

  const report = await inspectGpxFile(getPath(fileName));

  expect(report).toMatchObject(exactFields);
  expect(report.name).toBe(expected.outcome === 'track' ? normalizeTrackName(expectedName) : null);
  expect(Math.abs(report.distanceM - distanceM)).toBeLessThanOrEqual(0.002 * distanceM);
});

it.each(trackExpectations)(
  'exports %s as schema-valid GPX with the same points',
  async fileName => {
    const {name, points} = await readGpxContent(readFileSync(getPath(fileName)), {name: fileName});
    const waypoints = [
      {...points[0], timeMs: Date.UTC(2027, 0, 9), name: 'A & B', href: 'a-1.jpg'},
    ];

    const document = await formatGpx({name, points, waypoints});

    // xmllint exits with an error, which throws here, if the document violates the schema.
    const xmllintArguments = ['--noout', '--schema', getPath('gpx-1.1.xsd'), '-'];
    execFileSync('xmllint', xmllintArguments, {input: document, stdio: 'pipe'});
    expect(await readGpxContent(document)).toEqual({name, points, skippedPointCount: 0});
  },
);

it('finds 3 lifts and 2 descents in a real day of skiing', async () => {
  const report = await inspectGpxFile(getPath('excerpt_skiing_1.gpx'));

  expect(report).toMatchObject({liftCount: 3, rideCount: 2});
});
