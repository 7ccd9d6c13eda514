import {v4 as createUuid} from 'uuid';

import {readGpx} from '../../domain/gpx/readGpx';
import {scaleProgress} from '../../domain/progress';
import {RefusedFileError} from '../../domain/RefusedFileError';
import {buildInsertFavoriteStatement, readFavoriteRunIds} from '../database/favoriteRepository';
import {
  buildInsertPhotoStatement,
  getPhotoDirectory,
  getPhotoFileUri,
} from '../database/photoRepository';
import {findTrack, findTrackByFingerprint, listStagedTrackIds} from '../database/trackRepository';
import {extractBackup} from './backupExtraction';
import {withWorkDirectory} from './cacheDirectories';
import {openGpxFile} from './gpxImport';
import {purgeStagedTrack} from './trackDeletion';
import {publishAtomically, stageTrack} from './trackStaging';

/** The fingerprint finds a file that was imported on both phones, under two ids. */
async function selectMissingEntries(database, entries) {
  const missingEntries = [];
  for (const entry of entries) {
    const existingTrack =
      (await findTrack(database, entry.id)) ??
      (entry.fingerprint && (await findTrackByFingerprint(database, entry.fingerprint)));
    if (!existingTrack) {
      missingEntries.push(entry);
    }
  }
  return missingEntries;
}

/** A deletion that failed halfway still occupies its track's id. */
async function releaseTrackIds(services, trackIds) {
  const stagedIds = await listStagedTrackIds(services.database);
  for (const trackId of stagedIds.filter(stagedId => trackIds.includes(stagedId))) {
    await purgeStagedTrack(services, trackId);
  }
}

async function readEntryPoints(files, entry, directory, reportProgress) {
  const file = await openGpxFile(files, `${directory}/${entry.path}`);
  const {points} = await readGpx(file, reportProgress).catch(error => {
    if (error instanceof RefusedFileError) {
      return {points: []};
    }
    throw error;
  });
  if (points.length !== entry.pointCount) {
    const message = `${entry.path} has ${points.length} readable points, not ${entry.pointCount}.`;
    throw new RefusedFileError('damagedBackup', message);
  }
  return points;
}

async function movePhotos({database, files}, entry, directory) {
  if (entry.photos.length === 0) {
    return;
  }
  await files.makeDirectory(`${files.documentsDirectory}/${getPhotoDirectory(entry.id)}`);
  const statements = [];
  for (const photo of entry.photos) {
    const id = createUuid();
    const fileUri = getPhotoFileUri(entry.id, id);
    await files.moveFile(`${directory}/${photo.path}`, `${files.documentsDirectory}/${fileUri}`);
    statements.push(buildInsertPhotoStatement({...photo, id, trackId: entry.id, fileUri}));
  }
  await database.executeBatch(statements);
}

async function stageEntries(services, entries, directory, reportProgress) {
  for (const [index, entry] of entries.entries()) {
    const reportPart = (start, end) =>
      scaleProgress(
        reportProgress,
        (index + start) / entries.length,
        (index + end) / entries.length,
      );
    const points = await readEntryPoints(services.files, entry, directory, reportPart(0, 0.8));
    await stageTrack(services.database, entry, points, reportPart(0.8, 1));
    await movePhotos(services, entry, directory);
  }
}

/**
 * Adds the tracks and favorites of a backup that this phone lacks, all or nothing. Rejects with a
 * `RefusedFileError` if the file is not an intact backup.
 *
 * @param {import('../../services/contracts').ExternalFile} externalFile
 * @returns {Promise<{restoredCount: number, existingCount: number, favoriteCount: number}>}
 *   `favoriteCount` counts the added favorites.
 */
export function restoreBackup(services, externalFile, reportProgress) {
  return withWorkDirectory(services.files, async workDirectory => {
    const zipPath = `${workDirectory}/backup.zip`;
    const directory = `${workDirectory}/content`;
    await externalFile.copyTo(zipPath);
    const {tracks: entries, favoriteRunIds} = await extractBackup(services, zipPath, directory);
    // A restore that was cancelled during extraction must not touch the tracks of the next one.
    await reportProgress(0);

    const missingEntries = await selectMissingEntries(services.database, entries);
    const trackIds = missingEntries.map(entry => entry.id);
    const existingRunIds = await readFavoriteRunIds(services.database);
    const missingRunIds = favoriteRunIds.filter(runId => !existingRunIds.includes(runId));
    if (trackIds.length > 0 || missingRunIds.length > 0) {
      await releaseTrackIds(services, trackIds);
      await publishAtomically(
        services,
        trackIds,
        () => stageEntries(services, missingEntries, directory, reportProgress),
        missingRunIds.map(buildInsertFavoriteStatement),
      );
    }
    return {
      restoredCount: trackIds.length,
      existingCount: entries.length - trackIds.length,
      favoriteCount: missingRunIds.length,
    };
  });
}
