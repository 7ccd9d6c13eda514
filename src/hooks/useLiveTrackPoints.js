import {useSelector} from 'react-redux';
import {useServices} from '../services/ServicesContext';
import {selectOpenTrack} from '../store/recordingSlice';

/**
 * Returns the open track's points, and renders again whenever the track changes. The points stay
 * outside the store, in one array that keeps its identity while it grows.
 */
export function useLiveTrackPoints() {
  const {recorder} = useServices();
  useSelector(selectOpenTrack);
  return recorder.getPoints();
}
