import {
  computeMagneticFieldUt,
  computeStandardPressureHpa,
  computeUpVector,
} from '../computeSensorVectors';
import {DEFAULT_POSITION} from '../deviceState';

function measureAcceleration({pose}) {
  return {up: computeUpVector(pose)};
}

function measureOrientation({pose, position, compass}) {
  return {
    up: computeUpVector(pose),
    magneticFieldUt: computeMagneticFieldUt(pose, position ?? DEFAULT_POSITION, compass.fieldScale),
    calibrationLevel: compass.calibrationLevel,
    headingAccuracyDeg: compass.headingAccuracyDeg,
  };
}

function measurePressure({pressureHpa, position}) {
  const altM = position?.altM ?? DEFAULT_POSITION.altM;
  return {pressureHpa: pressureHpa ?? computeStandardPressureHpa(altM)};
}

/** @returns {import('../../../src/services/contracts').Sensors} */
export function createSensorsService({appProcess, getState, getSensorTimeMs}) {
  function createWatch(sensorName, measureSample) {
    return (onSample, onUnavailable) => {
      const isMissing = getState().missingSensors.includes(sensorName);
      let isActive = true;

      function deliverSample(timestampMs) {
        onSample({timestampMs, ...measureSample(getState())});
      }

      function deliverFirstResult() {
        if (!isActive || !appProcess.getIsAlive()) {
          return;
        }
        if (isMissing) {
          onUnavailable();
        } else {
          deliverSample(getSensorTimeMs());
        }
      }

      const unsubscribe = isMissing ? null : appProcess.subscribe(sensorName, deliverSample);
      Promise.resolve().then(deliverFirstResult);
      return () => {
        isActive = false;
        unsubscribe?.();
      };
    };
  }

  return {
    watchAccelerometer: createWatch('accelerometer', measureAcceleration),
    watchOrientation: createWatch('orientation', measureOrientation),
    watchPressure: createWatch('pressure', measurePressure),
  };
}
