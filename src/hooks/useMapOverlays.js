import {useMemo} from 'react';
import {createPositionLayers, createPositionOverlay} from '../map/overlays/positionOverlay';
import {createRunOverlays} from '../map/overlays/routeOverlays';
import {createLiveTrackBuilder, createTrackOverlays} from '../map/overlays/trackOverlays';
import {useTheme} from '../theme';
import {LIGHT_MAP_COLORS, NIGHT_MAP_COLORS} from '../theme/mapColors';

export function useMapColors() {
  return useTheme().isDark ? NIGHT_MAP_COLORS : LIGHT_MAP_COLORS;
}

/** Returns the line and markers of a run with geometry, or no overlay for null. */
export function useRunOverlays(run) {
  const colors = useMapColors();
  return useMemo(() => (run ? createRunOverlays(run, colors) : []), [run, colors]);
}

/** Returns the overlays of a finished track. Memoize `sections`; see `createTrackOverlays`. */
export function useTrackOverlays(points, sections) {
  const colors = useMapColors();
  return useMemo(() => createTrackOverlays(points, colors, sections), [points, colors, sections]);
}

/** Returns the overlays of a track that is being recorded. `points` may only be appended to. */
export function useLiveTrackOverlays(points) {
  const colors = useMapColors();
  const buildLiveTrackOverlays = useMemo(() => createLiveTrackBuilder(colors), [colors]);
  return buildLiveTrackOverlays(points);
}

/** Returns the user's dot, or no overlay without a `fix`. A `headingDeg` adds the cone. */
export function usePositionOverlays({fix, headingDeg = null, isStale = false}) {
  const colors = useMapColors();
  const layers = useMemo(() => createPositionLayers(colors), [colors]);
  return useMemo(
    () => (fix ? [createPositionOverlay({fix, headingDeg, isStale}, layers)] : []),
    [fix, headingDeg, isStale, layers],
  );
}
