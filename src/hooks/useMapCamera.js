import {useMemo, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

const EDGE_PADDING = 28;
// Also clears the attribution.
const BOTTOM_PADDING = 44;
const MOVE_DURATION_MS = 700;

/**
 * Builds the camera that shows `focus` clear of the `insets`. After `holdCamera`, a change of the
 * insets no longer moves it; only a new `focus` does.
 *
 * @param {{bounds: number[]}|{center: {lat: number, lon: number}, zoom?: number}} focus Memoized.
 */
export function useMapCamera(focus, {top = 0, bottom = 0}) {
  const isMotionReduced = useReducedMotion();
  const [held, setHeld] = useState(null);

  const fittedCamera = useMemo(
    () => ({
      ...focus,
      padding: {
        top: Math.round(top) + EDGE_PADDING,
        right: EDGE_PADDING,
        bottom: Math.round(bottom) + BOTTOM_PADDING,
        left: EDGE_PADDING,
      },
      durationMs: isMotionReduced ? 0 : MOVE_DURATION_MS,
    }),
    [focus, top, bottom, isMotionReduced],
  );

  const camera = held?.focus === focus ? held.camera : fittedCamera;
  return {camera, holdCamera: () => setHeld({focus, camera})};
}
