import {v4 as createUuid} from 'uuid';

import {readGpx} from '../../domain/gpx/readGpx';
import {RefusedFileError} from '../../domain/RefusedFileError';
import {
  buildInsertPhotoStatement,
  getPhotoDirectory,
  getPhotoFileUri,
} from '../database/photoRepository';
import {findTrack, findTrackByFingerprint, listStagedTrackIds} from '../database/trackRepository';
import {extractBackup} from './backupExtraction';
import {withWorkDirectory} from './cacheDirectories';
import {scaleProgress} from '../../domain/progress';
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
 * Adds the tracks of a backup that this phone lacks, all or nothing. Rejects with a
 * `RefusedFileError` if the file is not an intact backup.
 *
 * @param {import('../../services/contracts').ExternalFile} externalFile
 * @returns {Promise<{restoredCount: number, existingCount: number}>}
 */
export function restoreBackup(services, externalFile, reportProgress) {
  return withWorkDirectory(services.files, async workDirectory => {
    const zipPath = `${workDirectory}/backup.zip`;
    const directory = `${workDirectory}/content`;
    await externalFile.copyTo(zipPath);
    const entries = await extractBackup(services, zipPath, directory);

    const missingEntries = await selectMissingEntries(services.database, entries);
    const trackIds = missingEntries.map(entry => entry.id);
    if (trackIds.length > 0) {
      await releaseTrackIds(services, trackIds);
      await publishAtomically(services, trackIds, () =>
        stageEntries(services, missingEntries, directory, reportProgress),
      );
    }
    return {restoredCount: trackIds.length, existingCount: entries.length - trackIds.length};
  });
}
