import {magneticField} from 'magvar';

const NANOTESLA_PER_MICROTESLA = 1000;

/**
 * @typedef {object} GeomagneticModel The undisturbed field at one position.
 * @property {number} declinationDeg Positive when magnetic north lies east of true north.
 * @property {number} horizontalUt
 * @property {number} downwardUt
 */

/**
 * Evaluates the World Magnetic Model at a `{lat, lon, altM}` position.
 *
 * @returns {GeomagneticModel}
 */
export function computeGeomagneticModel(position, timestampMs) {
  const altitudeKm = (position.altM ?? 0) / 1000;
  const field = magneticField(position.lat, position.lon, altitudeKm, new Date(timestampMs));
  return {
    declinationDeg: field.declination,
    horizontalUt: field.h / NANOTESLA_PER_MICROTESLA,
    downwardUt: field.z / NANOTESLA_PER_MICROTESLA,
  };
}
