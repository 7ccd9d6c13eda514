import {crc32} from '@exodus/bytes/crc.js';

const VALUES_PER_POINT = 4;

/** Returns a string that is equal for tracks with the same positions, altitudes and times. */
export function computeTrackFingerprint(points) {
  const values = new Float64Array(points.length * VALUES_PER_POINT);
  points.forEach((point, index) => {
    const offset = index * VALUES_PER_POINT;
    values[offset] = point.lat;
    values[offset + 1] = point.lon;
    values[offset + 2] = point.altM ?? 0;
    values[offset + 3] = point.timeMs ?? 0;
  });
  return `${points.length}-${crc32(new Uint8Array(values.buffer)).toString(16)}`;
}
