import {v4 as createUuid} from 'uuid';

import {assertGpxSize} from '../../domain/gpx/gpxLimits';
import {readGpx} from '../../domain/gpx/readGpx';
import {computeTrackFingerprint} from '../../domain/tracks/trackFingerprint';
import {withWorkDirectory} from './cacheDirectories';
import {publishAtomically, stageTrack} from './trackStaging';

/** Returns the file at `path` in the form that `readGpx` takes. */
export async function openGpxFile(files, path, name = null) {
  return {
    name,
    sizeBytes: await files.getSize(path),
    readBytes: range => files.readBytes(path, range),
  };
}

/**
 * Reads a GPX file that another app holds. Rejects with a `RefusedFileError` if it is too large or
 * has no track.
 *
 * @param {import('../../services/contracts').ExternalFile} externalFile
 * @returns {Promise<{name: string, points: object[], skippedPointCount: number, fingerprint: string}>}
 */
export async function readExternalGpx(files, externalFile, reportProgress) {
  assertGpxSize(externalFile.sizeBytes ?? 0);
  return withWorkDirectory(files, async directory => {
    const path = `${directory}/import.gpx`;
    await externalFile.copyTo(path);
    const file = await openGpxFile(files, path, externalFile.name);
    // Some providers report no size, or a wrong one.
    assertGpxSize(file.sizeBytes);
    const content = await readGpx(file, reportProgress);
    return {...content, fingerprint: computeTrackFingerprint(content.points)};
  });
}

/** Stores the result of `readExternalGpx`, all or nothing, and returns the new track's id. */
export async function storeImportedTrack(services, {name, points, fingerprint}, reportProgress) {
  const track = {id: createUuid(), name, source: 'imported', fingerprint, createdAtMs: Date.now()};
  await publishAtomically(services, [track.id], () =>
    stageTrack(services.database, track, points, reportProgress),
  );
  return track.id;
}
