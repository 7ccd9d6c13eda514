import {RefusedFileError} from '../RefusedFileError';
import {normalizeTrackName} from '../tracks/trackName';
import {decodeXml} from './decodeXml';
import {GpxCollector} from './GpxCollector';
import {parseGpxSlice} from './parseGpxSlice';

const DECODING_PROGRESS_SHARE = 0.15;
const POINT_TAG = /<(trkpt|rtept)\s/;
const PREFIXED_ROOT = /<(\w+):gpx[\s>]/;
const MAX_PROLOG_LENGTH = 4096;

/** Removes the root's namespace prefix from all tags. Extensions keep their own prefixes. */
function removeGpxPrefix(text) {
  const prefix = PREFIXED_ROOT.exec(text.slice(0, MAX_PROLOG_LENGTH))?.[1];
  return prefix ? text.replace(new RegExp(`<(/?)${prefix}:`, 'g'), '<$1') : text;
}

function collectSlice(collector, text, previousSlice) {
  try {
    const slice = parseGpxSlice(text, previousSlice);
    collector.addSlice(slice.nodes);
    return slice;
  } catch (error) {
    if (error instanceof RefusedFileError) {
      throw error;
    }
    throw new RefusedFileError(
      'noTrack',
      `The XML after index ${previousSlice.endIndex} is unreadable: ${error.message}`,
      {cause: error},
    );
  }
}

/**
 * Reads the track of a GPX file in short steps. Rejects with a `RefusedFileError` if the file is
 * not XML or has no points.
 *
 * @param {object} file
 * @param {string|null} file.name Names the track if the content does not.
 * @param {number} file.sizeBytes
 * @param {(range: {offset: number, length: number}) => Promise<Uint8Array>} file.readBytes
 * @param {(fraction: number) => Promise<void>|void} [onProgress] Awaited after each step, so that
 *   it can yield to the event loop, or throw to cancel.
 * @returns {Promise<{name: string, points: object[], skippedPointCount: number}>} `name` is empty
 *   if the file offers none. `skippedPointCount` counts the points without a valid position.
 */
export async function readGpx({name: fileName, sizeBytes, readBytes}, onProgress = () => {}) {
  const decodedText = await decodeXml(sizeBytes, readBytes, fraction =>
    onProgress(fraction * DECODING_PROGRESS_SHARE),
  );
  const text = removeGpxPrefix(decodedText);
  // A large file of another kind must not be refused for its slice length.
  if (!POINT_TAG.test(text)) {
    throw new RefusedFileError('noTrack', 'The file has no trkpt or rtept element.');
  }

  const collector = new GpxCollector();
  let slice = {endIndex: 0, openTags: []};
  while (slice.endIndex < text.length) {
    slice = collectSlice(collector, text, slice);
    const fraction = slice.endIndex / text.length;
    await onProgress(DECODING_PROGRESS_SHARE + fraction * (1 - DECODING_PROGRESS_SHARE));
  }

  const {name, points, skippedPointCount} = collector.getContent();
  if (points.length === 0) {
    throw new RefusedFileError('noTrack', 'The file has no trkpt or rtept with a valid position.');
  }
  const fileStem = (fileName ?? '').replace(/(\.(gpx|xml|txt|bin))+$/i, '');
  return {
    name: normalizeTrackName(name) || normalizeTrackName(fileStem),
    points,
    skippedPointCount,
  };
}
