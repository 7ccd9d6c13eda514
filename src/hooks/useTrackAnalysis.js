import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {analyzeTrack} from '../domain/tracks/trackAnalysis';
import {loadTrackPoints} from '../store/tracksSlice';

/** Loads a finished track's points. `analysis`, from `analyzeTrack`, is null until then. */
export function useTrackAnalysis(trackId) {
  const dispatch = useDispatch();
  const [result, setResult] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadTrackPoints(trackId))
      .then(analyzeTrack)
      // A null result with this `trackId` reports the failure.
      .catch(() => null)
      .then(analysis => isCurrent && setResult({trackId, analysis}));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, retryCount, trackId]);

  function retry() {
    setResult(null);
    setRetryCount(retryCount + 1);
  }

  const isLoaded = result?.trackId === trackId;
  return {
    analysis: isLoaded ? result.analysis : null,
    hasFailed: isLoaded && !result.analysis,
    retry,
  };
}
