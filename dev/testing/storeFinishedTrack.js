import {v4 as createUuid} from 'uuid';
import {migrateDatabase} from '../../src/data/database/migrations';
import {
  buildInsertPhotoStatement,
  getPhotoDirectory,
  getPhotoFileUri,
} from '../../src/data/database/photoRepository';
import {findTrack} from '../../src/data/database/trackRepository';
import {publishAtomically, stageTrack} from '../../src/data/transfer/trackStaging';
import {createTrackPoints} from './trackPoints';

async function storePhoto({database, files}, trackId, {lat, lon, timeMs}, content) {
  const id = createUuid();
  const fileUri = getPhotoFileUri(trackId, id);
  await files.makeDirectory(`${files.documentsDirectory}/${getPhotoDirectory(trackId)}`);
  await files.writeText(`${files.documentsDirectory}/${fileUri}`, content);
  await database.executeBatch([
    buildInsertPhotoStatement({id, trackId, fileUri, lat, lon, takenAtMs: timeMs ?? 0}),
  ]);
}

/**
 * Stores a finished track and returns its summary. Photo N lies at point N, and its file holds the
 * text "photo N" padded to `photoSizeBytes`. It also works before the app has started.
 */
export async function storeFinishedTrack(services, options = {}) {
  const {points = createTrackPoints(), photoCount = 0, photoSizeBytes = 0, ...fields} = options;
  const track = {
    id: createUuid(),
    name: 'Evening ride',
    source: 'recorded',
    createdAtMs: points[0]?.timeMs ?? Date.now(),
    ...fields,
  };
  await migrateDatabase(services.database);
  await publishAtomically(services, [track.id], () =>
    stageTrack(services.database, track, points, () => {}),
  );
  for (let index = 0; index < photoCount; index += 1) {
    const content = `photo ${index}`.padEnd(photoSizeBytes);
    await storePhoto(services, track.id, points[index % points.length], content);
  }
  return findTrack(services.database, track.id);
}
