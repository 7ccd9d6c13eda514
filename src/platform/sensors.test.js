const TIMESTAMP_MS = 1_800_000_000_000;
const MAGNETIC_FIELD_UT = {x: -21, y: 0, z: -43};

let NativeModules, emitSensorEvent, waitForSensorStart, sensors, onSample, onUnavailable;
const isIos = require('react-native').Platform.OS === 'ios';

// The library caches each sensor's availability, so every test loads it again.
beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  ({emitSensorEvent, waitForSensorStart} = require('../../dev/testing/native/sensorModules'));
  ({NativeModules} = require('react-native'));
  ({sensors} = require('./sensors'));
  onSample = jest.fn();
  onUnavailable = jest.fn();
});

function removeSensor(sensorName) {
  NativeModules[`RNSensors${sensorName}`].isAvailable.mockReturnValue(Promise.reject(new Error()));
}

async function startWatch(watch) {
  const unsubscribe = watch(onSample, onUnavailable);
  await waitForSensorStart();
  return unsubscribe;
}

function getLastSample() {
  return onSample.mock.lastCall[0];
}

describe('watchAccelerometer', () => {
  it('reports up as +z in m/s² for a phone that lies face up', async () => {
    await startWatch(sensors.watchAccelerometer);
    emitSensorEvent('Accelerometer', {x: 0, y: 0, z: isIos ? -1 : 9.81, timestamp: TIMESTAMP_MS});

    expect(getLastSample().up.z).toBeCloseTo(9.81, 1);
    expect(getLastSample().timestampMs).toBe(TIMESTAMP_MS);
  });

  it('sets the interval before it starts the sensor', async () => {
    await startWatch(sensors.watchAccelerometer);

    const {setUpdateInterval, startUpdates} = NativeModules.RNSensorsAccelerometer;
    expect(setUpdateInterval.mock.invocationCallOrder[0]).toBeLessThan(
      startUpdates.mock.invocationCallOrder[0],
    );
  });

  it('stops the sensor on unsubscribe', async () => {
    const unsubscribe = await startWatch(sensors.watchAccelerometer);
    unsubscribe();

    expect(NativeModules.RNSensorsAccelerometer.stopUpdates).toHaveBeenCalledTimes(1);
  });

  it('does not start the sensor after an unsubscribe during the availability check', async () => {
    sensors.watchAccelerometer(onSample, onUnavailable)();
    await waitForSensorStart();

    expect(NativeModules.RNSensorsAccelerometer.startUpdates).not.toHaveBeenCalled();
  });

  it('reports a missing sensor to every later watch', async () => {
    removeSensor('Accelerometer');
    await startWatch(sensors.watchAccelerometer);
    await startWatch(sensors.watchAccelerometer);

    expect(onUnavailable).toHaveBeenCalledTimes(2);
  });
});

describe('watchOrientation', () => {
  function emitFlatPose(accuracy) {
    if (isIos) {
      const gravity = {x: 0, y: 0, z: -1};
      const event = {gravity, magneticField: MAGNETIC_FIELD_UT, accuracy, timestamp: TIMESTAMP_MS};
      emitSensorEvent('Orientation', event);
      return;
    }
    emitSensorEvent('Gravity', {x: 0, y: 0, z: 9.81, accuracy: 3, timestamp: TIMESTAMP_MS});
    emitSensorEvent('Magnetometer', {...MAGNETIC_FIELD_UT, accuracy, timestamp: TIMESTAMP_MS});
  }

  it('reports gravity and the calibrated field', async () => {
    await startWatch(sensors.watchOrientation);
    emitFlatPose(2);

    expect(getLastSample()).toMatchObject({
      timestampMs: TIMESTAMP_MS,
      up: {z: expect.closeTo(9.81, 1)},
      magneticFieldUt: MAGNETIC_FIELD_UT,
      headingAccuracyDeg: null,
    });
  });

  it.each([
    ['unreliable', -1, 0],
    ['low', 0, 1],
    ['medium', 1, 2],
    ['high', 2, 3],
  ])('reports the calibration level %s', async (expectedLevel, iosAccuracy, androidAccuracy) => {
    await startWatch(sensors.watchOrientation);
    emitFlatPose(isIos ? iosAccuracy : androidAccuracy);

    expect(getLastSample().calibrationLevel).toBe(expectedLevel);
  });

  it('reports a phone without a compass', async () => {
    removeSensor(isIos ? 'Orientation' : 'Magnetometer');
    await startWatch(sensors.watchOrientation);

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  if (!isIos) {
    it.each([
      [Math.PI / 18, expect.closeTo(10)],
      [-1, null],
    ])('converts a heading accuracy of %f rad', async (headingAccuracy, expectedAccuracyDeg) => {
      await startWatch(sensors.watchOrientation);
      emitSensorEvent('Orientation', {headingAccuracy, timestamp: TIMESTAMP_MS});
      emitFlatPose(3);

      expect(getLastSample().headingAccuracyDeg).toEqual(expectedAccuracyDeg);
    });

    it('uses the accelerometer on a phone without a gyroscope', async () => {
      removeSensor('Gravity');
      removeSensor('Orientation');
      await startWatch(sensors.watchOrientation);
      await waitForSensorStart();
      emitSensorEvent('Accelerometer', {x: 0, y: 9.81, z: 0, timestamp: TIMESTAMP_MS});
      emitSensorEvent('Magnetometer', {...MAGNETIC_FIELD_UT, accuracy: 3, timestamp: TIMESTAMP_MS});

      expect(getLastSample().up).toEqual({x: 0, y: 9.81, z: 0});
      expect(onUnavailable).not.toHaveBeenCalled();
    });
  }
});

describe('watchPressure', () => {
  it('reports hectopascals and cancels the timeout', async () => {
    await startWatch(sensors.watchPressure);
    emitSensorEvent('Barometer', {pressure: 898.7, timestamp: TIMESTAMP_MS});
    jest.runAllTimers();

    expect(getLastSample()).toEqual({timestampMs: TIMESTAMP_MS, pressureHpa: 898.7});
    expect(onUnavailable).not.toHaveBeenCalled();
  });

  it('reports a barometer that sends no event as unavailable', async () => {
    await startWatch(sensors.watchPressure);
    jest.runAllTimers();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});
