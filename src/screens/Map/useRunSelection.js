import {useCallback, useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {computeBounds} from '../../domain/geo/bounds';
import {choosePressedRun} from '../../domain/runs/pressedRun';
import {useMapColors} from '../../hooks/useMapOverlays';
import {useRun} from '../../hooks/useRun';
import {createRunOverlays} from '../../map/overlays/routeOverlays';
import {createSelectedStartOverlay, createStartOverlays} from '../../map/overlays/startOverlays';
import {selectRunSummaries} from '../../store/catalogSlice';

// A run that the user asked for fills the map. One that they tapped keeps its neighbors in view.
const REQUESTED_RUN_MARGIN_M = 250;
const PRESSED_RUN_MARGIN_M = 1200;
// Slightly past the level at which a cluster splits, so that its markers have room.
const CLUSTER_ZOOM_STEP = 0.5;

/**
 * Holds the Map tab's selection and camera focus, and builds its overlays. Each new `params` with a
 * `runId` selects that run, even if the filters hide it. A null `focus` is the default view.
 */
export function useRunSelection(runs, params) {
  const colors = useMapColors();
  const [selection, setSelection] = useState(null);
  const [focus, setFocus] = useState(null);
  const {run} = useRun(selection?.runId);
  const selectedRun = useSelector(state =>
    selectRunSummaries(state).find(({id}) => id === selection?.runId),
  );

  useEffect(() => {
    setSelection(null);
    setFocus(null);
  }, [runs]);

  useEffect(() => {
    if (params?.runId) {
      setSelection({runId: params.runId, marginM: REQUESTED_RUN_MARGIN_M});
    }
  }, [params]);

  useEffect(() => {
    if (run && selection) {
      setFocus({bounds: computeBounds([...run.geometry, run.start], selection.marginM)});
    }
  }, [run, selection]);

  const startOverlays = useMemo(() => {
    function onPress(features, position) {
      const pressedRuns = runs.filter(({id}) => features.some(hit => hit.properties.runId === id));
      if (pressedRuns.length > 0) {
        setSelection(previous => ({
          runId: choosePressedRun(pressedRuns, position, previous?.runId).id,
          marginM: PRESSED_RUN_MARGIN_M,
        }));
      }
    }
    const onClusterPress = ({center, zoom}) => setFocus({center, zoom: zoom + CLUSTER_ZOOM_STEP});
    return createStartOverlays(runs, colors, {onPress, onClusterPress});
  }, [colors, runs]);

  const overlays = useMemo(
    () =>
      run
        ? [
            ...startOverlays,
            ...createRunOverlays(run, colors),
            createSelectedStartOverlay(run, colors),
          ]
        : startOverlays,
    [colors, run, startOverlays],
  );

  const clearSelection = useCallback(() => setSelection(null), []);
  return {selectedRun, overlays, focus, setFocus, clearSelection};
}
