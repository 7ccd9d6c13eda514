import {useCallback} from 'react';
import {isHeadingReliable} from '../../domain/instruments/headingAccuracy';
import {useSensorReading} from '../../hooks/useSensorReading';
import {useServices} from '../../services/ServicesContext';

// A twentieth of a degree is about half a point on the screen.
const STEPS_PER_DEG = 20;

function roundAngleDeg(angleDeg) {
  return Math.round(angleDeg * STEPS_PER_DEG) / STEPS_PER_DEG;
}

/** Returns `{headingDeg, pitchDeg, rollDeg, isReliable}`, or null before the first reading. */
export function useCameraPose() {
  const {orientationWatch} = useServices();
  const watchPose = useCallback(
    (onPose, onUnavailable) =>
      orientationWatch.subscribe(({cameraPose, accuracyDeg}) => {
        onPose({
          headingDeg: roundAngleDeg(cameraPose.headingDeg),
          pitchDeg: roundAngleDeg(cameraPose.pitchDeg),
          rollDeg: roundAngleDeg(cameraPose.rollDeg),
          isReliable: isHeadingReliable(accuracyDeg),
        });
      }, onUnavailable),
    [orientationWatch],
  );
  return useSensorReading(watchPose).reading;
}
