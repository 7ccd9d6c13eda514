import {getPosition} from 'suncalc';
import {computeSunTimes} from './daylight';

const SLOT_DURATION_MS = 10 * 60_000;

function interpolateHorizonDeg(anglesDeg, azimuthDeg) {
  const position = (azimuthDeg / 360) * anglesDeg.length;
  const index = Math.floor(position);
  const beforeDeg = anglesDeg[index % anglesDeg.length];
  const afterDeg = anglesDeg[(index + 1) % anglesDeg.length];
  return beforeDeg + (position - index) * (afterDeg - beforeDeg);
}

function checkIsSunlit(timeMs, {lat, lon, anglesDeg}) {
  const {altitude, azimuth} = getPosition(new Date(timeMs), lat, lon);
  return altitude > Math.max(0, interpolateHorizonDeg(anglesDeg, azimuth));
}

function mergeSunlitSlots(slots) {
  const periods = [];
  for (const {startMs, endMs} of slots.filter(slot => slot.sunlitRatio > 0)) {
    const lastPeriod = periods[periods.length - 1];
    if (lastPeriod?.endMs === startMs) {
      lastPeriod.endMs = endMs;
    } else {
      periods.push({startMs, endMs});
    }
  }
  return periods;
}

/**
 * Compares the sun's path on the local day of `nowMs` with a run's terrain `horizons`.
 * `slots` cover sunrise to sunset, each with the share of the run that is in the sun. `periods` are
 * the times when any part is. Returns null without horizons, and in a polar day or night.
 */
export function computeSunlight(nowMs, horizons) {
  const sunTimes = horizons.length > 0 ? computeSunTimes(nowMs, horizons[0]) : null;
  if (!sunTimes) {
    return null;
  }
  const slots = [];
  const firstStartMs = Math.floor(sunTimes.sunriseMs / SLOT_DURATION_MS) * SLOT_DURATION_MS;
  for (let startMs = firstStartMs; startMs < sunTimes.sunsetMs; startMs += SLOT_DURATION_MS) {
    const middleMs = startMs + SLOT_DURATION_MS / 2;
    const sunlitCount = horizons.filter(horizon => checkIsSunlit(middleMs, horizon)).length;
    slots.push({
      startMs,
      endMs: startMs + SLOT_DURATION_MS,
      sunlitRatio: sunlitCount / horizons.length,
    });
  }
  return {slots, periods: mergeSunlitSlots(slots)};
}
