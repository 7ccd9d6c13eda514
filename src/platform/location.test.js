import {DeviceEventEmitter, NativeModules} from 'react-native';

import {IS_IOS, describePlatform} from '../../dev/testing/native/describePlatform';

const nativeModule = {
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNFusedLocation = nativeModule;
// The library reads its native module when it loads.
const {location} = require('./location');

const INNSBRUCK_COORDS = {
  latitude: 47.269,
  longitude: 11.404,
  altitude: IS_IOS ? 574 : 622.4,
  accuracy: 4,
  altitudeAccuracy: 6,
  heading: 90,
  speed: 1.2,
};

const onFix = jest.fn();
const onError = jest.fn();
let stopWatch;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  stopWatch = location.watchFixes(onFix, onError);
});

afterEach(() => stopWatch());

function emitPosition(coords) {
  const position = {coords: {...INNSBRUCK_COORDS, ...coords}, timestamp: 1_800_000_000_000.4};
  DeviceEventEmitter.emit('geolocationDidChange', position);
  return onFix.mock.lastCall?.[0];
}

function emitError(code, message) {
  DeviceEventEmitter.emit('geolocationError', {code, message});
}

it('requests every fix at high accuracy', () => {
  expect(nativeModule.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({enableHighAccuracy: true, distanceFilter: 0, interval: 1000}),
  );
});

it('converts a position to a fix', () => {
  expect(emitPosition({})).toEqual({
    timestampMs: 1_800_000_000_000,
    lat: 47.269,
    lon: 11.404,
    altM: expect.any(Number),
    accuracyM: 4,
    altAccuracyM: 6,
    speedMps: 1.2,
  });
});

it('reports Innsbruck at 574 ± 1 m above sea level', () => {
  expect(Math.abs(emitPosition({}).altM - 574)).toBeLessThanOrEqual(1);
});

it('reports an unknown altitude as null', () => {
  const fix = emitPosition({altitude: 0, altitudeAccuracy: IS_IOS ? -1 : 0});

  expect(fix).toMatchObject({altM: null, altAccuracyM: null});
});

it('reports an unknown speed as null', () => {
  expect(emitPosition({speed: IS_IOS ? -1 : 0}).speedMps).toBeNull();
});

it('drops a position with a negative accuracy', () => {
  expect(emitPosition({accuracy: -1})).toBeUndefined();
});

it('reports a missing permission', () => {
  emitError(1, 'Location permission denied');

  expect(onError).toHaveBeenCalledWith('denied');
});

it('stops the native watch on unsubscribe', () => {
  stopWatch();

  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
});

describePlatform('ios', () => {
  it('keeps a speed of 0', () => {
    expect(emitPosition({speed: 0}).speedMps).toBe(0);
  });

  it('reports that location services are off', () => {
    emitError(2, 'Location service is turned off');

    expect(onError).toHaveBeenCalledWith('unavailable');
  });

  it('ignores the error of a watch that has no fix yet', () => {
    emitError(2, 'Unable to retrieve location');

    expect(onError).not.toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  it('keeps the altitude on Android 7, which reports no altitude accuracy', () => {
    const fix = emitPosition({altitudeAccuracy: undefined});

    expect(fix).toMatchObject({altM: expect.any(Number), altAccuracyM: null});
  });

  it.each([2, 4, 5, -1])('reports error %i as unavailable and restarts the watch', code => {
    emitError(code, 'No location provider available.');
    jest.runOnlyPendingTimers();

    expect(onError).toHaveBeenCalledWith('unavailable');
    expect(nativeModule.startObserving).toHaveBeenCalledTimes(2);
  });

  it('does not restart a watch that has been stopped', () => {
    emitError(2, 'No location provider available.');
    stopWatch();
    jest.runOnlyPendingTimers();

    expect(nativeModule.startObserving).toHaveBeenCalledTimes(1);
  });
});
