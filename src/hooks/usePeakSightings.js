import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {computeSightings, updateObserver} from '../domain/instruments/peakSightings';
import {loadPeaksAround, selectPeaksRevision} from '../store/peaksSlice';

/**
 * Returns the peaks in range of `fix`, highest in the view first, or null until they have loaded.
 * The array keeps its identity while the fix only jitters.
 */
export function usePeakSightings(fix) {
  const dispatch = useDispatch();
  const revision = useSelector(selectPeaksRevision);
  const [observer, setObserver] = useState(fix);
  const [sightings, setSightings] = useState(null);

  if (fix !== null && updateObserver(observer, fix) !== observer) {
    setObserver(fix);
  }

  useEffect(() => {
    if (observer === null) {
      return undefined;
    }
    let isCurrent = true;
    dispatch(loadPeaksAround(observer)).then(
      peaks => isCurrent && setSightings(computeSightings(peaks, observer)),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, observer, revision]);

  return fix === null ? null : sightings;
}
