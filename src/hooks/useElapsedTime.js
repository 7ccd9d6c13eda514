import {useSelector} from 'react-redux';
import {computeElapsedS, formatElapsedTime} from '../domain/tracks/elapsedTime';
import {selectRecording} from '../store/recordingSlice';
import {useNow} from './useNow';

// Ticking twice a second keeps the display from skipping a second.
const TICK_INTERVAL_MS = 500;

/** Returns the ticking clock of the track that is being recorded, as "0:42:18". */
export function useElapsedTime(track) {
  const lastPointAtMs = useSelector(state => selectRecording(state).lastPointAtMs);
  const nowMs = useNow(TICK_INTERVAL_MS);
  return formatElapsedTime(computeElapsedS(track, lastPointAtMs, nowMs));
}
