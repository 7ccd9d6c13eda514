import {writeGpx} from '../../domain/gpx/writeGpx';
import {canAttachPhotos} from '../../domain/tracks/attachmentLimit';
import {formatTrackFileStem} from '../../domain/tracks/trackFileName';
import {listPhotos} from '../database/photoRepository';
import {listTrackPoints} from '../database/trackPointRepository';
import {getExportDirectory} from './cacheDirectories';

/** Returns a track's photos with `path`, `sizeBytes` and `exportName`. Lost files are left out. */
export async function listPhotoFiles({database, files}, track) {
  const photoFiles = [];
  for (const photo of await listPhotos(database, track.id)) {
    const path = `${files.documentsDirectory}/${photo.fileUri}`;
    if (await files.exists(path)) {
      const exportName = `${formatTrackFileStem(track.name)}-${photoFiles.length + 1}.jpg`;
      photoFiles.push({...photo, path, exportName, sizeBytes: await files.getSize(path)});
    }
  }
  return photoFiles;
}

function createWaypoints(track, photoFiles, includesPhotos) {
  return photoFiles
    .map((photo, index) => ({
      lat: photo.lat,
      lon: photo.lon,
      timeMs: photo.takenAtMs,
      name: `${track.name} ${index + 1}`,
      href: includesPhotos ? photo.exportName : undefined,
    }))
    .filter(waypoint => waypoint.lat !== null);
}

/**
 * Creates `directory` with a track's GPX file and, if `includesPhotos`, copies of its photos.
 *
 * @returns {Promise<string[]>} The names of the files, the GPX file first.
 */
export async function writeTrackFiles(services, {track, photoFiles, includesPhotos, directory}) {
  const {database, files} = services;
  const gpxName = `${formatTrackFileStem(track.name)}.gpx`;
  const gpxPath = `${directory}/${gpxName}`;
  const points = await listTrackPoints(database, track.id);
  const waypoints = createWaypoints(track, photoFiles, includesPhotos);

  await files.makeDirectory(directory);
  await files.writeText(gpxPath, '');
  await writeGpx({name: track.name, points, waypoints}, text => files.appendText(gpxPath, text));

  const copiedPhotos = includesPhotos ? photoFiles : [];
  for (const photo of copiedPhotos) {
    await files.copyFile(photo.path, `${directory}/${photo.exportName}`);
  }
  return [gpxName, ...copiedPhotos.map(photo => photo.exportName)];
}

/**
 * Writes the attachments for an e-mail in place of the track's last ones.
 *
 * @returns {Promise<{paths: string[], omitsPhotos: boolean}>}
 */
export async function writeAttachments(services, track) {
  const directory = getExportDirectory(services.files, track.id);
  const photoFiles = await listPhotoFiles(services, track);
  const includesPhotos = canAttachPhotos(photoFiles);
  await services.files.remove(directory);
  const names = await writeTrackFiles(services, {track, photoFiles, includesPhotos, directory});
  return {paths: names.map(name => `${directory}/${name}`), omitsPhotos: !includesPhotos};
}
