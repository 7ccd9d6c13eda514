import {findTrackByFingerprint} from '../data/database/trackRepository';
import {createBackup} from '../data/transfer/backupCreation';
import {restoreBackup} from '../data/transfer/backupRestoration';
import {readExternalGpx, storeImportedTrack} from '../data/transfer/gpxImport';
import {writeAttachments} from '../data/transfer/trackExport';
import {loadFavorites} from './favoritesSlice';
import {loadTracks} from './tracksSlice';

/** Reads a GPX file without storing it. `existingTrack` is an earlier import of it, or null. */
export function readGpxFile(externalFile, reportProgress) {
  return async (dispatch, getState, {database, files}) => {
    const content = await readExternalGpx(files, externalFile, reportProgress);
    return {content, existingTrack: await findTrackByFingerprint(database, content.fingerprint)};
  };
}

/** Stores the `content` from `readGpxFile` and resolves with the new track's id. */
export function saveImportedTrack(content, reportProgress) {
  return async (dispatch, getState, services) => {
    const name = content.name || services.translate('tracks.import.defaultName');
    const trackId = await storeImportedTrack(services, {...content, name}, reportProgress);
    await dispatch(loadTracks());
    return trackId;
  };
}

export function prepareAttachments(track) {
  return (dispatch, getState, services) => writeAttachments(services, track);
}

export function shareBackup(reportProgress) {
  return async (dispatch, getState, services) => {
    const path = await createBackup(services, reportProgress);
    await services.share.shareFiles({
      title: services.translate('tracks.backup.shareTitle'),
      paths: [path],
    });
  };
}

export function restoreTracks(externalFile, reportProgress) {
  return async (dispatch, getState, services) => {
    const counts = await restoreBackup(services, externalFile, reportProgress);
    await dispatch(loadTracks());
    await dispatch(loadFavorites());
    return counts;
  };
}
