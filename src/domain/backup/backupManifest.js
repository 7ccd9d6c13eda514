import {z} from 'zod';

import {RefusedFileError} from '../RefusedFileError';
import {normalizeTrackName} from '../tracks/trackName';

export const MANIFEST_FILE_NAME = 'manifest.json';

const FORMAT = 'kufe-backup';
const VERSION = 1;

// Ids and paths become parts of file paths, so they must not be able to name another directory.
const idSchema = z.uuid().lowercase();
const pathSchema = z.string().regex(/^tracks\/[\w-]+\/[\w-]+\.(gpx|jpg)$/);
const timeMsSchema = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 0, 1));

const photoSchema = z
  .object({
    path: pathSchema,
    sizeBytes: z.int().min(0),
    lat: z.number().min(-90).max(90).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
    takenAtMs: timeMsSchema,
  })
  .refine(photo => (photo.lat === null) === (photo.lon === null), 'Only one coordinate is null.');

const trackSchema = z.object({
  id: idSchema,
  name: z.string().transform(normalizeTrackName).pipe(z.string().min(1)),
  source: z.enum(['recorded', 'imported']),
  runId: z.string().nullable(),
  fingerprint: z.string().nullable(),
  createdAtMs: timeMsSchema,
  path: pathSchema,
  pointCount: z.int().min(0),
  photos: z.array(photoSchema),
});

function hasUniqueIdsAndPaths(tracks) {
  const keys = tracks.flatMap(({id, path, photos}) => [
    id,
    path,
    ...photos.map(photo => photo.path),
  ]);
  return new Set(keys).size === keys.length;
}

const contentSchema = z.object({
  favoriteRunIds: z.array(z.string().min(1)),
  tracks: z.array(trackSchema).refine(hasUniqueIdsAndPaths, 'An id or path is repeated.'),
});

/** Returns the manifest's text for `{favoriteRunIds, tracks}`, without the fields that the format lacks. */
export function formatManifest(content, createdAtMs) {
  const manifest = {
    format: FORMAT,
    version: VERSION,
    createdAtMs,
    ...contentSchema.parse(content),
  };
  return JSON.stringify(manifest, null, 2);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new RefusedFileError('damagedBackup', 'The manifest is not JSON.', {cause: error});
  }
}

/** Returns a manifest's `{favoriteRunIds, tracks}`. Throws a `RefusedFileError` if it is invalid. */
export function parseManifest(text) {
  const manifest = parseJson(text);
  if (manifest?.format !== FORMAT) {
    throw new RefusedFileError('notBackup', `The manifest's format is not "${FORMAT}".`);
  }
  if (manifest.version !== VERSION) {
    const isNewer = Number.isInteger(manifest.version) && manifest.version > VERSION;
    const message = `The manifest's version is ${JSON.stringify(manifest.version)}, not ${VERSION}.`;
    throw new RefusedFileError(isNewer ? 'newerBackup' : 'damagedBackup', message);
  }
  const result = contentSchema.safeParse(manifest);
  if (!result.success) {
    throw new RefusedFileError('damagedBackup', z.prettifyError(result.error));
  }
  return result.data;
}
