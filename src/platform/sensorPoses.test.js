import fc from 'fast-check';
import {magneticField} from 'magvar';
import {Platform} from 'react-native';

// This import installs the native modules, so it precedes the adapter.
import {emitSensorEvent, waitForSensorStart} from '../../dev/testing/native/sensorModules';
import {computeTurnDeg, toRadians} from '../domain/geo/angles';
import {computeMeanUp, computeSlopeDeg} from '../domain/instruments/slope';
import {createOrientationWatch} from '../services/createOrientationWatch';
import {sensors} from './sensors';

const PROPERTY_OPTIONS = {seed: 20270110, numRuns: 300};
const TIMESTAMP_MS = Date.UTC(2027, 0, 10);
const EARTH_UP = [0, 0, 1];

// The indices of the two coordinates that a rotation about each axis changes.
const ROTATION_PLANES = {x: [1, 2], y: [2, 0], z: [0, 1]};

function createRange(min, max) {
  return fc.integer({min: min * 1000, max: max * 1000}).map(value => value / 1000);
}

const ALPINE_FIXES = fc.record({
  lat: createRange(44, 48),
  lon: createRange(5, 16),
  altM: createRange(300, 3000),
  timestampMs: fc.constant(TIMESTAMP_MS),
});

/** Expresses an east-north-up vector in the frame of a phone turned about its own axes in turn. */
function convertToDeviceFrame(vector, rotations) {
  const result = [...vector];
  for (const [axis, angleDeg] of rotations) {
    const [first, second] = ROTATION_PLANES[axis];
    const [cos, sin] = [Math.cos(toRadians(angleDeg)), Math.sin(toRadians(angleDeg))];
    [result[first], result[second]] = [
      result[first] * cos + result[second] * sin,
      result[second] * cos - result[first] * sin,
    ];
  }
  return result;
}

function scaleVector([x, y, z], factor) {
  return {x: x * factor, y: y * factor, z: z * factor};
}

/** iOS reports gravity in g, and Android its opposite in m/s². */
function createRawAcceleration(rotations, gain = 1) {
  const factor = Platform.OS === 'ios' ? -1 : 9.81;
  return scaleVector(convertToDeviceFrame(EARTH_UP, rotations), factor * gain);
}

function emitRawOrientation(rotations, fix) {
  const fieldNt = magneticField(fix.lat, fix.lon, fix.altM / 1000, new Date(TIMESTAMP_MS));
  const field = scaleVector(
    convertToDeviceFrame([fieldNt.y, fieldNt.x, -fieldNt.z], rotations),
    1e-3,
  );
  const gravity = createRawAcceleration(rotations);
  const timestamp = TIMESTAMP_MS;
  if (Platform.OS === 'ios') {
    emitSensorEvent('Orientation', {gravity, magneticField: field, accuracy: 2, timestamp});
  } else {
    emitSensorEvent('Gravity', {...gravity, timestamp});
    emitSensorEvent('Magnetometer', {...field, accuracy: 3, timestamp});
  }
}

async function measureOrientation(rotations, fix) {
  const onOrientation = jest.fn();
  const watch = createOrientationWatch(sensors, {getLastFix: () => fix});
  const unsubscribe = watch.subscribe(onOrientation, jest.fn());
  await waitForSensorStart();
  emitRawOrientation(rotations, fix);
  unsubscribe();
  return onOrientation.mock.lastCall[0];
}

async function measureSlopeDeg(rawAcceleration) {
  const onSample = jest.fn();
  const unsubscribe = sensors.watchAccelerometer(onSample, jest.fn());
  await waitForSensorStart();
  emitSensorEvent('Accelerometer', {...rawAcceleration, timestamp: TIMESTAMP_MS});
  unsubscribe();
  return computeSlopeDeg(computeMeanUp([onSample.mock.lastCall[0]]), null);
}

function expectAngle(actualDeg, expectedDeg, toleranceDeg) {
  expect(Math.abs(computeTurnDeg(expectedDeg, actualDeg))).toBeLessThan(toleranceDeg);
}

function createPoses(maxPitchDeg, maxRollDeg) {
  return fc.record({
    headingDeg: createRange(0, 360),
    pitchDeg: createRange(-maxPitchDeg, maxPitchDeg),
    rollDeg: createRange(-maxRollDeg, maxRollDeg),
  });
}

function listUprightRotations({headingDeg, pitchDeg, rollDeg}) {
  return [
    ['z', -headingDeg],
    ['x', 90 + pitchDeg],
    ['z', -rollDeg],
  ];
}

describe(`raw ${Platform.OS} readings of random poses`, () => {
  it('give the true heading of a flat phone within 1°', async () => {
    const property = fc.asyncProperty(createPoses(32, 32), ALPINE_FIXES, async (pose, fix) => {
      const rotations = [
        ['z', -pose.headingDeg],
        ['x', pose.pitchDeg],
        ['y', pose.rollDeg],
      ];

      expectAngle((await measureOrientation(rotations, fix)).headingDeg, pose.headingDeg, 1);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('give the true heading of an upright phone within 1°', async () => {
    const property = fc.asyncProperty(createPoses(32, 90), ALPINE_FIXES, async (pose, fix) => {
      const {headingDeg} = await measureOrientation(listUprightRotations(pose), fix);

      expectAngle(headingDeg, pose.headingDeg, 1);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('give the true heading within 1° at every pitch from flat to overhead', async () => {
    const poses = fc.record({headingDeg: createRange(0, 360), pitchDeg: createRange(-44, 170)});

    const property = fc.asyncProperty(poses, ALPINE_FIXES, async (pose, fix) => {
      const rotations = [
        ['z', -pose.headingDeg],
        ['x', pose.pitchDeg],
      ];

      expectAngle((await measureOrientation(rotations, fix)).headingDeg, pose.headingDeg, 1);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it("give the camera's heading, pitch and roll within 1°", async () => {
    const property = fc.asyncProperty(createPoses(70, 180), ALPINE_FIXES, async (pose, fix) => {
      const {cameraPose} = await measureOrientation(listUprightRotations(pose), fix);

      expectAngle(cameraPose.headingDeg, pose.headingDeg, 1);
      expectAngle(cameraPose.pitchDeg, pose.pitchDeg, 1);
      expectAngle(cameraPose.rollDeg, pose.rollDeg, 1);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('give the slope within 0.5°, however the phone is turned on it', async () => {
    const placements = fc.record({
      slopeDeg: createRange(0, 90),
      turnDeg: createRange(0, 360),
      flipDeg: fc.constantFrom(0, 180),
      gain: createRange(0.95, 1.05),
    });

    const property = fc.asyncProperty(placements, async ({slopeDeg, turnDeg, flipDeg, gain}) => {
      const rotations = [
        ['x', slopeDeg],
        ['z', turnDeg],
        ['y', flipDeg],
      ];

      expectAngle(await measureSlopeDeg(createRawAcceleration(rotations, gain)), slopeDeg, 0.5);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

it('reads 0° from the raw acceleration (0, 0, -1)', async () => {
  expect(await measureSlopeDeg({x: 0, y: 0, z: -1})).toBe(0);
});
