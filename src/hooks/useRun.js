import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {loadRun, selectCatalogMeta} from '../store/catalogSlice';

/**
 * Loads a whole run, geometry included. `run` is null while loading, for a missing `runId`, and
 * for a run that the catalog no longer holds.
 */
export function useRun(runId) {
  const dispatch = useDispatch();
  const catalogVersion = useSelector(state => selectCatalogMeta(state)?.version);
  const [result, setResult] = useState({runId: null, run: null});

  useEffect(() => {
    if (!runId) {
      return undefined;
    }
    let isCurrent = true;
    dispatch(loadRun(runId))
      // A run that cannot be read is shown as missing.
      .catch(() => null)
      .then(run => isCurrent && setResult({runId, run}));
    return () => {
      isCurrent = false;
    };
  }, [catalogVersion, dispatch, runId]);

  const isLoaded = result.runId === runId;
  return {run: isLoaded ? result.run : null, isLoading: Boolean(runId) && !isLoaded};
}
