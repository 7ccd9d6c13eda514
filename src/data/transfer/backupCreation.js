import {lightFormat} from 'date-fns/lightFormat';

import {MANIFEST_FILE_NAME, formatManifest} from '../../domain/backup/backupManifest';
import {formatTrackFileStem} from '../../domain/tracks/trackFileName';
import {readFavoriteRunIds} from '../database/favoriteRepository';
import {listFinishedTracks} from '../database/trackRepository';
import {withWorkDirectory} from './cacheDirectories';
import {listPhotoFiles, writeTrackFiles} from './trackExport';

const COLLECTING_PROGRESS_SHARE = 0.7;

const getBackupDirectory = files => `${files.cachesDirectory}/backup`;

const formatBackupName = timeMs => `Kufe-backup-${lightFormat(timeMs, 'yyyy-MM-dd')}.zip`;

/** Today's backup stays, because the app that received it may still be uploading it. */
export async function removeOldBackup(files) {
  const directory = getBackupDirectory(files);
  if (!(await files.exists(`${directory}/${formatBackupName(Date.now())}`))) {
    await files.remove(directory);
  }
}

/** Writes one track's files under `rootDirectory` and returns its manifest entry. */
async function collectTrack(services, track, trackNumber, rootDirectory) {
  const entryDirectory = `tracks/${trackNumber}-${formatTrackFileStem(track.name)}`;
  const photoFiles = await listPhotoFiles(services, track);
  const [gpxName] = await writeTrackFiles(services, {
    track,
    photoFiles,
    includesPhotos: true,
    directory: `${rootDirectory}/${entryDirectory}`,
  });
  return {
    ...track,
    path: `${entryDirectory}/${gpxName}`,
    photos: photoFiles.map(photo => ({...photo, path: `${entryDirectory}/${photo.exportName}`})),
  };
}

/** Writes the favorites and all finished tracks into one zip file, and returns its path. */
export async function createBackup(services, reportProgress) {
  const {archive, database, files} = services;
  const nowMs = Date.now();
  const tracks = await listFinishedTracks(database);
  const favoriteRunIds = await readFavoriteRunIds(database);
  const backupDirectory = getBackupDirectory(files);
  const backupPath = `${backupDirectory}/${formatBackupName(nowMs)}`;
  await files.remove(backupDirectory);

  await withWorkDirectory(files, async workDirectory => {
    const contentDirectory = `${workDirectory}/content`;
    await files.makeDirectory(contentDirectory);
    const entries = [];
    for (const track of tracks) {
      entries.push(await collectTrack(services, track, entries.length + 1, contentDirectory));
      await reportProgress((COLLECTING_PROGRESS_SHARE * entries.length) / tracks.length);
    }
    await files.writeText(
      `${contentDirectory}/${MANIFEST_FILE_NAME}`,
      formatManifest({favoriteRunIds, tracks: entries}, nowMs),
    );

    const zipPath = `${workDirectory}/backup.zip`;
    await archive.createZip(contentDirectory, zipPath);
    await reportProgress(1);
    await files.makeDirectory(backupDirectory);
    await files.moveFile(zipPath, backupPath);
  });
  return backupPath;
}
