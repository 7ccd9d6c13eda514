import fc from 'fast-check';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {migrateDatabase} from './migrations';
import {buildInsertPointStatements, listTrackPoints} from './trackPointRepository';
import {buildInsertTrackStatement} from './trackRepository';

const createPoint = index => ({
  lat: 47 + index / 3e5,
  lon: -index / 7e7 - 1e-9,
  altM: index % 3 ? index / 7 : null,
  accuracyM: null,
  timeMs: index % 5 ? 1_799_485_200_000 + index : null,
  segmentIndex: Math.floor(index / 150),
});

it('returns the points unchanged, however they were split into batches', async () => {
  const {database} = createTestServices().services;
  await migrateDatabase(database);
  let trackCount = 0;

  async function checkRoundTrip(batchSizes) {
    trackCount += 1;
    const track = {id: `track-${trackCount}`, name: 'A', source: 'imported', state: 'finished'};
    await database.executeBatch([buildInsertTrackStatement({...track, createdAtMs: 0})]);
    const points = [];
    for (const batchSize of batchSizes) {
      const batch = Array.from({length: batchSize}, (_, index) =>
        createPoint(points.length + index),
      );
      await database.executeBatch(buildInsertPointStatements(track.id, batch, points.length));
      points.push(...batch);
    }

    expect(await listTrackPoints(database, track.id)).toEqual(points);
  }

  const batchSizes = fc.array(fc.constantFrom(1, 2, 99, 199, 200, 201, 450), {maxLength: 8});
  await fc.assert(fc.asyncProperty(batchSizes, checkRoundTrip), {seed: 1, numRuns: 30});
});
