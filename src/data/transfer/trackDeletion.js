import {getPhotoDirectory} from '../database/photoRepository';
import {deleteTrackRows, listStagedTrackIds, updateTrack} from '../database/trackRepository';
import {getExportDirectory} from './cacheDirectories';

/** The row goes last: while it exists, the next launch finds the files that remain. */
export async function purgeStagedTrack({database, files}, trackId) {
  await files.remove(`${files.documentsDirectory}/${getPhotoDirectory(trackId)}`);
  await files.remove(getExportDirectory(files, trackId));
  await deleteTrackRows(database, trackId);
}

/** Completes the deletions and discards the imports that the last process did not finish. */
export async function purgeStagedTracks(services) {
  for (const trackId of await listStagedTrackIds(services.database)) {
    await purgeStagedTrack(services, trackId);
  }
}

/** Deletes a track with its points, photos and export files. */
export async function deleteTrackData(services, trackId) {
  await updateTrack(services.database, trackId, {state: 'staged'});
  await purgeStagedTrack(services, trackId).catch(() => {
    // The track is hidden from here on, and the next launch purges it.
  });
}
