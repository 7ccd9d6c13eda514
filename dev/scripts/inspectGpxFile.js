import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {assertGpxSize} from '../../src/domain/gpx/gpxLimits';
import {readGpx} from '../../src/domain/gpx/readGpx';
import {RefusedFileError} from '../../src/domain/RefusedFileError';
import {summarizeTrack} from '../../src/domain/tracks/summarizeTrack';
import {createTrackReport} from './trackReport';

/** Reads a GPX file as an import does. `onRefusal` receives the technical cause of a refusal. */
export async function inspectGpxFile(filePath, onRefusal) {
  try {
    assertGpxSize((await stat(filePath)).size);
    const bytes = await readFile(filePath);
    const {name, points} = await readGpx({
      name: path.basename(filePath),
      sizeBytes: bytes.length,
      readBytes: async ({offset, length}) => bytes.subarray(offset, offset + length),
    });
    return createTrackReport('track', {name, ...summarizeTrack(points)});
  } catch (error) {
    if (!(error instanceof RefusedFileError)) {
      throw error;
    }
    onRefusal?.(error.message);
    const outcome = error.reason === 'tooLarge' ? 'tooLarge' : 'noTrack';
    return createTrackReport(outcome, {name: null, ...summarizeTrack([])});
  }
}
