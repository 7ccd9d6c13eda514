import {useEffect, useRef} from 'react';
import {useSharedValue, withSpring} from 'react-native-reanimated';
import {computeTurnDeg} from '../domain/geo/angles';

// A critically damped spring keeps its velocity between sensor samples and does not overshoot.
const SPRING = {mass: 1, stiffness: 400, damping: 40};

/** Returns a shared value that follows `angleDeg` by the shortest turn, beyond 360° if need be. */
export function useAnimatedAngle(angleDeg) {
  const animatedDeg = useSharedValue(angleDeg);
  const targetDegRef = useRef(angleDeg);

  useEffect(() => {
    targetDegRef.current += computeTurnDeg(targetDegRef.current, angleDeg);
    animatedDeg.value = withSpring(targetDegRef.current, SPRING);
  }, [angleDeg, animatedDeg]);

  return animatedDeg;
}
