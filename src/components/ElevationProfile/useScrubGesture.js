import {useCompetingGestures, usePanGesture, useTapGesture} from 'react-native-gesture-handler';

// Below the distance at which a scroll view takes over a touch: 8 on Android, 10 on iOS.
const ACTIVATION_DISTANCE = 5;

/**
 * Calls `onScrub({x})` for a tap and during a horizontal drag. A vertical drag scrolls the page,
 * but a horizontal one keeps the touch when the finger then follows the curve up or down.
 */
export function useScrubGesture(isEnabled, onScrub) {
  const pan = usePanGesture({
    testID: 'profile-scrub',
    enabled: isEnabled,
    disableReanimated: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE],
    onActivate: onScrub,
    onUpdate: onScrub,
  });
  const tap = useTapGesture({
    enabled: isEnabled,
    disableReanimated: true,
    maxDistance: ACTIVATION_DISTANCE,
    onActivate: onScrub,
  });
  return useCompetingGestures(pan, tap);
}
