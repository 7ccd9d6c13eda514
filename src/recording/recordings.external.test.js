import {readFileSync} from 'node:fs';
import path from 'node:path';
import {recordFixes} from '../../dev/testing/createTestRecorder';
import {listFiguresOutOfTolerance} from '../../dev/testing/figureTolerances';

const DIRECTORY = path.join(__dirname, '../../../shared/recordings');
const readJson = fileName => JSON.parse(readFileSync(path.join(DIRECTORY, fileName), 'utf8'));

describe.each(Object.entries(readJson('expected.json')))('%s', (fileName, truth) => {
  let track;

  beforeAll(async () => {
    track = await recordFixes(readJson(fileName));
  });

  it('has figures within the tolerances', () => {
    expect(listFiguresOutOfTolerance(track, truth)).toEqual([]);
  });

  it('has the true counts of descents and lifts', () => {
    expect(track).toMatchObject({rideCount: truth.rideCount, liftCount: truth.liftCount});
  });
});
