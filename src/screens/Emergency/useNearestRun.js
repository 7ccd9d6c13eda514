import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {findNearestRun} from '../../domain/instruments/nearestRun';
import {useLocationFix} from '../../hooks/useLocationFix';
import {loadRun, selectRunSummaries} from '../../store/catalogSlice';

const MIN_MOVEMENT_M = 20;

/** Returns `{run, distanceM}` for the run nearest to the user, or null if it is not known. */
export function useNearestRun() {
  const dispatch = useDispatch();
  const summaries = useSelector(selectRunSummaries);
  const {fix} = useLocationFix({minMovementM: MIN_MOVEMENT_M});
  const [nearestRun, setNearestRun] = useState(null);

  useEffect(() => {
    if (fix === null) {
      return undefined;
    }
    let isCurrent = true;
    findNearestRun(summaries, fix, runId => dispatch(loadRun(runId)))
      // The coordinates are what rescuers need, so an unreadable catalog only omits the run.
      .catch(() => null)
      .then(result => isCurrent && setNearestRun(result));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, fix, summaries]);

  return nearestRun;
}
