import {Platform} from 'react-native';
import librarySensors, {setUpdateIntervalForType} from 'react-native-sensors';

const STANDARD_GRAVITY_MPS2 = 9.80665;
// Android drops each event that arrives early, so 40 ms yields about 20 Hz.
const MOTION_INTERVAL_MS = 40;
const PRESSURE_INTERVAL_MS = 1000;
const FIRST_PRESSURE_TIMEOUT_MS = 10_000;

// CMMagneticFieldCalibrationAccuracy and SensorManager.SENSOR_STATUS_*.
const IOS_CALIBRATION_LEVELS = {0: 'low', 1: 'medium', 2: 'high'};
const ANDROID_CALIBRATION_LEVELS = {1: 'low', 2: 'medium', 3: 'high'};

function subscribeToSensor(sensorType, onEvent, onUnavailable, intervalMs = MOTION_INTERVAL_MS) {
  setUpdateIntervalForType(sensorType, intervalMs);
  const subscription = librarySensors[sensorType].subscribe({next: onEvent, error: onUnavailable});
  return () => subscription.unsubscribe();
}

/** iOS reports the direction of gravity in g; Android reports its opposite in m/s². */
function convertToUpVector({x, y, z}) {
  const scale = Platform.OS === 'ios' ? -STANDARD_GRAVITY_MPS2 : 1;
  return {x: x * scale, y: y * scale, z: z * scale};
}

function watchAccelerometer(onSample, onUnavailable) {
  return subscribeToSensor(
    'accelerometer',
    event => onSample({timestampMs: event.timestamp, up: convertToUpVector(event)}),
    onUnavailable,
  );
}

function watchIosOrientation(onSample, onUnavailable) {
  function handleDeviceMotion(event) {
    onSample({
      timestampMs: event.timestamp,
      up: convertToUpVector(event.gravity),
      magneticFieldUt: event.magneticField,
      calibrationLevel: IOS_CALIBRATION_LEVELS[event.accuracy] ?? 'unreliable',
      headingAccuracyDeg: null,
    });
  }
  return subscribeToSensor('orientation', handleDeviceMotion, onUnavailable);
}

/** Android has three separate sensors. Each magnetometer event produces one sample. */
function watchAndroidOrientation(onSample, onUnavailable) {
  let up = null;
  let headingAccuracyDeg = null;
  const unsubscribers = [];

  function handleGravity(event) {
    up = convertToUpVector(event);
  }

  function handleRotationVector({headingAccuracy}) {
    headingAccuracyDeg = headingAccuracy > 0 ? (headingAccuracy * 180) / Math.PI : null;
  }

  function handleMagneticField({x, y, z, accuracy, timestamp}) {
    if (up === null) {
      return;
    }
    onSample({
      timestampMs: timestamp,
      up,
      magneticFieldUt: {x, y, z},
      calibrationLevel: ANDROID_CALIBRATION_LEVELS[accuracy] ?? 'unreliable',
      headingAccuracyDeg,
    });
  }

  // A phone without a gyroscope has neither a gravity sensor nor a rotation vector, but its
  // accelerometer and magnetometer still give a heading.
  function subscribeToAccelerometer() {
    unsubscribers.push(subscribeToSensor('accelerometer', handleGravity, onUnavailable));
  }
  function ignoreMissingRotationVector() {}

  unsubscribers.push(
    subscribeToSensor('gravity', handleGravity, subscribeToAccelerometer),
    subscribeToSensor('orientation', handleRotationVector, ignoreMissingRotationVector),
    subscribeToSensor('magnetometer', handleMagneticField, onUnavailable),
  );
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}

function watchOrientation(onSample, onUnavailable) {
  const watch = Platform.OS === 'ios' ? watchIosOrientation : watchAndroidOrientation;
  return watch(onSample, onUnavailable);
}

function watchPressure(onSample, onUnavailable) {
  // iOS reports no error when the motion permission is denied: the barometer sends no event.
  const timeoutId = setTimeout(onUnavailable, FIRST_PRESSURE_TIMEOUT_MS);
  const unsubscribe = subscribeToSensor(
    'barometer',
    event => {
      clearTimeout(timeoutId);
      onSample({timestampMs: event.timestamp, pressureHpa: event.pressure});
    },
    () => {
      clearTimeout(timeoutId);
      onUnavailable();
    },
    PRESSURE_INTERVAL_MS,
  );
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}

/** @type {import('../services/contracts').Sensors} Needs patches/react-native-sensors. */
export const sensors = {watchAccelerometer, watchOrientation, watchPressure};
