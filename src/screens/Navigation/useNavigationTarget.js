import {useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {createRunRoute, createTrackRoute} from '../../domain/navigation/route';
import {useMapColors, useRunOverlays} from '../../hooks/useMapOverlays';
import {useRun} from '../../hooks/useRun';
import {createFollowedTrackOverlays} from '../../map/overlays/routeOverlays';
import {loadTrackPoints, selectTrack} from '../../store/tracksSlice';

function useRunTarget(runId) {
  const {run, isLoading} = useRun(runId);
  const overlays = useRunOverlays(run);
  const route = useMemo(() => run && createRunRoute(run), [run]);
  return {target: run && {name: run.name, route, overlays, runId}, isLoading};
}

function useTrackTarget(trackId) {
  const dispatch = useDispatch();
  const colors = useMapColors();
  const track = useSelector(state => selectTrack(state, trackId));
  const [points, setPoints] = useState(null);

  useEffect(() => {
    if (trackId) {
      dispatch(loadTrackPoints(trackId))
        // A track that cannot be read is shown as missing.
        .catch(() => [])
        .then(setPoints);
    }
  }, [dispatch, trackId]);

  const route = useMemo(() => (points?.length > 0 ? createTrackRoute(points) : null), [points]);
  const overlays = useMemo(
    () => route && createFollowedTrackOverlays(points, colors),
    [colors, points, route],
  );
  return {
    target: track && route && {name: track.name, route, overlays, runId: track.runId},
    isLoading: points === null,
  };
}

/** Loads the run or the track to follow. `target` is null while loading and if it is missing. */
export function useNavigationTarget({runId, trackId}) {
  const runResult = useRunTarget(runId);
  const trackResult = useTrackTarget(trackId);
  return runId ? runResult : trackResult;
}
