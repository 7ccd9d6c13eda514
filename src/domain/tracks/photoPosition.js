import {isUsableFix} from './fixValidator';

/**
 * Returns the `{lat, lon}` for a new photo of `track`: the latest fix, else the last point, else
 * null. A fix from before the last point, or from before the track was started, is not current,
 * and one that is too inaccurate to record is not used either.
 */
export function choosePhotoPosition(track, lastFix, lastPoint) {
  const isFixCurrent = lastFix?.timestampMs >= (lastPoint?.timeMs ?? track.createdAtMs);
  const source = isFixCurrent && isUsableFix(lastFix) ? lastFix : lastPoint;
  return source ? {lat: source.lat, lon: source.lon} : null;
}
