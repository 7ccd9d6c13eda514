import {v4 as createUuid} from 'uuid';
import {
  buildInsertPhotoStatement,
  deletePhotoRow,
  getPhotoDirectory,
  getPhotoFileUri,
  listStagedPhotos,
  setPhotoStaged,
} from './database/photoRepository';
import {getExportDirectory} from './transfer/cacheDirectories';

// A photo's row is staged for as long as its file may be missing or incomplete. An interrupted
// operation therefore leaves neither a broken photo nor a file without a row.

async function purgePhoto({database, files}, photo) {
  await files.remove(`${files.documentsDirectory}/${photo.fileUri}`);
  await files.remove(getExportDirectory(files, photo.trackId));
  await deletePhotoRow(database, photo.id);
}

/** Moves the JPEG at `temporaryPath` into a track. `position` is `{lat, lon}` or null. */
export async function storePhoto({database, files}, {trackId, temporaryPath, position, takenAtMs}) {
  const id = createUuid();
  const fileUri = getPhotoFileUri(trackId, id);
  const photo = {id, trackId, fileUri, takenAtMs, lat: null, lon: null, ...position};

  await database.executeBatch([buildInsertPhotoStatement(photo, {isStaged: true})]);
  await files.makeDirectory(`${files.documentsDirectory}/${getPhotoDirectory(trackId)}`);
  await files.moveFile(temporaryPath, `${files.documentsDirectory}/${fileUri}`);
  await setPhotoStaged(database, id, false);
}

export async function removePhoto(services, photo) {
  await setPhotoStaged(services.database, photo.id, true);
  await purgePhoto(services, photo);
}

/** Completes the photo operations that were interrupted. */
export async function purgeStagedPhotos(services) {
  for (const photo of await listStagedPhotos(services.database)) {
    await purgePhoto(services, photo);
  }
}
