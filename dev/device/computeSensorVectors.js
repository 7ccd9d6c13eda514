import {magneticField} from 'magvar';
import {toRadians} from '../../src/domain/geo/angles';

const STANDARD_GRAVITY_MPS2 = 9.80665;
const NANOTESLA_PER_MICROTESLA = 1000;

/**
 * Expresses an east-north-up vector in the device frame. From flat, face up and pointing north, the
 * phone is turned clockwise by the heading, rolled about the horizontal forward axis (right edge
 * down), and pitched about its own x axis (top edge up).
 */
function rotateToDeviceFrame({east, north, up}, {headingDeg, pitchDeg, rollDeg}) {
  const [heading, pitch, roll] = [headingDeg, pitchDeg, rollDeg].map(toRadians);
  const right = east * Math.cos(heading) - north * Math.sin(heading);
  const forward = east * Math.sin(heading) + north * Math.cos(heading);
  const rolledUp = right * Math.sin(roll) + up * Math.cos(roll);
  return {
    x: right * Math.cos(roll) - up * Math.sin(roll),
    y: forward * Math.cos(pitch) + rolledUp * Math.sin(pitch),
    z: rolledUp * Math.cos(pitch) - forward * Math.sin(pitch),
  };
}

/** Returns the `up` vector, in m/s², of a phone at rest in `pose`. */
export function computeUpVector(pose) {
  return rotateToDeviceFrame({east: 0, north: 0, up: STANDARD_GRAVITY_MPS2}, pose);
}

/** Returns the field of the World Magnetic Model at `position`, as a phone in `pose` measures it. */
export function computeMagneticFieldUt(pose, position, fieldScale = 1) {
  const fieldNt = magneticField(position.lat, position.lon, (position.altM ?? 0) / 1000);
  const factor = fieldScale / NANOTESLA_PER_MICROTESLA;
  const fieldUt = {east: fieldNt.y * factor, north: fieldNt.x * factor, up: -fieldNt.z * factor};
  return rotateToDeviceFrame(fieldUt, pose);
}

/** Returns the pressure of the International Standard Atmosphere at `altM`. */
export function computeStandardPressureHpa(altM) {
  return 1013.25 * (1 - 2.25577e-5 * altM) ** 5.25588;
}
