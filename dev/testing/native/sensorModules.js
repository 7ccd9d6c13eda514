import {DeviceEventEmitter, NativeModules} from 'react-native';

const SENSOR_NAMES = [
  'Accelerometer',
  'Barometer',
  'Gravity',
  'Gyroscope',
  'Magnetometer',
  'Orientation',
];

function createSensorModule() {
  return {
    isAvailable: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
}

// react-native-sensors reads its native modules when it loads, so import this file first.
for (const sensorName of SENSOR_NAMES) {
  NativeModules[`RNSensors${sensorName}`] = createSensorModule();
}

/** Resolves once the library has checked availability and registered its listeners. */
export async function waitForSensorStart() {
  await Promise.resolve();
}

/** Delivers `event` as the native module of `sensorName` (such as 'Gravity') does. */
export function emitSensorEvent(sensorName, event) {
  DeviceEventEmitter.emit(`RNSensors${sensorName}`, event);
}
