import {useMemo, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {clamp} from '../domain/clamp';

const MAX_EDGE_PADDING = 36;
// Of the height between the insets, so that a small phone keeps most of it for the content.
const EDGE_PADDING_RATIO = 0.1;
// Keeps a marker at the bottom clear of the attribution.
const MIN_BOTTOM_PADDING = 34;
const SIDE_PADDING = 28;
const MOVE_DURATION_MS = 700;

/**
 * Builds the camera that shows `focus` clear of the `insets`. After `holdCamera`, a change of the
 * insets no longer moves it; only a new `focus` does.
 *
 * @param {{bounds: number[]}|{center: {lat: number, lon: number}, zoom?: number}} focus Memoized.
 */
export function useMapCamera(focus, {top = 0, bottom = 0}, mapHeight) {
  const isMotionReduced = useReducedMotion();
  const [held, setHeld] = useState(null);
  const edge = clamp((mapHeight - top - bottom) * EDGE_PADDING_RATIO, 0, MAX_EDGE_PADDING);

  const fittedCamera = useMemo(
    () => ({
      ...focus,
      padding: {
        top: Math.round(top + edge),
        right: SIDE_PADDING,
        bottom: Math.round(bottom + Math.max(edge, MIN_BOTTOM_PADDING)),
        left: SIDE_PADDING,
      },
      durationMs: isMotionReduced ? 0 : MOVE_DURATION_MS,
    }),
    [focus, top, bottom, edge, isMotionReduced],
  );

  const camera = held?.focus === focus ? held.camera : fittedCamera;
  return {camera, holdCamera: () => setHeld({focus, camera})};
}
