import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {z} from 'zod';
import {MIN_RECORDED_POINT_COUNT} from '../../src/recording/createRecorder';
import {recordFixes} from '../testing/createTestRecorder';
import {createTrackReport} from './trackReport';

const optionalNumber = z.number().nullable().default(null);
const fixesSchema = z.array(
  z.object({
    timestampMs: z.number(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    altM: optionalNumber,
    accuracyM: z.number().nonnegative(),
    altAccuracyM: optionalNumber,
    speedMps: optionalNumber,
  }),
);

function parseFixes(bytes) {
  const result = fixesSchema.safeParse(JSON.parse(new TextDecoder().decode(bytes)));
  if (!result.success) {
    throw new Error(z.prettifyError({issues: result.error.issues.slice(0, 1)}));
  }
  return result.data;
}

/** Feeds a JSON array of location fixes through the recorder, and returns the track's report. */
export async function replayFixFile(filePath) {
  const fixes = await readFile(filePath)
    .then(parseFixes)
    .catch(error => {
      throw new Error(`${filePath} is not a JSON array of location fixes: ${error.message}`);
    });
  const track = await recordFixes(fixes, path.parse(filePath).name);
  return createTrackReport(
    track.pointCount >= MIN_RECORDED_POINT_COUNT ? 'track' : 'noTrack',
    track,
  );
}
